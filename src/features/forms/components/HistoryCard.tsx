import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { RowCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Tone } from '@/theme';

const ICON_BY_ACTION: Record<HistoryEntry['action'], { name: IconName; tone: Tone }> = {
  submitted: { name: 'arrow-up-circle', tone: 'info' },
  resubmitted: { name: 'refresh-circle', tone: 'info' },
  approved: { name: 'checkmark-circle', tone: 'success' },
  rejected: { name: 'close-circle', tone: 'danger' },
  reverted: { name: 'arrow-undo-circle', tone: 'warning' },
};

export function HistoryCard({ history }: { history: HistoryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <RowCard>
      {[...history].reverse().map((entry, index) => (
        <ListRow
          key={index}
          leading={<Icon size={24} {...ICON_BY_ACTION[entry.action]} />}
          title={t(`forms.history.${entry.action}`)}
          subtitle={joinDetails(formatter.formatTimestamp(entry.at), entry.actor_name)}
          footnote={entry.comment ? <Text variant="caption">“{entry.comment}”</Text> : null}
        />
      ))}
    </RowCard>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

import { ProblemStatusPill } from '../components/ProblemStatusPill';
import { useProblemReports } from '../hooks/useProblemInbox';
import type { ProblemReport, ProblemStatus } from '../types';

const FILTERS = ['unresolved', 'closed'] as const;
const STATUSES_BY_FILTER: Record<(typeof FILTERS)[number], ProblemStatus[]> = {
  unresolved: ['open', 'in_progress'],
  closed: ['closed'],
};

export function ProblemInboxScreen({ navigation }: ScreenProps<'ProblemInbox'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('unresolved');
  const reports = useProblemReports(STATUSES_BY_FILTER[filter]);
  const openReport = ({ id }: ProblemReport): void =>
    navigation.navigate('ProblemDetail', { reportId: id });

  return (
    <Screen title={t('help.inbox.title')}>
      <RecordList
        header={
          <ChipBar>
            {FILTERS.map((name) => (
              <Chip
                key={name}
                label={t(`help.inbox.filters.${name}`)}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipBar>
        }
        sections={[{ items: reports.data ?? [] }]}
        getKey={({ id }) => id}
        onRefresh={reports.refetch}
        onEndReached={reports.loadMore}
        renderRow={(report) => (
          <ListRow
            title={report.reporter_name}
            subtitle={joinDetails(
              t(`help.categories.${report.category}`),
              formatter.formatShortDate(formatter.getDateOf(report.created_at)),
              report.image_path && t('help.screenshot.alt'),
            )}
            footnote={<Text numberOfLines={2}>{report.text}</Text>}
            trailing={<ProblemStatusPill status={report.status} />}
            onPress={() => openReport(report)}
          />
        )}
        placeholder={
          reports.data ? (
            <EmptyPlaceholder
              icon="help-buoy-outline"
              title={t(`help.inbox.empty.${filter}`)}
              message={t('help.inbox.empty.message')}
            />
          ) : (
            <QueryPlaceholder query={reports} />
          )
        }
      />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { Chip, ChipBar } from '@/components/ui/Chip';

import { InboxRow } from '../components/InboxRow';
import { useProblemReports } from '../hooks/useProblemInbox';
import type { ProblemStatus } from '../types';

const FILTERS = ['unresolved', 'closed'] as const;
const STATUSES_BY_FILTER: Record<(typeof FILTERS)[number], ProblemStatus[]> = {
  unresolved: ['open', 'in_progress'],
  closed: ['closed'],
};

export function ProblemInboxScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('unresolved');
  const reports = useProblemReports(STATUSES_BY_FILTER[filter]);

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
        renderRow={(report) => <InboxRow report={report} />}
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

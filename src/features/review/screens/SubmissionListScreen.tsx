import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Submission } from '@/api/types';
import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { Chip, ChipBar } from '@/components/ui/Chip';
import type { ScreenProps } from '@/navigation/types';

import { FailedDecisions } from '../components/FailedDecisions';
import { NoMatchPlaceholder } from '../components/NoMatchPlaceholder';
import { SearchAndFilter } from '../components/SearchAndFilter';
import { SubmissionRow } from '../components/SubmissionRow';
import { useDebouncedSearch } from '../hooks/useDebouncedSearch';
import { useSubmissionColumns } from '../hooks/useSubmissionColumns';
import { useSubmissionList } from '../hooks/useSubmissions';
import { toScopeQuery, type QueueFilters } from '../queue';

const STATUS_FILTERS = [undefined, 'pending', 'approved', 'rejected'] as const;

export function SubmissionListScreen({
  route,
  navigation,
}: ScreenProps<'SubmissionList'>): ReactElement {
  const studentId = route.params?.studentId;
  const { t } = useTranslation();
  const { text, setText, search } = useDebouncedSearch();
  const [status, setStatus] = useState<Submission['status']>();
  const [filters, setFilters] = useState<QueueFilters>({});
  const criteria = { ...toScopeQuery({ ...filters, search }), status };
  const query = useSubmissionList({ ...criteria, student_id: studentId });
  const columns = useSubmissionColumns();

  function clearFilters(): void {
    setText('');
    setStatus(undefined);
    setFilters({});
  }

  function renderPlaceholder(): ReactElement {
    if (!query.data) return <QueryPlaceholder query={query} />;
    if (Object.values(criteria).some(Boolean)) return <NoMatchPlaceholder onClear={clearFilters} />;
    return (
      <EmptyPlaceholder
        icon="documents-outline"
        title={t('review.noForms')}
        message={t('review.empty.message')}
      />
    );
  }

  return (
    <Screen
      isFullWidth
      title={t('review.allForms')}
      subtitle={studentId && query.data?.[0]?.student_name}
    >
      <RecordList
        sections={[{ items: query.data ?? [] }]}
        getKey={({ id }) => id}
        onRefresh={query.refetch}
        onEndReached={query.loadMore}
        placeholder={renderPlaceholder()}
        renderRow={(submission) => (
          <SubmissionRow submission={submission} hasStudentName={!studentId} />
        )}
        table={{
          columns,
          onPressRow: ({ id }) => navigation.navigate('SubmissionReview', { submissionId: id }),
        }}
        header={
          <>
            <FailedDecisions />
            <SearchAndFilter
              text={text}
              onChangeText={setText}
              filters={filters}
              onChange={setFilters}
            />
            <ChipBar>
              {STATUS_FILTERS.map((value) => (
                <Chip
                  key={value ?? 'all'}
                  label={t(value ? `forms.filters.${value}` : 'common.all')}
                  isSelected={value === status}
                  onPress={() => setStatus(value)}
                />
              ))}
            </ChipBar>
          </>
        }
      />
    </Screen>
  );
}

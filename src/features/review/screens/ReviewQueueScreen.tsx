import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SubmissionSummary } from '@/api/types';
import { RecordList } from '@/components/composite/RecordList';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryPlaceholder } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useIsWideLayout } from '@/theme';

import { FailedDecisions } from '../components/FailedDecisions';
import { NoMatchPlaceholder } from '../components/NoMatchPlaceholder';
import { QueueRow } from '../components/QueueRow';
import { QuickFilters } from '../components/QuickFilters';
import { ReviewPane } from '../components/ReviewPane';
import { SearchAndFilter } from '../components/SearchAndFilter';
import { SelectionBar } from '../components/SelectionBar';
import { useDebouncedSearch } from '../hooks/useDebouncedSearch';
import { useReviewQueue, type ReviewQueue } from '../hooks/useReviewQueue';
import { useSelection } from '../hooks/useSelection';
import type { QueueFilters } from '../queue';

function useQueueSubtitle({ items: [oldest], totalCount }: ReviewQueue): string | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!oldest) return null;
  const count = formatter.countDaysSince(oldest.submitted_at);
  return joinDetails(
    t('review.waiting', { number: totalCount }),
    count > 0 && t('review.oldest', { count }),
  );
}

export function ReviewQueueScreen(
  props: ScreenProps<'Review'> | ScreenProps<'ReviewQueue'>,
): ReactElement {
  const { route, navigation } = props;
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { text, setText, search } = useDebouncedSearch();
  const [sheetFilters, setFilters] = useState<QueueFilters>(route.params ?? {});
  const filters = { ...sheetFilters, search };
  const queue = useReviewQueue(filters);
  const { query, items, summary } = queue;
  const selection = useSelection(items);
  const isFiltered = Object.values(filters).some(Boolean);

  // The open submission is stored, not derived, so that a refetch cannot replace it.
  const filterKey = JSON.stringify(filters);
  const [opened, setOpened] = useState<{ id: string; filterKey: string } | null>(null);
  const openId = isWide && opened?.filterKey === filterKey ? opened.id : null;
  const openInPane = (id: string | null): void => setOpened(id ? { id, filterKey } : null);
  if (isWide && !openId && items[0]) openInPane(items[0].id);

  function pressRow(submission: SubmissionSummary): void {
    if (selection.isActive) selection.toggle(submission);
    if (isWide) openInPane(submission.id);
    else if (!selection.isActive) {
      navigation.navigate('SubmissionReview', {
        ...filters,
        submissionId: submission.id,
        source: 'queue',
      });
    }
  }

  function clearFilters(): void {
    setText('');
    setFilters({});
  }

  function renderPlaceholder(): ReactElement {
    if (!query.data || query.hasMore) return <QueryPlaceholder query={query} />;
    if (queue.isSending) {
      return <EmptyPlaceholder icon="cloud-upload-outline" title={t('review.saving')} />;
    }
    if (isFiltered) return <NoMatchPlaceholder onClear={clearFilters} />;
    return (
      <EmptyPlaceholder
        icon="checkmark-done-outline"
        title={t('review.empty.title')}
        message={t('review.empty.message')}
      />
    );
  }

  const isLoading = !query.data && !query.error;
  const hasControls = items.length > 0 || isFiltered || text !== '' || isLoading;
  return (
    <Screen
      isFullWidth
      title={t('review.title')}
      subtitle={useQueueSubtitle(queue)}
      actions={[
        {
          icon: 'documents-outline',
          label: t('review.allForms'),
          onPress: () => navigation.navigate('SubmissionList'),
        },
      ]}
      footer={
        selection.isActive &&
        items.length > 0 && (
          <SelectionBar selection={selection} onApproved={() => openInPane(null)} />
        )
      }
    >
      <Row shouldFill align="stretch" gap="none">
        <Column style={isWide && hasControls ? styles.listPane : styles.wholeWidth}>
          <RecordList
            sections={[{ items }]}
            getKey={({ id }) => id}
            highlightedKey={openId}
            onRefresh={query.refetch}
            onEndReached={query.loadMore}
            placeholder={renderPlaceholder()}
            header={
              <Column gap="sm">
                <FailedDecisions />
                {hasControls && (
                  <SearchAndFilter
                    text={text}
                    onChangeText={setText}
                    filters={sheetFilters}
                    onChange={setFilters}
                  />
                )}
                {hasControls && summary && (
                  <QuickFilters
                    summary={summary}
                    value={filters.filter}
                    onChange={(filter) => setFilters({ ...sheetFilters, filter })}
                  />
                )}
                {items.length > 0 && (
                  <SectionHeading
                    title={t('review.oldestFirst')}
                    action={
                      selection.isActive
                        ? { label: t('common.cancel'), onPress: selection.stop }
                        : { label: t('review.selection.start'), onPress: selection.start }
                    }
                  />
                )}
              </Column>
            }
            renderRow={(submission) => (
              <QueueRow
                submission={submission}
                isHighlighted={submission.id === openId}
                isChecked={selection.isActive ? selection.items.includes(submission) : undefined}
                onPress={() => pressRow(submission)}
              />
            )}
          />
        </Column>
        {openId && (
          <Column shouldFill gap="none">
            <ReviewPane
              submissionId={openId}
              queue={queue}
              isReadOnly={selection.isActive}
              onOpen={openInPane}
            />
          </Column>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listPane: { width: '42%', minWidth: 370 },
  wholeWidth: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionSummary } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';

import { useReviewQueue } from '../hooks/useReview';

const OVERDUE_DAY_COUNT = 7;

function WaitingTimePill({ submission }: { submission: SubmissionSummary }): ReactElement {
  const { t } = useTranslation();
  const count = useFormatter().countDaysSince(submission.submitted_at);
  return (
    <Pill
      tone={count > OVERDUE_DAY_COUNT ? 'danger' : 'neutral'}
      label={count === 0 ? t('common.today') : t('common.days', { count })}
    />
  );
}

export function ReviewQueueScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const queue = useReviewQueue();
  return (
    <Screen title={t('review.title')} subtitle={t('review.oldestFirst')}>
      <QueryBoundary query={queue}>
        {(items) => (
          <RecordList
            sections={[{ items }]}
            getKey={({ id }) => id}
            onRefresh={queue.refetch}
            onEndReached={queue.loadMore}
            renderRow={(submission) => (
              <ListRow
                leading={<Avatar name={submission.student_name} />}
                title={submission.student_name}
                subtitle={submission.title}
                trailing={<WaitingTimePill submission={submission} />}
                onPress={() =>
                  navigation.navigate('SubmissionReview', { submissionId: submission.id })
                }
              />
            )}
            placeholder={
              <EmptyPlaceholder
                icon="checkmark-done-outline"
                title={t('review.empty.title')}
                message={t('review.empty.message')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

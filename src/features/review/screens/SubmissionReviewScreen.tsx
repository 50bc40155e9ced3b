import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionDetail } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { StatusPill } from '@/components/composite/StatusPill';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ButtonRow } from '@/components/ui/Stack';
import { joinDetails } from '@/domain/text';
import { AnswerList } from '@/features/fields/components/AnswerList';
import { HistoryCard } from '@/features/forms/components/HistoryCard';
import type { ScreenProps } from '@/navigation/types';

import { RejectSheet } from '../components/RejectSheet';
import { useReviewMutation, useSubmissionDetail } from '../hooks/useReview';

interface DecisionButtonsProps {
  submission: SubmissionDetail;
  onDecided: () => void;
}

function DecisionButtons({ submission, onDecided }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { id, revision } = submission;
  const [isRejecting, setIsRejecting] = useState(false);
  const approval = useReviewMutation(id, t('review.approved'));
  const rejection = useReviewMutation(id, t('review.rejected'));
  return (
    <ButtonRow>
      <Button
        variant="dangerOutline"
        label={t('review.reject.open')}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        shouldGrow
        icon="checkmark"
        label={t('review.approve')}
        isLoading={approval.isPending}
        onPress={() => approval.mutate({ decision: 'approve', revision }, { onSuccess: onDecided })}
      />
      <RejectSheet
        studentName={submission.student_name}
        isOpen={isRejecting}
        isSending={rejection.isPending}
        onClose={() => setIsRejecting(false)}
        onReject={(reason) =>
          rejection.mutate({ decision: 'reject', revision, reason }, { onSuccess: onDecided })
        }
      />
    </ButtonRow>
  );
}

export function SubmissionReviewScreen(props: ScreenProps<'SubmissionReview'>): ReactElement {
  const { t } = useTranslation();
  const query = useSubmissionDetail(props.route.params.submissionId);
  return (
    <Screen
      title={query.data?.title ?? t('review.title')}
      footer={
        query.data?.status === 'pending' && (
          <DecisionButtons submission={query.data} onDecided={() => props.navigation.goBack()} />
        )
      }
    >
      <QueryBoundary query={query}>
        {(submission) => (
          <ScrollBody onRefresh={query.refetch}>
            <RowCard>
              <ListRow
                leading={<Avatar name={submission.student_name} />}
                title={submission.student_name}
                subtitle={joinDetails(submission.site_name, submission.unit)}
                trailing={<StatusPill status={submission.status} />}
              />
            </RowCard>
            <AnswerList
              fields={submission.fields}
              values={submission.values}
              previousValues={submission.previous_values}
              redactedKeys={submission.redacted_keys}
            />
            <HistoryCard history={submission.history} />
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}

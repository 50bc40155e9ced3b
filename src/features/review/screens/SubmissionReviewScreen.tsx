import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionDetail } from '@/api/types';
import { isForbidden } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/navigation/types';

import { DecisionBar } from '../components/DecisionBar';
import { FailedDecisions } from '../components/FailedDecisions';
import { QueueActions } from '../components/QueueActions';
import { SubmissionBody } from '../components/SubmissionBody';
import { SubmissionBoundary } from '../components/SubmissionBoundary';
import { useOpenSubmissionId } from '../hooks/useOpenSubmissionId';
import { useQueueCursor, useReviewQueue, type QueueCursor } from '../hooks/useReviewQueue';
import { useSubmissionDetail } from '../hooks/useSubmissions';

interface SubmissionFrameProps {
  query: UseQueryResult<SubmissionDetail>;
  cursor?: QueueCursor;
  subtitle?: string | null;
  footer: ReactNode;
}

function SubmissionFrame({ query, cursor, subtitle, footer }: SubmissionFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={query.data?.title ?? t('review.title')}
      subtitle={subtitle}
      footer={!isForbidden(query) && footer}
    >
      <SubmissionBoundary query={query} cursor={cursor}>
        {(submission) => (
          <SubmissionBody
            submission={submission}
            header={<FailedDecisions />}
            onRefresh={query.refetch}
          />
        )}
      </SubmissionBoundary>
    </Screen>
  );
}

function QueuedSubmission(props: ScreenProps<'SubmissionReview'>): ReactElement {
  const { route, navigation } = props;
  const { t } = useTranslation();
  const [submissionId, setSubmissionId] = useOpenSubmissionId(props);
  const query = useSubmissionDetail(submissionId);
  const queue = useReviewQueue(route.params);
  const current = queue.items.find(({ id }) => id === submissionId) ?? query.data;
  const cursor = useQueueCursor(queue, current, (nextId) =>
    nextId ? setSubmissionId(nextId) : navigation.goBack(),
  );
  return (
    <SubmissionFrame
      query={query}
      cursor={cursor}
      subtitle={
        cursor.index < 0
          ? null
          : t('review.position', { number: cursor.index + 1, total: queue.totalCount })
      }
      footer={query.data && <QueueActions submission={query.data} cursor={cursor} />}
    />
  );
}

function SingleSubmission({ route, navigation }: ScreenProps<'SubmissionReview'>): ReactElement {
  const query = useSubmissionDetail(route.params.submissionId);
  const submission = query.data;
  return (
    <SubmissionFrame
      query={query}
      footer={
        submission?.status === 'pending' && (
          <DecisionBar
            key={submission.id}
            submission={submission}
            onDecided={() => navigation.goBack()}
          />
        )
      }
    />
  );
}

export function SubmissionReviewScreen(props: ScreenProps<'SubmissionReview'>): ReactElement {
  return props.route.params.source === 'queue' ? (
    <QueuedSubmission {...props} />
  ) : (
    <SingleSubmission {...props} />
  );
}

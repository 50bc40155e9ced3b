import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionDetail } from '@/api/types';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { isForbidden, QueryBoundary, type QueryState } from '@/components/feedback/QueryBoundary';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useSession } from '@/providers/sessionContext';

import type { QueueCursor } from '../hooks/useReviewQueue';

interface SubmissionBoundaryProps {
  query: QueryState<SubmissionDetail>;
  /** Set when the submission was opened from the queue. */
  cursor?: QueueCursor;
  children: (submission: SubmissionDetail) => ReactNode;
}

/** A `QueryBoundary` that explains a consultant's 403, which follows a reassignment. */
export function SubmissionBoundary({
  query,
  cursor,
  children,
}: SubmissionBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const isConsultant = useSession().profile.role === 'consultant';
  if (!isConsultant || !isForbidden(query)) {
    return <QueryBoundary query={query}>{children}</QueryBoundary>;
  }
  return (
    <ScrollBody>
      <EmptyPlaceholder
        icon="lock-closed-outline"
        title={t('common.accessDenied')}
        message={t('review.reassigned')}
        action={
          cursor && {
            label: t(cursor.openNext ? 'review.next' : 'common.done'),
            onPress: cursor.advance,
          }
        }
      />
    </ScrollBody>
  );
}

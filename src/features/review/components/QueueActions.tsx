import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionDetail } from '@/api/types';
import { Button } from '@/components/ui/Button';

import type { QueueCursor } from '../hooks/useReviewQueue';
import { DecisionBar } from './DecisionBar';

interface QueueActionsProps {
  submission: SubmissionDetail;
  cursor: QueueCursor;
}

/** The buttons below a submission that was opened from the queue. */
export function QueueActions({ submission, cursor }: QueueActionsProps): ReactElement {
  const { t } = useTranslation();
  const hasNext = cursor.openNext !== undefined;
  if (submission.status !== 'pending') {
    const label = t(hasNext ? 'review.next' : 'common.done');
    return <Button variant="outline" label={label} onPress={cursor.advance} />;
  }
  return (
    <DecisionBar
      key={submission.id}
      submission={submission}
      hasNext={hasNext}
      hasAdvanced={cursor.hasAdvanced}
      onDecided={cursor.advance}
    />
  );
}

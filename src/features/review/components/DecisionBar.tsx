import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionDetail } from '@/api/types';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/Stack';
import { useKeyboardShortcuts } from '@/platform/useKeyboardShortcuts';
import { useServices } from '@/providers/servicesContext';
import { useIsWideLayout } from '@/theme';

import { isDecided } from '../DecisionLog';
import { useDecisions } from '../hooks/useDecisions';
import { RejectionSheet } from './RejectionSheet';

/** An approval this soon after a form replaced another is the second tap of a double tap. */
const MIN_VIEW_TIME_MS = 500;

interface DecisionBarProps {
  submission: SubmissionDetail;
  hasNext?: boolean;
  /** Whether a decision on another form may have opened this one. */
  hasAdvanced?: boolean;
  onDecided: () => void;
}

/** Approves or rejects a pending submission. Its `key` must be the submission's id. */
export function DecisionBar(props: DecisionBarProps): ReactElement {
  const { submission, hasNext, hasAdvanced, onDecided } = props;
  const { t } = useTranslation();
  const { clock } = useServices();
  const isWide = useIsWideLayout();
  // On a narrow screen, "Form approved" would lie over the next submission, and seem to describe it.
  const { decisions, decide } = useDecisions({ isSuccessShown: isWide || !hasNext });
  const [isRejecting, setIsRejecting] = useState(false);
  const [seen, setSeen] = useState(() => ({
    revision: submission.revision,
    time: hasAdvanced ? clock.getTime().getTime() : 0,
  }));
  const isSeen = seen.revision === submission.revision;
  const isDisabled = isDecided(decisions, submission);

  function approve(): void {
    if (Math.abs(clock.getTime().getTime() - seen.time) < MIN_VIEW_TIME_MS) return;
    if (decide([submission], null)) onDecided();
  }

  function reject(reason: string): void {
    setIsRejecting(false);
    if (decide([submission], reason)) onDecided();
  }

  const openRejection = (): void => setIsRejecting(true);
  useKeyboardShortcuts(isWide && isSeen ? { a: approve, r: openRejection } : {});

  return (
    <>
      {isSeen ? (
        <ButtonRow>
          <Button
            variant="dangerOutline"
            label={t('review.reject.open')}
            isDisabled={isDisabled}
            onPress={openRejection}
          />
          <Button
            shouldGrow
            icon="checkmark"
            label={t(hasNext ? 'review.approveAndNext' : 'review.approve')}
            isDisabled={isDisabled}
            onPress={approve}
          />
        </ButtonRow>
      ) : (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('review.changed.title')}
          message={t('review.changed.message')}
          action={{
            label: t('review.changed.action'),
            onPress: () =>
              setSeen({ revision: submission.revision, time: clock.getTime().getTime() }),
          }}
        />
      )}
      {isRejecting && isSeen && (
        <RejectionSheet
          submission={submission}
          onClose={() => setIsRejecting(false)}
          onConfirm={reject}
        />
      )}
    </>
  );
}

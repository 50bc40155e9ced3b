import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionDetail } from '@/api/types';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/Stack';
import { getFirstName } from '@/domain/text';
import { useKeyboardShortcuts } from '@/platform/useKeyboardShortcuts';
import { useServices } from '@/providers/servicesContext';
import { useIsWideLayout } from '@/theme';

import { isDecided } from '../DecisionLog';
import { useDecisions } from '../hooks/useDecisions';
import { ReasonSheet } from './ReasonSheet';

/** An approval this soon after a form replaced another is the second tap of a double tap. */
const MIN_VIEW_TIME_MS = 500;
const REASON_NAMES = ['missing', 'value', 'date', 'duplicate', 'unconfirmed'] as const;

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
  // On a narrow screen, a snackbar would cover the title and position of the next submission.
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
      <ReasonSheet
        title={t('review.reject.title')}
        subtitle={t('review.reject.subtitle', { name: getFirstName(submission.student_name) })}
        confirmLabel={t('review.reject.confirm')}
        suggestions={REASON_NAMES.map((name) => ({
          label: t(`review.reasons.${name}.label`),
          sentence: t(`review.reasons.${name}.sentence`),
        }))}
        initialReason={
          decisions.get(submission.id)?.error && decisions.get(submission.id)?.rejectionReason
        }
        isOpen={isRejecting && isSeen}
        onClose={() => setIsRejecting(false)}
        onConfirm={reject}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { ButtonRow, Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { listFailures, type Decision } from '../DecisionLog';
import { useDecisions } from '../hooks/useDecisions';
import { MAX_SELECTION_SIZE } from '../queue';

function describeSubmission({ submission }: Decision): string {
  return joinDetails(submission.student_name, submission.title);
}

/** The decisions that the server has not stored. They stay until retried or discarded. */
export function FailedDecisions(): ReactElement | null {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const { decisions, decide, discardFailures } = useDecisions();
  const [isOpen, setIsOpen] = useState(false);
  // Confirmed inside the sheet: iOS cannot present a dialog while it dismisses another.
  const [failuresToDiscard, setFailuresToDiscard] = useState<Decision[] | null>(null);
  const failures = listFailures(decisions);
  const retriable = failures.filter(({ error }) => !error?.isRefusal).slice(0, MAX_SELECTION_SIZE);
  const [first] = failures;
  if (!first) return null;

  function closeSheet(): void {
    setIsOpen(false);
    setFailuresToDiscard(null);
  }

  function retryDecisions(): void {
    closeSheet();
    for (const reason of new Set(retriable.map(({ rejectionReason }) => rejectionReason))) {
      const group = retriable.filter(({ rejectionReason }) => rejectionReason === reason);
      decide(
        group.map(({ submission }) => submission),
        reason,
      );
    }
  }

  const title = t('review.failures.title', { count: failures.length });
  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle"
        title={title}
        message={failures.length === 1 ? describeSubmission(first) : null}
        action={{ label: t('review.failures.details'), onPress: () => setIsOpen(true) }}
      />
      {retriable.length > 0 && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('common.retry')}
          onPress={retryDecisions}
        />
      )}
      <Sheet title={title} isOpen={isOpen} onClose={closeSheet}>
        {failuresToDiscard && (
          <Banner
            tone="danger"
            title={t('review.failures.confirmDiscard', { count: failuresToDiscard.length })}
            message={t('review.failures.confirmDiscardMessage')}
          />
        )}
        {failuresToDiscard ? (
          <ButtonRow>
            <Button
              variant="outline"
              label={t('common.cancel')}
              shouldGrow
              onPress={() => setFailuresToDiscard(null)}
            />
            <Button
              variant="danger"
              label={t('review.failures.discard')}
              shouldGrow
              onPress={() => {
                closeSheet();
                discardFailures(failuresToDiscard);
              }}
            />
          </ButtonRow>
        ) : (
          <ButtonRow>
            <Button
              variant="dangerOutline"
              label={t('review.failures.discard')}
              shouldGrow
              onPress={() => setFailuresToDiscard(failures)}
            />
            {retriable.length > 0 && (
              <Button shouldGrow label={t('common.retry')} onPress={retryDecisions} />
            )}
          </ButtonRow>
        )}
        {failures.map((failure) => (
          <Column key={failure.submission.id} gap="none">
            <Text variant="strong">{describeSubmission(failure)}</Text>
            <Text variant="caption" color="textSecondary" selectable>
              {failure.rejectionReason
                ? t('review.failures.rejection', { reason: failure.rejectionReason })
                : t('review.failures.approval')}
            </Text>
            <Text variant="caption" color="danger">
              {describeError(failure.error)}
            </Text>
          </Column>
        ))}
      </Sheet>
    </>
  );
}

import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { announceOutcome, useSnackbar } from '@/components/feedback/Snackbar';
import { useStoreWhileFocused } from '@/hooks/useStoreWhileFocused';

import {
  isDecided,
  listFailures,
  type Decision,
  type DecisionById,
  type DecisionTarget,
} from '../DecisionLog';
import { useDecisionLog } from './useDecisionLog';

interface Decisions {
  decisions: DecisionById;
  /** Approves, or rejects with a reason. Returns false if every submission is already decided. */
  decide: (submissions: DecisionTarget[], rejectionReason: string | null) => boolean;
  discardFailures: (failures: Decision[]) => void;
}

export function useDecisions({ isSuccessShown = true } = {}): Decisions {
  const { t } = useTranslation();
  const log = useDecisionLog();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  async function sendDecisions(
    submissions: DecisionTarget[],
    reason: string | null,
  ): Promise<void> {
    const outcomes = await log.sendDecisions(submissions, reason);
    const count = outcomes.filter(({ error }) => !error).length;
    const success = reason === null ? t('review.approved', { count }) : t('review.rejected');
    // Includes earlier failures, so that the count equals that of `FailedDecisions`.
    const failureCount = listFailures(log.decisions.getState()).length;
    const failure = t('review.failures.title', { count: failureCount });
    if (count < outcomes.length)
      showSnackbar(count > 0 ? `${success}. ${failure}` : failure, 'error');
    else if (isSuccessShown) showSnackbar(success);
    else announceOutcome(success, 'success');
    for (const { id } of submissions) {
      queryClient.removeQueries({ queryKey: ['submission', id], type: 'inactive' });
    }
    await queryClient.invalidateQueries();
  }

  return {
    decisions: useStoreWhileFocused(log.decisions),
    decide(submissions, rejectionReason) {
      const undecided = submissions.filter((item) => !isDecided(log.decisions.getState(), item));
      if (undecided.length > 0) void sendDecisions(undecided, rejectionReason);
      return undecided.length > 0;
    },
    discardFailures: (failures) => log.discardFailures(failures),
  };
}

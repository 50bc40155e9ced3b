import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { announceOutcome, useSnackbar } from '@/components/feedback/Snackbar';

import { isDecided, type DecisionById, type DecisionTarget } from '../DecisionLog';
import { useDecisionLog } from './useDecisionLog';

function skipSubscription(): () => void {
  return () => undefined;
}

interface Decisions {
  decisions: DecisionById;
  /** Approves, or rejects with a reason. Returns false if every submission is already decided. */
  decide: (submissions: DecisionTarget[], rejectionReason: string | null) => boolean;
  discardFailures: () => void;
}

export function useDecisions({ isSuccessShown = true } = {}): Decisions {
  const { t } = useTranslation();
  const log = useDecisionLog();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  // Rendering the hidden queue would delay the next form. It catches up when it is focused.
  const subscribe = useIsFocused() ? log.decisions.subscribe : skipSubscription;

  async function send(submissions: DecisionTarget[], reason: string | null): Promise<void> {
    const outcomes = await log.send(submissions, reason);
    const failureCount = outcomes.filter(({ error }) => error).length;
    const count = outcomes.length - failureCount;
    const success = reason === null ? t('review.approved', { count }) : t('review.rejected');
    const failure = t('review.failures.title', { count: failureCount });
    if (failureCount > 0) showSnackbar(count > 0 ? `${success}. ${failure}` : failure, 'error');
    else if (isSuccessShown) showSnackbar(success);
    else announceOutcome(success, 'success');
    for (const { id } of submissions) {
      queryClient.removeQueries({ queryKey: ['submission', id], type: 'inactive' });
    }
    await queryClient.invalidateQueries();
  }

  return {
    decisions: useSyncExternalStore(subscribe, log.decisions.getState),
    decide(submissions, rejectionReason) {
      const undecided = submissions.filter((item) => !isDecided(log.decisions.getState(), item));
      if (undecided.length > 0) void send(undecided, rejectionReason);
      return undecided.length > 0;
    },
    discardFailures: () => log.discardFailures(),
  };
}

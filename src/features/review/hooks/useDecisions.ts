import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { Api } from '@/api/Api';
import type { SubmissionSummary } from '@/api/types';
import { announceOutcome, useSnackbar } from '@/components/feedback/Snackbar';
import { useSession } from '@/providers/sessionContext';

import { DecisionLog, isDecided, type DecisionById } from '../DecisionLog';

// A log outlives the screen that made its decisions, and ends with the session's `Api`.
const logByApi = new WeakMap<Api, DecisionLog>();

function getDecisionLog(api: Api): DecisionLog {
  const log = logByApi.get(api) ?? new DecisionLog(api);
  logByApi.set(api, log);
  return log;
}

function skipSubscription(): () => void {
  return () => undefined;
}

interface Decisions {
  decisions: DecisionById;
  /** Approves, or rejects with a reason. Returns false if every submission is already decided. */
  decide: (submissions: SubmissionSummary[], rejectionReason: string | null) => boolean;
  dismissFailures: () => void;
}

export function useDecisions({ isSuccessShown = true } = {}): Decisions {
  const { t } = useTranslation();
  const log = getDecisionLog(useSession().api);
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  // Rendering the hidden queue would delay the next form. It catches up when it is focused.
  const subscribe = useIsFocused() ? log.state.subscribe : skipSubscription;

  async function send(submissions: SubmissionSummary[], reason: string | null): Promise<void> {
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
    decisions: useSyncExternalStore(subscribe, log.state.getState),
    decide(submissions, rejectionReason) {
      const undecided = submissions.filter((item) => !isDecided(log.state.getState(), item));
      if (undecided.length > 0) void send(undecided, rejectionReason);
      return undecided.length > 0;
    },
    dismissFailures: () => log.dismissFailures(),
  };
}

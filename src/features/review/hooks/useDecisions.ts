import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Api } from '@/api/Api';
import type { SubmissionSummary } from '@/api/types';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { useSession } from '@/providers/sessionContext';

import { DecisionLog, isDecided, type DecisionById } from '../DecisionLog';

// A log outlives the screen that made its decisions, and ends with the session's `Api`.
const logByApi = new WeakMap<Api, DecisionLog>();

function getDecisionLog(api: Api): DecisionLog {
  const log = logByApi.get(api) ?? new DecisionLog(api);
  logByApi.set(api, log);
  return log;
}

interface Decisions {
  decisions: DecisionById;
  /** Approves, or rejects with a reason. Returns false if every submission is already decided. */
  decide: (submissions: SubmissionSummary[], rejectionReason: string | null) => boolean;
  dismissFailures: () => void;
}

export function useDecisions(): Decisions {
  const { t } = useTranslation();
  const log = getDecisionLog(useSession().api);
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  async function send(submissions: SubmissionSummary[], reason: string | null): Promise<void> {
    const outcomes = await log.send(submissions, reason);
    const failureCount = outcomes.filter(({ error }) => error).length;
    const count = outcomes.length - failureCount;
    const success = reason === null ? t('review.approved', { count }) : t('review.rejected');
    const failure = t('review.failures.title', { count: failureCount });
    if (failureCount === 0) showSnackbar(success);
    else showSnackbar(count > 0 ? `${success}. ${failure}` : failure, 'error');
    for (const { id } of submissions) {
      queryClient.removeQueries({ queryKey: ['submission', id], type: 'inactive' });
    }
    await queryClient.invalidateQueries();
  }

  return {
    decisions: useStore(log.state),
    decide(submissions, rejectionReason) {
      const undecided = submissions.filter((item) => !isDecided(log.state.getState(), item));
      if (undecided.length > 0) void send(undecided, rejectionReason);
      return undecided.length > 0;
    },
    dismissFailures: () => log.dismissFailures(),
  };
}

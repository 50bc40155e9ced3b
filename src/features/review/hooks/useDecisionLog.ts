import type { Api } from '@/api/Api';
import { useSession } from '@/providers/sessionContext';

import { DecisionLog } from '../DecisionLog';

// A log outlives the screen that made its decisions, and ends with the session's `Api`.
const logByApi = new WeakMap<Api, DecisionLog>();

function getDecisionLog(api: Api, userId: string): DecisionLog {
  const existingLog = logByApi.get(api);
  if (existingLog) return existingLog;
  const log = new DecisionLog(api, userId);
  logByApi.set(api, log);
  void log.restore();
  return log;
}

export function useDecisionLog(): DecisionLog {
  const { api, profile } = useSession();
  return getDecisionLog(api, profile.id);
}

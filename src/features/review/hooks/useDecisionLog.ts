import type { Api } from '@/api/Api';
import type { Clock } from '@/domain/clock';
import { useServices } from '@/providers/servicesContext';
import { useSession } from '@/providers/sessionContext';

import { DecisionLog } from '../DecisionLog';
import { ReasonDrafts } from '../ReasonDrafts';

// A log outlives the screen that made its decisions, and ends with the session's `Api`.
const logByApi = new WeakMap<Api, DecisionLog>();

function getDecisionLog(api: Api, userId: string, clock: Clock): DecisionLog {
  const existingLog = logByApi.get(api);
  if (existingLog) return existingLog;
  const log = new DecisionLog(api, userId, new ReasonDrafts(userId, clock));
  logByApi.set(api, log);
  void log.restore();
  void log.reasonDrafts.restore();
  return log;
}

export function useDecisionLog(): DecisionLog {
  const { api, profile } = useSession();
  return getDecisionLog(api, profile.id, useServices().clock);
}

import type { Api } from '@/api/Api';
import type { Clock } from '@/domain/clock';

import type { Database } from './Database';
import { LogbookStore } from './LogbookStore';
import { ProblemReportQueue } from './ProblemReportQueue';
import { SubmissionQueue } from './SubmissionQueue';
import { SyncEngine } from './SyncEngine';

/** Drafts and queued items. */
export interface UnsentCounts {
  formCount: number;
  reportCount: number;
}

/** Everything that one signed-in student has on this device. */
export interface StudentData {
  logbook: LogbookStore;
  problemReports: ProblemReportQueue;
  syncEngine: SyncEngine;
  countUnsent(): UnsentCounts;
}

export async function openStudentData(
  database: Database,
  userId: string,
  api: Api,
  clock: Clock,
): Promise<StudentData> {
  const logbook = await LogbookStore.open(database, userId);
  const problemReports = await ProblemReportQueue.open(database, userId, api);
  const queues = [new SubmissionQueue(api, logbook), problemReports];
  return {
    logbook,
    problemReports,
    syncEngine: new SyncEngine(api, logbook, queues, clock),
    countUnsent: () => ({
      formCount: logbook.state.getState().localCopies.size,
      reportCount: problemReports.listByStatus('draft', 'queued').length,
    }),
  };
}

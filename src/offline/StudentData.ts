import type { Api } from '@/api/Api';
import type { Clock } from '@/domain/clock';

import type { Database } from './Database';
import { LogbookStore } from './LogbookStore';
import { SubmissionQueue } from './SubmissionQueue';
import { SyncEngine } from './SyncEngine';

/** Everything that one signed-in student has on this device. */
export interface StudentData {
  logbook: LogbookStore;
  syncEngine: SyncEngine;
  /** Counts drafts and queued items. */
  countUnsent(): number;
}

export async function openStudentData(
  database: Database,
  userId: string,
  api: Api,
  clock: Clock,
): Promise<StudentData> {
  const logbook = await LogbookStore.open(database, userId);
  const queues = [new SubmissionQueue(api, logbook)];
  return {
    logbook,
    syncEngine: new SyncEngine(api, logbook, queues, clock),
    countUnsent: () => logbook.state.getState().localCopies.size,
  };
}

/** Counts the unsent forms of a user who is not signed in. */
export async function countUnsentForms(database: Database, userId: string): Promise<number> {
  return (await LogbookStore.open(database, userId)).state.getState().localCopies.size;
}

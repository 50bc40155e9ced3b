import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Snapshot } from '@/api/types';
import { parseAnswers } from '@/domain/answers';

import type { Database } from './Database';
import { readLogbook, writeLogbook } from './logbookRepository';
import {
  acceptsNewRevision,
  mergeSnapshot,
  mergeUploadOutcomes,
  removeRedactedAnswers,
  type UploadOutcome,
} from './reconciliation';
import type { LocalSubmission, LogbookChanges, LogbookState, UploadNotice } from './types';

function applyEntries<Value>(
  current: ReadonlyMap<string, Value>,
  entries?: Map<string, Value | null>,
): ReadonlyMap<string, Value> {
  if (!entries?.size) return current;
  const next = new Map(current);
  entries.forEach((value, id) => (value === null ? next.delete(id) : next.set(id, value)));
  return next;
}

/** One student's forms on this device. `state` changes only after SQLite has committed. */
export class LogbookStore {
  private constructor(
    private readonly database: Database,
    private readonly userId: string,
    readonly state: StoreApi<LogbookState>,
  ) {}

  static async open(database: Database, userId: string): Promise<LogbookStore> {
    const stored = await database.runExclusively((connection) => readLogbook(connection, userId));
    return new LogbookStore(
      database,
      userId,
      createStore(() => stored),
    );
  }

  /** Lists in the order of submission, which the review queue then keeps. */
  listQueued(): LocalSubmission[] {
    return [...this.state.getState().localCopies.values()]
      .filter(({ status }) => status === 'queued')
      .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
  }

  saveDraft(draft: LocalSubmission): Promise<void> {
    return this.replaceDraft(draft.id, (state) =>
      removeRedactedAnswers({ ...draft, status: 'draft' }, state.serverCopies.get(draft.id)),
    );
  }

  deleteDraft(id: string): Promise<void> {
    return this.replaceDraft(id, () => null);
  }

  /** Queues a validated draft. If the server's copy accepts no revision, it stays a draft. */
  queueDraft(draft: LocalSubmission): Promise<void> {
    return this.replaceDraft(draft.id, (state) => {
      const serverCopy = state.serverCopies.get(draft.id);
      const values = parseAnswers(draft.template.fields, draft.values);
      const parsed = removeRedactedAnswers({ ...draft, values, notice: null }, serverCopy);
      if (acceptsNewRevision(serverCopy)) {
        const revision = serverCopy ? serverCopy.revision + 1 : draft.revision;
        return { ...parsed, status: 'queued', revision };
      }
      const isRepeatedSubmit = draft.template.fields.every(
        ({ key }) => JSON.stringify(parsed.values[key]) === JSON.stringify(serverCopy?.values[key]),
      );
      return isRepeatedSubmit ? null : { ...parsed, status: 'draft' };
    });
  }

  /** Records why a form that stays queued has not been delivered. */
  setQueuedNotice(id: string, notice: UploadNotice): Promise<void> {
    return this.commit(({ localCopies }) => {
      const localCopy = localCopies.get(id);
      return localCopy ? { localCopies: new Map([[id, { ...localCopy, notice }]]) } : null;
    });
  }

  applyUploadOutcomes(outcomes: UploadOutcome[]): Promise<void> {
    return this.commit((state) => mergeUploadOutcomes(state, outcomes));
  }

  applySnapshot(snapshot: Snapshot, etag: string): Promise<void> {
    return this.commit((state) => mergeSnapshot(state, snapshot, etag));
  }

  /** Deletes what the server has, and keeps unsent work. */
  clearCache(): Promise<void> {
    return this.commit((state) => ({
      catalog: null,
      serverCopies: new Map([...state.serverCopies.keys()].map((id) => [id, null])),
    }));
  }

  /** A queued form may already be on the server, so only the upload queue may change it. */
  private replaceDraft(
    id: string,
    build: (state: LogbookState) => LocalSubmission | null,
  ): Promise<void> {
    return this.commit((state) =>
      state.localCopies.get(id)?.status === 'queued'
        ? null
        : { localCopies: new Map([[id, build(state)]]) },
    );
  }

  private commit(buildChanges: (state: LogbookState) => LogbookChanges | null): Promise<void> {
    return this.database.runExclusively(async (connection) => {
      const state = this.state.getState();
      const changes = buildChanges(state);
      if (!changes) return;
      await writeLogbook(connection, this.userId, changes);
      this.state.setState({
        catalog: changes.catalog === undefined ? state.catalog : changes.catalog,
        serverCopies: applyEntries(state.serverCopies, changes.serverCopies),
        localCopies: applyEntries(state.localCopies, changes.localCopies),
      });
    });
  }
}

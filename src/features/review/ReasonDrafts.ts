import { createStore } from 'zustand/vanilla';

import type { SubmissionSummary } from '@/api/types';
import type { Clock } from '@/domain/clock';

import { KeyedStorage } from './KeyedStorage';

/** A draft can quote a patient's name, and stays behind when someone else decides its form. */
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const KEY_PREFIX = 'pinard.reasonDraft.';

type SubmissionRevision = Pick<SubmissionSummary, 'id' | 'revision'>;

interface StoredDraft {
  reason: string;
  savedAtMs: number;
}

export function getDraftKey({ id, revision }: SubmissionRevision): string {
  return `${id}.${revision}`;
}

/** Covers every user of the device, since the author may never sign in again. */
export async function deleteExpiredReasonDrafts(clock: Clock): Promise<void> {
  const storage = new KeyedStorage<StoredDraft>(KEY_PREFIX);
  for (const [key, { savedAtMs }] of await storage.readEntries()) {
    if (clock.getTime().getTime() - savedAtMs > MAX_AGE_MS) storage.writeEntry(key, null);
  }
}

/** Rejection reasons as they are typed, kept on the device for `MAX_AGE_MS`. */
export class ReasonDrafts {
  readonly reasonByKey = createStore<ReadonlyMap<string, string>>(() => new Map());
  private readonly storage: KeyedStorage<StoredDraft>;

  constructor(
    userId: string,
    private readonly clock: Clock,
  ) {
    this.storage = new KeyedStorage(`${KEY_PREFIX}${userId}.`);
  }

  async restore(): Promise<void> {
    const entries = await this.storage.readEntries();
    const restored = entries.map(([key, { reason }]) => [key, reason] as const);
    this.reasonByKey.setState((current) => new Map([...restored, ...current]), true);
  }

  /** An empty `reason` deletes the draft. */
  saveReason(submission: SubmissionRevision, reason: string): void {
    const key = getDraftKey(submission);
    this.reasonByKey.setState((reasons) => new Map(reasons).set(key, reason), true);
    const savedAtMs = this.clock.getTime().getTime();
    this.storage.writeEntry(key, reason ? { reason, savedAtMs } : null);
  }
}

import { parseISO } from 'date-fns/parseISO';
import { createStore } from 'zustand/vanilla';

import type { Api } from '@/api/Api';
import { toApiError, type ApiError } from '@/api/ApiError';
import { downloadSnapshot } from '@/api/sync';
import type { Clock } from '@/domain/clock';

import type { LogbookStore } from './LogbookStore';
import { requireActive, type UploadQueue } from './uploadQueue';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const POLL_INTERVAL_MS = 120_000;
const MAX_CLOCK_SKEW_MS = 30 * 60_000;

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last run was incomplete. */
  error: ApiError | null;
  isDeviceClockWrong: boolean;
}

export function computeRetryDelayMs(failureCount: number, random: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + random / 2);
}

/** Uploads every queue, then downloads the snapshot. Runs never overlap. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    error: null,
    isDeviceClockWrong: false,
  }));

  private abortController = new AbortController();
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private failureCount = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly api: Api,
    private readonly store: LogbookStore,
    private readonly queues: UploadQueue[],
    private readonly clock: Clock,
  ) {}

  /** Resolves after a run that started no earlier than this call. Failures go to `status`. */
  synchronize(): Promise<void> {
    if (this.abortController.signal.aborted) return Promise.resolve();
    this.isRunRequested = true;
    this.currentRun ??= this.runWhileRequested();
    return this.currentRun;
  }

  /** Runs now, and then on a timer until `stop`. */
  start(): void {
    if (this.abortController.signal.aborted) this.abortController = new AbortController();
    void this.synchronize();
  }

  /** The response to a request in flight is dropped. */
  stop(): void {
    this.abortController.abort();
    this.cancelTimer?.();
  }

  private async runWhileRequested(): Promise<void> {
    this.cancelTimer?.();
    this.status.setState({ isSyncing: true });
    let error: ApiError | null = null;
    while (this.isRunRequested && !this.abortController.signal.aborted) {
      this.isRunRequested = false;
      error = await this.runOnce(this.abortController.signal);
    }
    this.currentRun = null;
    this.status.setState({ isSyncing: false, error });
    if (this.abortController.signal.aborted) return;
    this.failureCount = error ? this.failureCount + 1 : 0;
    const delayMs = error
      ? computeRetryDelayMs(this.failureCount, Math.random())
      : POLL_INTERVAL_MS;
    this.cancelTimer = this.clock.schedule(() => void this.synchronize(), delayMs);
  }

  private async runOnce(signal: AbortSignal): Promise<ApiError | null> {
    const steps = [
      ...this.queues.map((queue) => () => queue.upload(signal)),
      () => this.download(signal),
    ];
    let firstError: ApiError | null = null;
    for (const runStep of steps) {
      try {
        requireActive(signal);
        await runStep();
      } catch (error) {
        firstError ??= toApiError(error);
      }
    }
    return firstError;
  }

  private async download(signal: AbortSignal): Promise<void> {
    const cachedEtag = this.store.state.getState().catalog?.etag ?? null;
    const { snapshot, etag, serverTime } = await downloadSnapshot(this.api, cachedEtag);
    requireActive(signal);
    const skewMs = Math.abs(parseISO(serverTime).getTime() - this.clock.getTime().getTime());
    this.status.setState({ isDeviceClockWrong: skewMs > MAX_CLOCK_SKEW_MS });
    if (!snapshot) return;
    const queuedCount = this.store.listQueued().length;
    await this.store.applySnapshot(snapshot, etag);
    // The snapshot of a restored backup puts forms back into the queue.
    if (this.store.listQueued().length > queuedCount) this.isRunRequested = true;
  }
}

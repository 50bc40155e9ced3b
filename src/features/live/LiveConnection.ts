import { UNAUTHORIZED_CLOSE_CODE, type OpenEventSocket } from '@/api/eventSocket';
import type { Clock } from '@/domain/clock';
import { computeRetryDelayMs } from '@/offline/SyncEngine';

const MIN_REFRESH_INTERVAL_MS = 400;

interface LiveConnectionOptions {
  token: string;
  clock: Clock;
  openEventSocket: OpenEventSocket;
  refresh: () => Promise<unknown>;
  onUnauthorized: () => void;
}

/** Keeps the event socket open, and turns its hints into refreshes that never overlap. */
export class LiveConnection {
  /** Closes the socket, or cancels the timer that will open the next one. */
  private cancelConnection: (() => void) | null = null;
  private failureCount = 0;
  private isRefreshing = false;
  private isRefreshRequested = false;

  constructor(private readonly options: LiveConnectionOptions) {}

  /** Replaces the current socket, which may be half-open after a suspension or network change. */
  connect(): void {
    const { token, clock, openEventSocket, onUnauthorized } = this.options;
    this.cancelConnection?.();
    this.cancelConnection = openEventSocket(token, {
      onHint: () => {
        this.failureCount = 0;
        this.isRefreshRequested = true;
        this.refreshIfRequested();
      },
      onClose: (code) => {
        if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
        const delayMs = computeRetryDelayMs(++this.failureCount, Math.random());
        this.cancelConnection = clock.schedule(() => this.connect(), delayMs);
      },
    });
  }

  disconnect(): void {
    this.isRefreshRequested = false;
    this.cancelConnection?.();
  }

  private refreshIfRequested(): void {
    if (this.isRefreshing || !this.isRefreshRequested) return;
    this.isRefreshing = true;
    this.isRefreshRequested = false;
    void this.options.refresh().finally(() =>
      this.options.clock.schedule(() => {
        this.isRefreshing = false;
        this.refreshIfRequested();
      }, MIN_REFRESH_INTERVAL_MS),
    );
  }
}

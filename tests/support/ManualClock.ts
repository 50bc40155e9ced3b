import type { Clock } from '@/domain/clock';

/** Follows the real time plus `offsetMs`, and runs timers only in `advance`. */
export class ManualClock implements Clock {
  offsetMs = 0;
  private elapsedMs = 0;
  private readonly timers = new Set<{ dueAtMs: number; callback: () => void }>();

  getTime() {
    return new Date(Date.now() + this.offsetMs);
  }

  schedule(callback: () => void, delayMs: number) {
    const timer = { dueAtMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  advance(durationMs: number) {
    this.elapsedMs += durationMs;
    for (const timer of [...this.timers].filter(({ dueAtMs }) => dueAtMs <= this.elapsedMs)) {
      this.timers.delete(timer);
      timer.callback();
    }
  }
}

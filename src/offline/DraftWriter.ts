import type { Clock } from '@/domain/clock';

import type { LogbookStore } from './LogbookStore';
import type { LocalSubmission } from './types';

const SAVE_DELAY_MS = 500;

export type SaveState = 'unsaved' | 'saved' | 'failed';

/** Writes the draft of one open editor. After `submit` or `close`, it writes nothing more. */
export class DraftWriter {
  private isDirty = false;
  private isClosed = false;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly store: LogbookStore,
    private draft: LocalSubmission,
    private readonly clock: Clock,
    private readonly onSaveState: (state: SaveState) => void,
  ) {}

  /** The timer is not restarted, so continuous typing is also saved twice a second. */
  update(changes: Partial<Pick<LocalSubmission, 'values' | 'startedOn'>>): void {
    this.draft = { ...this.draft, ...changes, updatedAt: this.clock.getTime().toISOString() };
    this.isDirty = true;
    this.cancelTimer ??= this.clock.schedule(() => void this.flush(), SAVE_DELAY_MS);
  }

  /** Resolves to whether every change is stored. */
  async flush(): Promise<boolean> {
    this.cancelTimer?.();
    this.cancelTimer = null;
    if (!this.isDirty || this.isClosed) return true;
    this.isDirty = false;
    return this.write(() => this.store.saveDraft(this.draft));
  }

  /** Resolves to false for a repeated call, and when the write fails. */
  async submit(): Promise<boolean> {
    if (this.isClosed) return false;
    this.isClosed = true;
    this.update({});
    this.isClosed = await this.write(() => this.store.queueDraft(this.draft));
    return this.isClosed;
  }

  close(): void {
    this.isClosed = true;
  }

  private async write(operation: () => Promise<void>): Promise<boolean> {
    try {
      await operation();
      this.onSaveState('saved');
      return true;
    } catch {
      this.isDirty = true;
      this.onSaveState('failed');
      return false;
    }
  }
}

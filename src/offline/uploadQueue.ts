import { toApiError, type ApiError } from '@/api/ApiError';

/** One kind of unsent work. */
export interface UploadQueue {
  /** Sends what is queued, and throws if anything remains for a retry. */
  upload(signal: AbortSignal): Promise<void>;
}

/** Throws once the user has signed out, so that a late response is dropped. */
export function requireActive(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('signal is aborted: the session has ended');
}

/** Whether the failure affects every request, as opposed to one item. */
export function isOutage({ status }: ApiError): boolean {
  return status === null || [401, 429, 503].includes(status);
}

/**
 * Sends items one at a time. An outage ends the pass, and the item that met it goes last in the
 * next pass, so that no item can block another.
 */
export class SingleItemSender {
  private readonly failureCountById = new Map<string, number>();

  async sendEach<Item extends { id: string }>(
    items: Item[],
    signal: AbortSignal,
    send: (item: Item) => Promise<void>,
  ): Promise<void> {
    const getFailureCount = (item: Item): number => this.failureCountById.get(item.id) ?? 0;
    let lastError: ApiError | null = null;
    for (const item of [...items].sort((a, b) => getFailureCount(a) - getFailureCount(b))) {
      requireActive(signal);
      try {
        await send(item);
      } catch (error) {
        lastError = toApiError(error);
        this.failureCountById.set(item.id, getFailureCount(item) + 1);
        if (isOutage(lastError)) break;
      }
    }
    if (lastError) throw lastError;
  }
}

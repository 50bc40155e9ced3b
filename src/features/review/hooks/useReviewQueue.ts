import { useEffect, useEffectEvent, useState } from 'react';

import type { Schemas, SubmissionSummary } from '@/api/types';
import type { PagedQuery } from '@/hooks/usePagedQuery';

import { isDecided } from '../DecisionLog';
import { listFollowingItems, MAX_SELECTION_SIZE, toScopeQuery, type QueueFilters } from '../queue';
import { useDecisions } from './useDecisions';
import { useQueueSummary } from './useQueueSummary';
import { useSubmissionList, useSubmissionPrefetch } from './useSubmissions';

const LOAD_MORE_THRESHOLD = 5;

export interface ReviewQueue {
  query: PagedQuery<SubmissionSummary>;
  /** The loaded submissions, without those that the reviewer has just decided. */
  items: SubmissionSummary[];
  /** Includes the submissions that are not loaded yet. */
  totalCount: number;
  summary: Schemas['QueueSummary'] | undefined;
  /** Whether a decision is waiting for the server's answer. */
  isSending: boolean;
}

export function useReviewQueue(filters: QueueFilters): ReviewQueue {
  const { filter } = filters;
  const scope = toScopeQuery(filters);
  const query = useSubmissionList({
    ...scope,
    filter,
    status: 'pending',
    limit: MAX_SELECTION_SIZE,
  });
  const summary = useQueueSummary(scope);
  const { decisions } = useDecisions();
  const loaded = query.data ?? [];
  const items = loaded.filter((submission) => !isDecided(decisions, submission));
  const storedCount = (query.hasMore && summary?.[`${filter ?? 'pending'}_count`]) || 0;
  const totalCount = items.length + Math.max(0, storedCount - loaded.length);
  const isSending = [...decisions.values()].some((decision) => decision.isSending);
  return { query, items, totalCount, summary, isSending };
}

export interface QueueCursor {
  /** -1 when the submission has left the queue. */
  index: number;
  hasAdvanced: boolean;
  /** Opens the next submission. Undefined when there is no other. */
  openNext: (() => void) | undefined;
  openPrevious: (() => void) | undefined;
  /** Opens the next submission after a decision, or passes null to `onOpen` after the last. */
  advance: () => void;
}

/** Moves through `queue` from `current`, and prefetches the two submissions that follow it. */
export function useQueueCursor(
  { items, query }: ReviewQueue,
  current: SubmissionSummary | undefined,
  onOpen: (submissionId: string | null) => void,
): QueueCursor {
  const [hasAdvanced, setHasAdvanced] = useState(false);
  const following = current ? listFollowingItems(items, current) : [];
  const [next, second] = following;
  const previous = following.at(-1);
  const index = items.findIndex(({ id }) => id === current?.id);
  useSubmissionPrefetch(next?.id);
  useSubmissionPrefetch(second?.id);

  const shouldLoadMore =
    items.length - index <= LOAD_MORE_THRESHOLD && !query.isFetching && !query.error;
  const loadMore = useEffectEvent(query.loadMore);
  useEffect(() => {
    if (shouldLoadMore) loadMore();
  }, [shouldLoadMore]);

  return {
    index,
    hasAdvanced,
    openNext: next && (() => onOpen(next.id)),
    openPrevious: previous && (() => onOpen(previous.id)),
    advance() {
      setHasAdvanced(true);
      onOpen(next?.id ?? null);
    },
  };
}

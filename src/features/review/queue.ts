import type { QueryParameters, SubmissionSummary } from '@/api/types';

/** The server's limit for one batch of approvals. */
export const MAX_SELECTION_SIZE = 100;
export const OVERDUE_DAY_COUNT = 7;

export type QuickFilter = NonNullable<QueryParameters<'list_submissions'>['filter']>;

/** Also route parameters, so every value is a string. */
export interface QueueFilters {
  filter?: QuickFilter;
  search?: string;
  internshipId?: string;
  templateId?: string;
  consultantId?: string;
}

export function toScopeQuery(filters: QueueFilters): QueryParameters<'summarize_queue'> {
  return {
    search: filters.search?.trim().slice(0, 100) || undefined,
    internship_id: filters.internshipId,
    template_id: filters.templateId,
    consultant_id: filters.consultantId,
  };
}

/** Returns the other items from the one after `current`, which may have left the queue. */
export function listFollowingItems(
  items: SubmissionSummary[],
  current: Pick<SubmissionSummary, 'id' | 'submitted_at'>,
): SubmissionSummary[] {
  const index = items.findIndex(({ id }) => id === current.id);
  if (index >= 0) return [...items.slice(index + 1), ...items.slice(0, index)];
  const currentTime = Date.parse(current.submitted_at);
  const older = items.filter((item) => Date.parse(item.submitted_at) < currentTime);
  return [...items.slice(older.length), ...older];
}

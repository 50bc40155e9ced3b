import type { ReactElement, ReactNode } from 'react';

import { toApiError } from '@/api/ApiError';
import { ScrollBody } from '@/components/layout/ScrollBody';

import { FailurePlaceholder } from './FailurePlaceholder';
import { ListSkeleton } from './skeletons';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Whether the last request ended in a 403. `query.data` may still hold a cached result. */
export function isForbidden(query: QueryState<unknown>): boolean {
  return Boolean(query.error) && toApiError(query.error).status === 403;
}

interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  /** Shaped like the content; a list by default. */
  skeleton?: ReactElement;
}

/** The skeleton of a query that has no data yet, or its error with a retry. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps): ReactElement {
  if (!query.error) return skeleton ?? <ListSkeleton />;
  return (
    <FailurePlaceholder
      error={query.error}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  );
}

interface QueryBoundaryProps<Data> extends QueryPlaceholderProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the body of a screen once `query` has data. Stale data survives a failed refetch. */
export function QueryBoundary<Data>(props: QueryBoundaryProps<Data>): ReactNode {
  const { query, skeleton, children } = props;
  if (query.data !== undefined && !isForbidden(query)) return children(query.data);
  return (
    <ScrollBody>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </ScrollBody>
  );
}

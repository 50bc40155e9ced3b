import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getQueueSummary } from '@/api/submissions';
import type { QueryParameters, Schemas } from '@/api/types';
import { useSession } from '@/providers/sessionContext';

export function useQueueSummary(
  scope: QueryParameters<'summarize_queue'>,
): Schemas['QueueSummary'] | undefined {
  const { api } = useSession();
  return useQuery({
    queryKey: ['queueSummary', scope],
    queryFn: () => getQueueSummary(api, scope),
    placeholderData: keepPreviousData,
  }).data;
}

export function usePendingCount(): number | undefined {
  return useQueueSummary({})?.pending_count;
}

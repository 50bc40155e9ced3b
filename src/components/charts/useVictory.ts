import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export type Victory = typeof import('./victory');

/** Loads the chart library. On the web that is a download, which can fail like any other. */
export function useVictory(): UseQueryResult<Victory> {
  return useQuery({
    queryKey: ['victory'],
    queryFn: async () => import('./victory'),
    staleTime: 'static',
    gcTime: Infinity,
  });
}

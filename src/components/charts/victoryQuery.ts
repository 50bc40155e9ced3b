import { queryOptions } from '@tanstack/react-query';

export type Victory = typeof import('./victory');

/** Loads the chart library. On the web that is a download, which can fail like any other. */
export const victoryQueryOptions = queryOptions({
  queryKey: ['victory'],
  queryFn: async (): Promise<Victory> => import('./victory'),
  staleTime: 'static',
  gcTime: Infinity,
});

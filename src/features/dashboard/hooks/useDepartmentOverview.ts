import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDashboard } from '@/api/dashboard';
import type { Schemas } from '@/api/types';
import { useSession } from '@/providers/sessionContext';

export type Dashboard = Schemas['DashboardResponse'];

export function useDepartmentOverview(): UseQueryResult<Dashboard> {
  const { api } = useSession();
  return useQuery({ queryKey: ['dashboard'], queryFn: () => getDashboard(api) });
}

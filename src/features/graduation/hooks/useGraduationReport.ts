import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getGraduationReport } from '@/api/graduation';
import { useSession } from '@/providers/sessionContext';

import type { GraduationQuery, GraduationReport } from '../types';

export function useGraduationReport(query: GraduationQuery): UseQueryResult<GraduationReport> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['graduation', 'report', query],
    queryFn: () => getGraduationReport(api, query),
    placeholderData: keepPreviousData,
  });
}

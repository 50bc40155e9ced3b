import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getGraduationReport, type GraduationQuery, type GraduationReport } from '@/api/graduation';
import { useSession } from '@/providers/sessionContext';

export function useGraduationReport(query: GraduationQuery): UseQueryResult<GraduationReport> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['graduation', 'report', query],
    queryFn: () => getGraduationReport(api, query),
    placeholderData: keepPreviousData,
  });
}

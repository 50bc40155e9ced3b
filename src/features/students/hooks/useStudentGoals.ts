import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listStudentGoals } from '@/api/reports';
import type { GoalProgress } from '@/api/types';
import { useSession } from '@/providers/sessionContext';

export function useStudentGoals(studentId: string): UseQueryResult<GoalProgress[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['studentGoals', studentId],
    queryFn: () => listStudentGoals(api, studentId),
  });
}

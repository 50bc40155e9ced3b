import { useQuery } from '@tanstack/react-query';

import { getGraduationSummary } from '@/api/graduation';
import type { Schemas } from '@/api/types';
import { useSession } from '@/providers/sessionContext';

export function useGraduationSummary(): Schemas['GraduationSummary'] | undefined {
  const { api } = useSession();
  return useQuery({ queryKey: ['graduation', 'summary'], queryFn: () => getGraduationSummary(api) })
    .data;
}

/** The students of the next graduating class who have not met a mandatory requirement. */
export function useShortStudentCount(): number | undefined {
  return useGraduationSummary()?.short_student_count;
}

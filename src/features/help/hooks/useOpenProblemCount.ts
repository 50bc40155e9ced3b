import { useDepartmentOverview } from '@/features/dashboard/hooks/useDepartmentOverview';

/** Counts the reports that are not closed. Only a head may call this. */
export function useOpenProblemCount(): number | undefined {
  return useDepartmentOverview().data?.open_problem_count;
}

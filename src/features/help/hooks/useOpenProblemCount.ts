import { useDashboard } from '@/features/dashboard/hooks/useDashboard';

/** Counts the reports that are not closed. Only a head may call this. */
export function useOpenProblemCount(): number | undefined {
  return useDashboard().data?.open_problem_count;
}

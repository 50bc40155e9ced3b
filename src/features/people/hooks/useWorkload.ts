import { useQueueSummary } from '@/features/review/hooks/useQueueSummary';

import { countActiveStudents, type Person } from '../directory';

/** What a transfer moves to another consultant. */
export interface Workload {
  studentCount: number;
  /** Includes the pending submissions of completed enrollments. */
  pendingCount: number;
  isEmpty: boolean;
}

export function useWorkload(consultant: Person): Workload {
  const studentCount = countActiveStudents(consultant);
  const pendingCount = useQueueSummary({ consultant_id: consultant.id })?.pending_count ?? 0;
  return { studentCount, pendingCount, isEmpty: studentCount + pendingCount === 0 };
}

import { useQueueSummary } from '@/features/review/hooks/useQueueSummary';

import { countActiveStudents, type Person } from '../directory';

/** What a transfer moves to another consultant. */
export interface AssignmentCounts {
  studentCount: number;
  /** Includes the pending submissions of completed enrollments. */
  pendingCount: number;
  /** False while `pendingCount` is unknown. */
  isEmpty: boolean;
}

export function useAssignmentCounts(consultant: Person): AssignmentCounts {
  const studentCount = countActiveStudents(consultant);
  const pendingCount = useQueueSummary({ consultant_id: consultant.id })?.pending_count;
  const isEmpty = consultant.enrollments.length === 0 || (studentCount === 0 && pendingCount === 0);
  return { studentCount, pendingCount: pendingCount ?? 0, isEmpty };
}

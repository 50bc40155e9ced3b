import type { Schemas } from '@/api/types';

export type StudentProgress = Schemas['StudentReportRow'];

export function needsAttention(student: StudentProgress): boolean {
  return student.inactive_day_count !== null || student.behind_goal_count > 0;
}

/** Orders the longest inactivity first, then the most goals behind schedule. */
export function compareUrgency(a: StudentProgress, b: StudentProgress): number {
  return (
    (b.inactive_day_count ?? 0) - (a.inactive_day_count ?? 0) ||
    b.behind_goal_count - a.behind_goal_count ||
    a.progress_percent - b.progress_percent
  );
}

import type { Internship } from '@/api/types';

export const INTERNSHIP_PHASES = ['running', 'upcoming', 'ended', 'deactivated'] as const;

export type InternshipPhase = (typeof INTERNSHIP_PHASES)[number];

export function getInternshipPhase(internship: Internship, today: string): InternshipPhase {
  if (!internship.active) return 'deactivated';
  if (internship.is_closed || today > internship.end_date) return 'ended';
  return today < internship.start_date ? 'upcoming' : 'running';
}

/** Whether the internship is running or upcoming. */
export function isInternshipOpen(internship: Internship, today: string): boolean {
  return ['running', 'upcoming'].includes(getInternshipPhase(internship, today));
}

export function acceptsStudents({ active, is_closed }: Internship): boolean {
  return active && !is_closed;
}

import type { Schemas } from '@/api/types';

export type Roster = Schemas['RosterResponse'];
export type RosterRow = Schemas['RosterRowResult'];

export function listRows(roster: Roster, ...statuses: RosterRow['status'][]): RosterRow[] {
  return roster.rows.filter(({ status }) => statuses.includes(status));
}

/** A student with two internships has two rows. */
export function countEnrolledStudents(roster: Roster): number {
  return new Set(listRows(roster, 'created', 'enrolled').map(({ email }) => email)).size;
}

import type { Enrollment, Internship, Schemas } from '@/api/types';
import { countStudents } from '@/domain/enrollments';
import { matchesSearch } from '@/domain/text';

export type User = Schemas['UserResponse'];

export const PEOPLE_FILTERS = ['students', 'unassigned', 'staff', 'deactivated'] as const;
export type PeopleFilter = (typeof PEOPLE_FILTERS)[number];

export interface PersonEnrollment extends Enrollment {
  internship?: Internship;
  hasActiveConsultant: boolean;
}

export interface Person extends User {
  /** A student's own enrollments, or those assigned to a member of staff. Newest first. */
  enrollments: PersonEnrollment[];
}

export interface Directory {
  people: Person[];
  internships: Internship[];
}

export function buildDirectory(
  users: User[],
  enrollments: Enrollment[],
  internships: Internship[],
): Directory {
  const internshipById = new Map(internships.map((internship) => [internship.id, internship]));
  const personById = new Map<string | null, Person>(
    users.map((user) => [user.id, { ...user, enrollments: [] }]),
  );
  for (const enrollment of enrollments) {
    const consultant = personById.get(enrollment.consultant_id);
    const entry = {
      ...enrollment,
      internship: internshipById.get(enrollment.internship_id),
      hasActiveConsultant: consultant?.active ?? false,
    };
    personById.get(enrollment.student_id)?.enrollments.unshift(entry);
    consultant?.enrollments.unshift(entry);
  }
  return { people: [...personById.values()], internships };
}

export function listActiveEnrollments(person: Person): PersonEnrollment[] {
  return person.enrollments.filter(({ status }) => status === 'active');
}

export function countActiveStudents(consultant: Person): number {
  return countStudents(listActiveEnrollments(consultant));
}

interface EnrollmentCopyOptions {
  sourceId: string | null;
  target: Internship;
  shouldKeepConsultants: boolean;
}

/** Omits students who are deactivated, withdrawn from `sourceId` or already enrolled in `target`. */
export function buildCopiedRosterRows(
  people: Person[],
  { sourceId, target, shouldKeepConsultants }: EnrollmentCopyOptions,
): Schemas['RosterRow'][] {
  const activePeople = people.filter(({ active }) => active);
  const emailById = new Map<string | null, string>(
    activePeople.map(({ id, email }) => [id, email]),
  );
  const students = activePeople.filter(({ role }) => role === 'student');
  return students.flatMap(({ email, full_name, student_number, enrollments }) => {
    const source = enrollments.find(({ internship_id }) => internship_id === sourceId);
    const isEnrolled = enrollments.some(({ internship_id }) => internship_id === target.id);
    if (!source || source.status === 'withdrawn' || isEnrolled) return [];
    return {
      email,
      full_name,
      student_number: student_number ?? '',
      internship_code: target.code,
      consultant_email: shouldKeepConsultants ? emailById.get(source.consultant_id) : null,
    };
  });
}

export interface PeopleQuery {
  filter: PeopleFilter;
  search?: string;
  internshipId?: string;
}

function belongsToFilter({ active, role }: Person, filter: PeopleFilter): boolean {
  if (filter === 'deactivated') return !active;
  return active && (role === 'student') === (filter !== 'staff');
}

/** Each result keeps only its matching enrollments, so that an assignment changes only those. */
export function filterPeople(people: Person[], query: PeopleQuery): Person[] {
  const { filter, search = '', internshipId } = query;
  const needsEnrollment = filter === 'unassigned' || Boolean(internshipId);
  const isMatch = (enrollment: PersonEnrollment): boolean =>
    (!internshipId || enrollment.internship_id === internshipId) &&
    (filter !== 'unassigned' ||
      (enrollment.status === 'active' && !enrollment.hasActiveConsultant));
  return people
    .filter((person) => belongsToFilter(person, filter))
    .filter((person) =>
      matchesSearch(search, person.full_name, person.email, person.student_number),
    )
    .map((person) => ({ ...person, enrollments: person.enrollments.filter(isMatch) }))
    .filter((person) => !needsEnrollment || person.enrollments.length > 0);
}

/** A student can have several enrollments. */
export function countStudents(enrollments: { student_id: string }[]): number {
  return new Set(enrollments.map(({ student_id }) => student_id)).size;
}

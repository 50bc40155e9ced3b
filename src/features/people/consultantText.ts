import type { TFunction } from 'i18next';

import { joinDetails } from '@/domain/text';

import type { PersonEnrollment } from './directory';
import type { AssignmentCounts } from './hooks/useAssignmentCounts';

export function describeConsultant(t: TFunction, enrollment: PersonEnrollment): string {
  const { consultant_name: name, hasActiveConsultant } = enrollment;
  if (!name) return t('people.noConsultant');
  return hasActiveConsultant ? name : t('people.deactivatedConsultant', { name });
}

export function describeAssignmentCounts(
  t: TFunction,
  { studentCount, pendingCount }: AssignmentCounts,
): string {
  return joinDetails(
    studentCount > 0 && t('people.studentCount', { count: studentCount }),
    pendingCount > 0 && t('people.pendingCount', { count: pendingCount }),
  );
}

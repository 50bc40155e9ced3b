import type { TFunction } from 'i18next';

import type { PersonEnrollment } from './directory';

export function describeConsultant(t: TFunction, enrollment: PersonEnrollment): string {
  const { consultant_name: name, hasActiveConsultant } = enrollment;
  if (!name) return t('people.noConsultant');
  return hasActiveConsultant ? name : t('people.deactivatedConsultant', { name });
}

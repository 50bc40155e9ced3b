import { reports } from './reports';
import { students } from './students';

export const reporting = {
  reports,
  students,
  errors: { not_approved: 'This form is no longer approved.' },
};

import { randomUUID } from 'node:crypto';

import { listReportRows } from '@/api/reports';
import type { Account } from '@tests/support/department';

import { press } from '../support/actions';
import type { Scene } from './types';

async function findStudentPath({ api }: Account) {
  return `students/${(await listReportRows(api, 'students', {}))[0]?.student_id}`;
}

async function findInternshipPath({ api }: Account) {
  return `reports/internships/${(await listReportRows(api, 'students', {}))[0]?.internship_id}`;
}

export const scenes: Scene[] = [
  { name: 'students', role: 'consultant', path: 'students', hasStates: true },
  { name: 'students-head', role: 'head', path: 'students' },
  { name: 'students-detail', role: 'consultant', path: findStudentPath },
  { name: 'students-detail-head', role: 'head', path: findStudentPath },
  { name: 'students-denied', role: 'consultant', path: `students/${randomUUID()}` },
  { name: 'reports-consultant', role: 'consultant', path: 'reports', hasStates: true },
  { name: 'reports-internships', role: 'head', path: 'reports', hasStates: true },
  { name: 'reports-consultants', role: 'head', path: 'reports?section=consultants' },
  { name: 'reports-graduation', role: 'head', path: 'reports?section=graduation' },
  { name: 'reports-internship', role: 'head', path: findInternshipPath },
  {
    name: 'reports-weekly-table',
    role: 'head',
    path: 'reports',
    prepare: ({ page, text }) => press(page, text.reports.showTable),
  },
  {
    name: 'reports-period',
    role: 'head',
    path: 'reports',
    prepare: ({ page, text }) => press(page, text.reports.period.allTerms),
  },
];

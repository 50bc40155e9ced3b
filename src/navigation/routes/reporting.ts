import { useOpenProblemCount } from '@/features/help/hooks/useOpenProblemCount';

import type { RouteDefinition, TabDefinition } from '../types';
import { loadStaffScreen } from './loadStaffScreen';

declare module '../types' {
  interface TabParams {
    Students: undefined;
    ConsultantReports: undefined;
    DepartmentReports: { section?: 'internships' | 'consultants' | 'graduation' } | undefined;
  }
  interface StackParams {
    StudentList: undefined;
    StudentDetail: { studentId: string };
    InternshipReport: { internshipId: string };
  }
}

const StudentListScreen = loadStaffScreen('StudentListScreen');

const REPORTS_TAB = {
  path: 'reports',
  labelKey: 'reports.title',
  icon: 'bar-chart-outline',
  activeIcon: 'bar-chart',
  sortIndex: 4,
} as const;

export const tabs: TabDefinition[] = [
  {
    name: 'Students',
    path: 'students',
    roles: ['consultant'],
    component: StudentListScreen,
    labelKey: 'students.title',
    icon: 'people-outline',
    activeIcon: 'people',
    sortIndex: 2,
  },
  {
    ...REPORTS_TAB,
    name: 'ConsultantReports',
    roles: ['consultant'],
    component: loadStaffScreen('ConsultantReportsScreen'),
  },
  {
    ...REPORTS_TAB,
    name: 'DepartmentReports',
    roles: ['head'],
    component: loadStaffScreen('DepartmentReportsScreen'),
    useBadgeCount: useOpenProblemCount,
  },
];

export const routes: RouteDefinition[] = [
  { name: 'StudentList', path: 'students', roles: ['head'], component: StudentListScreen },
  {
    name: 'StudentDetail',
    path: 'students/:studentId',
    roles: ['consultant', 'head'],
    component: loadStaffScreen('StudentDetailScreen'),
  },
  {
    name: 'InternshipReport',
    path: 'reports/internships/:internshipId',
    roles: ['head'],
    component: loadStaffScreen('InternshipReportScreen'),
  },
];

import { useOpenProblemCount } from '@/features/help/hooks/useOpenProblemCount';

import { loadScreen } from '../loadScreen';
import type { RouteDefinition, TabDefinition } from '../types';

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

const importStudentScreens = (): Promise<typeof import('@/features/students/screens')> =>
  import('@/features/students/screens');
const importReportScreens = (): Promise<typeof import('@/features/reports/screens')> =>
  import('@/features/reports/screens');

const StudentListScreen = loadScreen(importStudentScreens, 'StudentListScreen');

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
    component: loadScreen(importReportScreens, 'ConsultantReportsScreen'),
  },
  {
    ...REPORTS_TAB,
    name: 'DepartmentReports',
    roles: ['head'],
    component: loadScreen(importReportScreens, 'DepartmentReportsScreen'),
    useBadgeCount: useOpenProblemCount,
  },
];

export const routes: RouteDefinition[] = [
  { name: 'StudentList', path: 'students', roles: ['head'], component: StudentListScreen },
  {
    name: 'StudentDetail',
    path: 'students/:studentId',
    roles: ['consultant', 'head'],
    component: loadScreen(importStudentScreens, 'StudentDetailScreen'),
  },
  {
    name: 'InternshipReport',
    path: 'reports/internships/:internshipId',
    roles: ['head'],
    component: loadScreen(importReportScreens, 'InternshipReportScreen'),
  },
];

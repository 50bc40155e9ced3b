import { HelpScreen } from '@/features/help/screens/HelpScreen';
import type { PeopleFilter } from '@/features/people/directory';

import { loadScreen } from '../loadScreen';
import type { RouteDefinition, TabDefinition } from '../types';

declare module '../types' {
  interface TabParams {
    Dashboard: undefined;
    People: { filter?: PeopleFilter; internshipId?: string } | undefined;
    Setup: undefined;
    Help: undefined;
  }
  // A form without the id of its record creates one.
  interface StackParams {
    CourseForm: { courseId?: string } | undefined;
    InternshipForm: { mode: 'edit' | 'copy'; internshipId: string } | undefined;
    Internship: { internshipId: string };
    GoalForm: { internshipId: string; goalId?: string };
    TemplateBuilder: { internshipId: string; templateId?: string };
    Person: { userId: string };
    PersonForm: { userId: string };
    StaffForm: undefined;
    StudentForm: { userId?: string; internshipId?: string } | undefined;
    RosterImport: { internshipCode?: string } | undefined;
    AuditLog: { actorId?: string } | undefined;
    ProblemInbox: undefined;
    ProblemDetail: { reportId: string };
    ProblemReportForm: { draftId?: string } | undefined;
  }
}

type HeadScreens = typeof import('./managementScreens');

function defineHeadScreen<Name extends keyof HeadScreens>(
  path: string,
  exportName: Name,
): { path: string; roles: ['head']; component: HeadScreens[Name] } {
  const component = loadScreen(() => import('./managementScreens'), exportName);
  return { path, roles: ['head'], component };
}

export const tabs: TabDefinition[] = [
  {
    name: 'Dashboard',
    ...defineHeadScreen('dashboard', 'DepartmentOverviewScreen'),
    labelKey: 'dashboard.title',
    icon: 'grid-outline',
    activeIcon: 'grid',
    sortIndex: 1,
  },
  {
    name: 'People',
    ...defineHeadScreen('people', 'PeopleScreen'),
    labelKey: 'people.title',
    icon: 'people-outline',
    activeIcon: 'people',
    sortIndex: 2,
  },
  {
    name: 'Setup',
    ...defineHeadScreen('setup', 'SetupScreen'),
    labelKey: 'setup.title',
    icon: 'construct-outline',
    activeIcon: 'construct',
    sortIndex: 3,
  },
  {
    name: 'Help',
    path: 'help',
    roles: ['student'],
    component: HelpScreen,
    labelKey: 'help.title',
    icon: 'help-buoy-outline',
    activeIcon: 'help-buoy',
    sortIndex: 4,
  },
];

export const routes: RouteDefinition[] = [
  { name: 'CourseForm', ...defineHeadScreen('setup/course-form', 'CourseFormScreen') },
  { name: 'InternshipForm', ...defineHeadScreen('setup/internship-form', 'InternshipFormScreen') },
  {
    name: 'Internship',
    ...defineHeadScreen('setup/internships/:internshipId', 'InternshipScreen'),
  },
  {
    name: 'GoalForm',
    ...defineHeadScreen('setup/internships/:internshipId/goal', 'GoalFormScreen'),
  },
  {
    name: 'TemplateBuilder',
    ...defineHeadScreen('setup/internships/:internshipId/form', 'TemplateBuilderScreen'),
  },
  { name: 'StaffForm', ...defineHeadScreen('people/new-staff', 'StaffFormScreen') },
  { name: 'StudentForm', ...defineHeadScreen('people/enrol', 'StudentFormScreen') },
  { name: 'RosterImport', ...defineHeadScreen('people/import', 'RosterImportScreen') },
  { name: 'Person', ...defineHeadScreen('people/:userId', 'PersonScreen') },
  { name: 'PersonForm', ...defineHeadScreen('people/:userId/edit', 'PersonFormScreen') },
  { name: 'AuditLog', ...defineHeadScreen('reports/audit', 'AuditLogScreen') },
  { name: 'ProblemInbox', ...defineHeadScreen('reports/problems', 'ProblemInboxScreen') },
  {
    name: 'ProblemDetail',
    ...defineHeadScreen('reports/problems/:reportId', 'ProblemDetailScreen'),
  },
  {
    name: 'ProblemReportForm',
    path: 'help/report',
    roles: ['student'],
    component: loadScreen(
      () => import('@/features/help/screens/ProblemReportFormScreen'),
      'ProblemReportFormScreen',
    ),
  },
];

/** The head's screens, as one module that loads on demand. */
export { AuditLogScreen } from '@/features/audit/screens/AuditLogScreen';
export { TemplateBuilderScreen } from '@/features/builder/screens/TemplateBuilderScreen';
export { DepartmentOverviewScreen } from '@/features/dashboard/screens/DepartmentOverviewScreen';
export { ProblemDetailScreen } from '@/features/help/screens/ProblemDetailScreen';
export { ProblemInboxScreen } from '@/features/help/screens/ProblemInboxScreen';
export { PeopleScreen } from '@/features/people/screens/PeopleScreen';
export { PersonFormScreen } from '@/features/people/screens/PersonFormScreen';
export { PersonScreen } from '@/features/people/screens/PersonScreen';
export { StaffFormScreen } from '@/features/people/screens/StaffFormScreen';
export { StudentFormScreen } from '@/features/people/screens/StudentFormScreen';
export { RosterImportScreen } from '@/features/roster/screens/RosterImportScreen';
export { CourseFormScreen } from '@/features/setup/screens/CourseFormScreen';
export { GoalFormScreen } from '@/features/setup/screens/GoalFormScreen';
export { InternshipFormScreen } from '@/features/setup/screens/InternshipFormScreen';
export { InternshipScreen } from '@/features/setup/screens/InternshipScreen';
export { SetupScreen } from '@/features/setup/screens/SetupScreen';

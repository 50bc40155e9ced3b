export { GraduationReportScreen } from './GraduationReportScreen';
export { RequirementsScreen } from './RequirementsScreen';

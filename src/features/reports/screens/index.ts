export { ConsultantReportsScreen } from './ConsultantReportsScreen';
export { DepartmentReportsScreen } from './DepartmentReportsScreen';
export { InternshipReportScreen } from './InternshipReportScreen';

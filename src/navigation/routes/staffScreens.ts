/**
 * The screens that consultants and heads share, as one module that loads on demand. Metro would move
 * whatever separate modules have in common into the bundle that students download.
 */
export { ConsultantReportsScreen } from '@/features/reports/screens/ConsultantReportsScreen';
export { DepartmentReportsScreen } from '@/features/reports/screens/DepartmentReportsScreen';
export { InternshipReportScreen } from '@/features/reports/screens/InternshipReportScreen';
export { ReviewQueueScreen } from '@/features/review/screens/ReviewQueueScreen';
export { SubmissionListScreen } from '@/features/review/screens/SubmissionListScreen';
export { SubmissionReviewScreen } from '@/features/review/screens/SubmissionReviewScreen';
export { StudentDetailScreen } from '@/features/students/screens/StudentDetailScreen';
export { StudentListScreen } from '@/features/students/screens/StudentListScreen';

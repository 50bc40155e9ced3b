export { StarterPackScreen } from '@/features/presets/screens/StarterPackScreen';

export { GraduationReportScreen } from './GraduationReportScreen';
export { RequirementsScreen } from './RequirementsScreen';

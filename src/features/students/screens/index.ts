export { StudentDetailScreen } from './StudentDetailScreen';
export { StudentListScreen } from './StudentListScreen';

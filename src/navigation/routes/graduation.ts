import { loadScreen } from '../loadScreen';
import type { RouteDefinition } from '../types';

declare module '../types' {
  interface StackParams {
    Requirements: undefined;
    GraduationReport: undefined;
    StarterPack: { internshipId: string };
  }
}

const importScreens = (): Promise<typeof import('./managementScreens')> =>
  import('./managementScreens');

export const routes: RouteDefinition[] = [
  {
    name: 'Requirements',
    path: 'setup/requirements',
    roles: ['head'],
    component: loadScreen(importScreens, 'RequirementsScreen'),
  },
  {
    name: 'GraduationReport',
    path: 'reports/graduation',
    roles: ['head'],
    component: loadScreen(importScreens, 'GraduationReportScreen'),
  },
  {
    name: 'StarterPack',
    path: 'setup/internships/:internshipId/starter-pack',
    roles: ['head'],
    component: loadScreen(importScreens, 'StarterPackScreen'),
  },
];

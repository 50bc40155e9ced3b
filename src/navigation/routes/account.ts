import { ProfileScreen } from '@/features/profile/screens/ProfileScreen';

import type { RouteDefinition } from '../types';

declare module '../types' {
  interface StackParams {
    Profile: undefined;
  }
}

export const routes: RouteDefinition[] = [
  {
    name: 'Profile',
    path: 'profile',
    roles: ['student', 'consultant', 'head'],
    component: ProfileScreen,
  },
];

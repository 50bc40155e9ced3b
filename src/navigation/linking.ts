import type { LinkingOptions } from '@react-navigation/native';

import type { Role } from '@/api/types';

import { listRoutes, listTabs } from './routes';
import type { StackParamList } from './types';

function mapPaths(definitions: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(definitions.map(({ name, path }) => [name, path]));
}

export function createLinking(role: Role): LinkingOptions<StackParamList> {
  return {
    prefixes: ['pinard://'],
    config: {
      path: 'app',
      // Puts the tabs below a screen that was opened by its URL, so that Back has a target.
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: mapPaths(listTabs(role)) }, ...mapPaths(listRoutes(role)) },
    },
  };
}

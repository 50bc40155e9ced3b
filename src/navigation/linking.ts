import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { Role } from '@/api/types';

import { listRoutes, listTabs } from './routes';
import type { StackParamList } from './types';

function mapPaths(definitions: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(definitions.map(({ name, path }) => [name, path]));
}

export function createLinking(role: Role): LinkingOptions<StackParamList> {
  const tabs = listTabs(role);
  return {
    prefixes: ['pinard://'],
    config: {
      path: 'app',
      // Puts the tabs below a screen that was opened by its URL, so that Back has a target.
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: mapPaths(tabs) }, ...mapPaths(listRoutes(role)) },
    },
    // Selects the tab that the URL starts with, so that the sidebar and Back both lead to it.
    getStateFromPath(url, options) {
      const state = getStateFromPath(url, options);
      const [, screenRoute] = state?.routes ?? [];
      const tab = tabs.find(({ path }) => url.includes(`app/${path}/`));
      if (!screenRoute || !tab) return state;
      const tabsRoute = { name: 'Tabs', state: { routes: [{ name: tab.name }] } };
      return { ...state, routes: [tabsRoute, screenRoute] };
    },
  };
}

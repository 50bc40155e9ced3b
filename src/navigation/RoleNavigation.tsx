import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, useMemo, type ComponentType, type ReactElement } from 'react';

import type { Role } from '@/api/types';
import { BlankPage, LoadingPage } from '@/components/feedback/FullPageMessage';
import { useIsMotionReduced } from '@/components/ui/reducedMotion';
import { useSession } from '@/providers/sessionContext';
import { useIsDarkTheme, usePalette } from '@/theme';

import { BottomTabs } from './BottomTabs';
import { createLinking } from './linking';
import { listRoutes, listTabs } from './routes';
import { SidebarLayout } from './SidebarLayout';
import type { StackParamList, TabParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <Suspense fallback={<LoadingPage />}>{children}</Suspense>;
}

function RoleTabs(): ReactElement {
  const tabs = listTabs(useSession().profile.role);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <BottomTabs tabs={tabs} {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}

export function RoleNavigation({ role }: { role: Role }): ReactElement {
  const palette = usePalette();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const animation = useIsMotionReduced() ? 'none' : 'default';
  const linking = useMemo(() => createLinking(role), [role]);
  return (
    <NavigationContainer
      linking={linking}
      fallback={<BlankPage />}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.page } }}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · Pinard` : 'Pinard'),
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={renderScreenLayout}
        layout={({ state, navigation, children }) => (
          <SidebarLayout tabs={listTabs(role)} state={state} dispatch={navigation.dispatch}>
            {children}
          </SidebarLayout>
        )}
      >
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {listRoutes(role).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

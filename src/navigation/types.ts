import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { Role } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';

/** The parameters of each tab. A file in `routes/` adds its own by declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface TabParams {}

/** The parameters of each screen above the tabs, extended in the same way. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

export type TabParamList = { [Name in keyof TabParams]: TabParams[Name] };
export type StackParamList = { [Name in keyof StackParams]: StackParams[Name] };
type AllParamList = TabParamList & StackParamList;

export interface ScreenProps<Name extends keyof AllParamList> {
  route: RouteProp<AllParamList, Name>;
  navigation: NativeStackNavigationProp<StackParamList>;
}

interface Definition<Name extends keyof AllParamList> {
  name: Name;
  /** The URL below `/app`. Parameters are strings. */
  path: string;
  roles: Role[];
  component: ComponentType<ScreenProps<Name>>;
}

export type RouteDefinition = {
  [Name in keyof StackParams]: Definition<Name>;
}[keyof StackParams];

export type TabDefinition = {
  [Name in keyof TabParams]: Definition<Name> & {
    labelKey: ParseKeys;
    icon: IconName;
    activeIcon: IconName;
    sortIndex: number;
    /** Returns how many items wait in this tab. */
    useBadgeCount?: () => number | undefined;
  };
}[keyof TabParams];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}

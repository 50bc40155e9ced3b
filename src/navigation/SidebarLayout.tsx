import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/providers/sessionContext';
import { defineStyles, radii, sizes, spacing, useIsWideLayout } from '@/theme';

import { TabBadge } from './TabBadge';
import type { TabDefinition } from './types';

interface SidebarProps {
  tabs: TabDefinition[];
  state: NavigationState;
  dispatch: (action: NavigationAction) => void;
}

function Sidebar({ tabs, state, dispatch }: SidebarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { profile } = useSession();
  const [tabsRoute] = state.routes;
  const activeName = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? tabs[0]?.name;
  return (
    <BrandGradient name="sidebarGradient" style={styles.sidebar}>
      <Row style={styles.brand}>
        <Logo size={36} />
        <Text variant="heading" color="onBrand" style={styles.brandName}>
          Pinard
        </Text>
      </Row>
      <Column role="tablist" aria-orientation="vertical" gap="xs" shouldFill>
        {tabs.map((tab) => {
          const isActive = tab.name === activeName;
          const color = isActive ? 'onBrand' : 'onBrandSecondary';
          return (
            <Touchable
              key={tab.name}
              role="tab"
              aria-selected={isActive}
              style={[styles.item, isActive && styles.activeItem]}
              onPress={() => dispatch(StackActions.popTo('Tabs', { screen: tab.name }))}
            >
              <Icon name={isActive ? tab.activeIcon : tab.icon} color={color} />
              <Text variant={isActive ? 'strong' : 'body'} color={color} style={styles.label}>
                {t(tab.labelKey)}
              </Text>
              {tab.useBadgeCount && <TabBadge useCount={tab.useBadgeCount} />}
            </Touchable>
          );
        })}
      </Column>
      <Touchable
        aria-label={t('profile.title')}
        style={styles.item}
        onPress={() => dispatch(CommonActions.navigate('Profile'))}
      >
        <Avatar name={profile.full_name} isOnBrand />
        <Column gap="none" shouldFill>
          <Text variant="strong" color="onBrand" numberOfLines={2}>
            {profile.full_name}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {t(`common.roles.${profile.role}`)}
          </Text>
        </Column>
      </Touchable>
    </BrandGradient>
  );
}

/** On a wide screen, keeps the tabs beside every screen of the stack. */
export function SidebarLayout({
  children,
  ...sidebarProps
}: PropsWithChildren<SidebarProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.layout}>
      {useIsWideLayout() && <Sidebar {...sidebarProps} />}
      <Column shouldFill>{children}</Column>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  layout: { flex: 1, flexDirection: 'row' },
  sidebar: { width: sizes.sidebar, paddingHorizontal: 14, paddingVertical: spacing.xxl },
  brand: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xxl },
  brandName: { fontSize: 20 },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.icon,
  },
  activeItem: { backgroundColor: palette.onBrandFill },
  label: { flex: 1 },
}));

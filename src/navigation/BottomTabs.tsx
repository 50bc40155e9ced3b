import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { defineStyles, spacing, useIsWideLayout } from '@/theme';

import { TabBadge } from './TabBadge';
import type { TabDefinition } from './types';

export function BottomTabs({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsWideLayout()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => navigation.navigate(tab.name)}
          >
            <Icon name={isActive ? tab.activeIcon : tab.icon} size={24} color={color} />
            <Text variant="badge" color={color} align="center" maxFontSizeMultiplier={1.3}>
              {t(tab.labelKey)}
            </Text>
            {tab.useBadgeCount && (
              <View style={styles.badge}>
                <TabBadge useCount={tab.useBadgeCount} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    boxShadow: `0 -4px 16px ${palette.shadow}`,
  },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.xs },
}));

import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePalette } from '@/theme';

interface BrandGradientProps extends PropsWithChildren {
  name?: 'headerGradient' | 'sidebarGradient' | 'buttonGradient' | 'dangerGradient';
  style?: StyleProp<ViewStyle>;
}

export function BrandGradient(props: BrandGradientProps): ReactElement {
  const { name = 'headerGradient', style, children } = props;
  const colors = usePalette()[name];
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ backgroundColor: colors[0] }, style]}
    >
      {children}
    </LinearGradient>
  );
}

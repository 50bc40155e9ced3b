import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient } from '@/components/ui/BrandGradient';
import { defineStyles, radii, spacing } from '@/theme';

/** The gradient behind the status bar and the title on a phone. */
export function HeaderBackground({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BrandGradient style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
      <View style={styles.circle} />
      {children}
    </BrandGradient>
  );
}

const useStyles = defineStyles((palette) => ({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 170,
    height: 170,
    borderRadius: radii.pill,
    backgroundColor: palette.onBrandFaint,
  },
}));

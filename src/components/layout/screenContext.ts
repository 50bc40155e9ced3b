import { createContext, use, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { spacing, useIsWideLayout } from '@/theme';

/** What a `Screen` tells the scrolling body inside it. */
export const ScreenContext = createContext<{ bottomClearance: number; bodyHero: ReactNode }>({
  bottomClearance: 0,
  bodyHero: null,
});

export function useBodyPadding(): ViewStyle {
  const { bottomClearance } = use(ScreenContext);
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: useIsWideLayout() ? spacing.xs : spacing.lg,
    paddingBottom: spacing.lg + bottomClearance,
  };
}

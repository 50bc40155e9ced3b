import { use, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { BrandGradient } from '@/components/ui/BrandGradient';
import { KeyboardScrollView } from '@/platform/keyboard';
import { radii, spacing } from '@/theme';

import { ScreenContext, useBodyPadding } from './screenContext';
import { useRefreshControl } from './useRefreshControl';

interface ScrollBodyProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** The body of a screen that is a column of cards. It keeps the focused input visible. */
export function ScrollBody({ onRefresh, ref, children }: ScrollBodyProps): ReactElement {
  const { bodyHero } = use(ScreenContext);
  return (
    <KeyboardScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, useBodyPadding()]}
    >
      {bodyHero ? <BrandGradient style={styles.hero}>{bodyHero}</BrandGradient> : null}
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  hero: { padding: spacing.lg, borderRadius: radii.card },
});

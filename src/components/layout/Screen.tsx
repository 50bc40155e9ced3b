import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { SnackbarArea } from '@/components/feedback/SnackbarArea';
import { Button } from '@/components/ui/Button';
import { KeyboardFooter } from '@/platform/keyboard';
import { defineStyles, radii, sizes, spacing, useIsWideLayout } from '@/theme';

import { ScreenContext } from './screenContext';
import { PhoneHeader, WideHeader, type HeaderAction } from './ScreenHeader';

const FLOATING_BUTTON_CLEARANCE = 72;
const MIN_HEIGHT_FOR_HEADER_HERO = 700;

interface ScreenFrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  /** A summary on the brand colour: in the header, or at the top of a `ScrollBody`. */
  hero?: ReactNode;
  /** A floating button on a phone, and the last header button on a wide screen. */
  primaryAction?: HeaderAction;
  /** Icon buttons on a phone, and labelled buttons on a wide screen. */
  actions?: HeaderAction[];
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** On a wide screen, uses the whole width instead of a readable column. */
  isFullWidth?: boolean;
}

/** The frame of every signed-in screen. Its child is a `ScrollBody` or a `RecordList`. */
export function Screen(props: ScreenFrameProps): ReactElement {
  const { title, subtitle, hero, primaryAction, actions = [], footer, isFullWidth } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { height, fontScale } = useWindowDimensions();
  const isTab = navigation.getState()?.type === 'tab';
  const isHeroInHeader = !isWide && height / fontScale >= MIN_HEIGHT_FOR_HEADER_HERO;
  const floatingAction = isWide ? undefined : primaryAction;
  const bottomInset = isTab && !isWide ? 0 : insets.bottom;
  const bottomClearance =
    (footer ? 0 : bottomInset) + (floatingAction ? FLOATING_BUTTON_CLEARANCE : 0);
  const bodyHero = isHeroInHeader ? null : hero;
  const context = useMemo(() => ({ bottomClearance, bodyHero }), [bottomClearance, bodyHero]);

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const headerProps = { title, subtitle, isTab, actions };
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role={isFocused ? 'main' : undefined} style={[styles.page, sideInsets]}>
      <View style={[styles.column, isWide && (isFullWidth ? styles.full : styles.readable)]}>
        {isWide ? (
          <WideHeader
            {...headerProps}
            actions={
              primaryAction ? [...actions, { variant: 'primary', ...primaryAction }] : actions
            }
          />
        ) : (
          <PhoneHeader {...headerProps} hero={isHeroInHeader && hero} />
        )}
        <ConnectionBanner />
        <SnackbarArea bottomClearance={bottomClearance}>
          <ScreenContext value={context}>{props.children}</ScreenContext>
          {floatingAction && (
            <Button
              {...floatingAction}
              style={[styles.floatingButton, { bottom: spacing.lg + (footer ? 0 : bottomInset) }]}
            />
          )}
        </SnackbarArea>
        {footer ? (
          <KeyboardFooter>
            <View
              style={[
                styles.footer,
                isWide && styles.wideFooter,
                { paddingBottom: spacing.md + bottomInset },
              ]}
            >
              {footer}
            </View>
          </KeyboardFooter>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%' },
  readable: { maxWidth: sizes.readableColumn },
  full: { maxWidth: 1400, paddingHorizontal: spacing.md },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    boxShadow: `0 6px 16px ${palette.floatingShadow}`,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: palette.card,
    boxShadow: `0 -4px 16px ${palette.shadow}`,
  },
  wideFooter: { margin: spacing.lg, marginTop: 0, borderRadius: radii.card },
}));

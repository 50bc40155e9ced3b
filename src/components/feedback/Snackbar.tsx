import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { playHaptic } from '@/platform/haptics';
import { KeyboardFooter } from '@/platform/keyboard';
import { defineStyles, radii, sizes, spacing, useIsWideLayout } from '@/theme';

import { Banner } from './Banner';

type Outcome = 'success' | 'error';
type ShowSnackbar = (text: string, outcome?: Outcome) => void;

const DURATION_MS_BY_OUTCOME = { success: 3_000, error: 7_000 };

const SnackbarContext = createContext<ShowSnackbar>(() => undefined);
/** Receives the distance from the top of the window to the lowest point that a snackbar may cover. */
const SnackbarBoundaryContext = createContext<(boundaryY: number) => void>(() => undefined);

/** Reports an outcome by haptic and screen reader only. */
export function announceOutcome(text: string, outcome: Outcome): void {
  playHaptic(outcome);
  AccessibilityInfo.announceForAccessibility(text);
}

/** Returns a function that shows a short message, with a matching haptic. */
export function useSnackbar(): ShowSnackbar {
  return use(SnackbarContext);
}

/**
 * The part of a screen between its header and its footer or tabs. While the screen is focused,
 * snackbars lie `bottomClearance` above its lower edge. Its parent must start at the window's top.
 */
export function SnackbarArea(props: PropsWithChildren<{ bottomClearance: number }>): ReactElement {
  const { bottomClearance, children } = props;
  const styles = useStyles();
  const isFocused = useIsFocused();
  const setBoundaryY = use(SnackbarBoundaryContext);
  const [bottomY, setBottomY] = useState(0);
  useEffect(() => {
    if (isFocused && bottomY > 0) setBoundaryY(bottomY - bottomClearance);
  }, [isFocused, bottomY, bottomClearance, setBoundaryY]);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => setBottomY(layout.y + layout.height)}
    >
      {children}
    </View>
  );
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const [boundaryY, setBoundaryY] = useState<number | null>(null);
  const [message, setMessage] = useState<{ text: string; outcome: Outcome } | null>(null);
  const showSnackbar = useCallback<ShowSnackbar>((text, outcome = 'success') => {
    announceOutcome(text, outcome);
    setMessage({ text, outcome });
  }, []);

  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => setMessage(null), DURATION_MS_BY_OUTCOME[message.outcome]);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={showSnackbar}>
      <SnackbarBoundaryContext value={setBoundaryY}>{children}</SnackbarBoundaryContext>
      {message && (
        <View
          style={[styles.overlay, isWide && styles.wideOverlay, { height: boundaryY ?? '100%' }]}
        >
          <KeyboardFooter>
            <View style={styles.snackbar}>
              <Banner
                tone={message.outcome === 'success' ? 'success' : 'danger'}
                icon={message.outcome === 'success' ? 'checkmark-circle' : 'alert-circle'}
                title={message.text}
              />
            </View>
          </KeyboardFooter>
        </View>
      )}
    </SnackbarContext>
  );
}

const useStyles = defineStyles((palette) => ({
  area: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
  // Beside the sidebar, and so clear of the decision buttons of a review pane.
  wideOverlay: { left: sizes.sidebar + spacing.md + spacing.lg, maxWidth: '30%' },
  snackbar: { borderRadius: radii.input, boxShadow: `0 6px 24px ${palette.floatingShadow}` },
}));

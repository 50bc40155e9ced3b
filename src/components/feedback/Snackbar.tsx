import { createContext, use, useCallback, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '@/platform/haptics';
import { defineStyles, radii, spacing } from '@/theme';

import { Banner } from './Banner';

type Outcome = 'success' | 'error';
type ShowSnackbar = (text: string, outcome?: Outcome) => void;

const DURATION_MS_BY_OUTCOME = { success: 3_000, error: 7_000 };

const SnackbarContext = createContext<ShowSnackbar>(() => undefined);

/** Reports an outcome by haptic and screen reader only. */
export function announceOutcome(text: string, outcome: Outcome): void {
  playHaptic(outcome);
  AccessibilityInfo.announceForAccessibility(text);
}

/** Returns a function that shows a short message, with a matching haptic. */
export function useSnackbar(): ShowSnackbar {
  return use(SnackbarContext);
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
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
      {children}
      {message && (
        <View style={[styles.overlay, { top: insets.top + spacing.md }]}>
          <View style={styles.snackbar}>
            <Banner
              tone={message.outcome === 'success' ? 'success' : 'danger'}
              icon={message.outcome === 'success' ? 'checkmark-circle' : 'alert-circle'}
              title={message.text}
            />
          </View>
        </View>
      )}
    </SnackbarContext>
  );
}

const useStyles = defineStyles((palette) => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  snackbar: {
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.input,
    boxShadow: `0 6px 24px ${palette.floatingShadow}`,
  },
}));

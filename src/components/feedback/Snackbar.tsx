import { createContext, use, useCallback, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '@/platform/haptics';
import { KeyboardFooter } from '@/platform/keyboard';
import { defineStyles, radii, sizes, spacing, useIsWideLayout } from '@/theme';

import { Banner } from './Banner';
import { SnackbarBoundaryContext } from './SnackbarArea';

type Outcome = 'success' | 'error';
type ShowSnackbar = (text: string, outcome?: Outcome) => void;
type Message = { text: string; outcome: Outcome };

const DURATION_MS_BY_OUTCOME = { success: 3_000, error: 7_000 };

const SnackbarContext = createContext<ShowSnackbar>(() => undefined);
const SnackbarMessageContext = createContext<Message | null>(null);

/** Reports an outcome by haptic and screen reader only. */
export function announceOutcome(text: string, outcome: Outcome): void {
  playHaptic(outcome);
  AccessibilityInfo.announceForAccessibility(text);
}

/** Returns a function that shows a short message, with a matching haptic. */
export function useSnackbar(): ShowSnackbar {
  return use(SnackbarContext);
}

function Snackbar({ text, outcome }: Message): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.snackbar}>
      <Banner
        tone={outcome === 'success' ? 'success' : 'danger'}
        icon={outcome === 'success' ? 'checkmark-circle' : 'alert-circle'}
        title={text}
      />
    </View>
  );
}

/** Shows an error that arrives while a `Modal` covers the provider's snackbar. */
export function ModalErrorSnackbar(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = use(SnackbarMessageContext);
  const [messageAtMount] = useState(message);
  if (message === messageAtMount || message?.outcome !== 'error') return null;
  return (
    <View style={[styles.modalOverlay, { top: insets.top + spacing.lg }]}>
      <Snackbar {...message} />
    </View>
  );
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const [boundaryY, setBoundaryY] = useState<number | null>(null);
  const [message, setMessage] = useState<Message | null>(null);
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
      <SnackbarMessageContext value={message}>
        <SnackbarBoundaryContext value={setBoundaryY}>{children}</SnackbarBoundaryContext>
      </SnackbarMessageContext>
      {message && (
        <View
          style={[styles.overlay, isWide && styles.wideOverlay, { height: boundaryY ?? '100%' }]}
        >
          <KeyboardFooter>
            <Snackbar {...message} />
          </KeyboardFooter>
        </View>
      )}
    </SnackbarContext>
  );
}

const useStyles = defineStyles((palette) => ({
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
  modalOverlay: { position: 'absolute', width: '90%', maxWidth: 480, pointerEvents: 'none' },
  snackbar: { borderRadius: radii.input, boxShadow: `0 6px 24px ${palette.floatingShadow}` },
}));

import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalErrorSnackbar } from '@/components/feedback/Snackbar';
import { defineStyles, radii, spacing } from '@/theme';

interface DialogProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
  position?: 'center' | 'bottom';
}

/** A modal panel that is open while it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  const { label, onClose, position = 'center', children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBottom = position === 'bottom';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, styles[position]]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.panel, isBottom && styles.bottomPanel]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {isBottom && <View style={{ height: insets.bottom }} />}
        </View>
        <ModalErrorSnackbar />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = defineStyles((palette) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: palette.backdrop },
  center: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  bottom: { justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '88%',
    borderRadius: radii.header,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  bottomPanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  content: { padding: spacing.xl, gap: spacing.md },
}));

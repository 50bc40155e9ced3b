import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, radii, spacing } from '@/theme';

export { BottomSheetTextInput as PanelTextInput } from '@gorhom/bottom-sheet';

export type BottomPanelProps = PropsWithChildren<{ label: string; onClose: () => void }>;

function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** A modal sheet that is open while it is mounted. */
export function BottomPanel({ label, onClose, children }: BottomPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <View style={StyleSheet.absoluteFill} aria-modal onAccessibilityEscape={onClose}>
        <BottomSheet
          accessible={false}
          accessibilityLabel={label}
          enablePanDownToClose
          keyboardBehavior="interactive"
          keyboardBlurBehavior="restore"
          topInset={insets.top}
          backdropComponent={renderBackdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const useStyles = defineStyles((palette) => ({
  background: { backgroundColor: palette.card, borderRadius: radii.header },
  handle: { backgroundColor: palette.border, width: 40 },
  content: { paddingHorizontal: spacing.xl, gap: spacing.md },
}));

import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Receives the distance from the top of the window to the lowest point that a snackbar may cover. */
export const SnackbarBoundaryContext = createContext<(boundaryY: number) => void>(() => undefined);

/**
 * The part of a screen between its header and its footer or tabs. While the screen is focused,
 * snackbars lie `bottomClearance` above its lower edge. Its parent must start at the window's top.
 */
export function SnackbarArea(props: PropsWithChildren<{ bottomClearance: number }>): ReactElement {
  const { bottomClearance, children } = props;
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

const styles = StyleSheet.create({ area: { flex: 1 } });

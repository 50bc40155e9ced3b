import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const INITIAL_WIDTH = 280;

interface ChartFrameProps {
  /** What a screen reader says in place of the drawing. */
  label: string;
  height: number;
  children: (size: { width: number; height: number }) => ReactElement;
}

/** Gives a chart the width of its parent, which victory-native needs as a number. */
export function ChartFrame({ label, height, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { height }]}
      // A screen below the current one has a width of 0 on the web.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <View aria-hidden style={styles.drawing}>
        {children({ width, height })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // Out of the layout, so that the frame can shrink. Touches scroll the screen.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});

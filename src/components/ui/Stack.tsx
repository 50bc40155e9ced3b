import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof spacing | 'none';
  /** Takes the remaining space of the parent. */
  shouldFill?: boolean;
}

interface RowProps extends StackProps {
  shouldWrap?: boolean;
  justify?: 'space-between' | 'flex-end' | 'center';
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
}

export function Column({ gap = 'md', shouldFill, style, ...props }: StackProps): ReactElement {
  const layout = { gap: gap === 'none' ? 0 : spacing[gap] };
  return <View {...props} style={[layout, shouldFill && styles.fill, style]} />;
}

export function Row(props: RowProps): ReactElement {
  const { shouldWrap, justify, align = 'center', style, ...stackProps } = props;
  const layout = { justifyContent: justify, alignItems: align };
  return <Column {...stackProps} style={[styles.row, layout, shouldWrap && styles.wrap, style]} />;
}

/** Buttons side by side, which wrap when the text is large. */
export function ButtonRow(props: ViewProps): ReactElement {
  return <Row shouldWrap justify="flex-end" {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

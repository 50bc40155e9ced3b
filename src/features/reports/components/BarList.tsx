import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CountOfTarget } from '@/features/goals/components/CountProgressRow';
import { spacing } from '@/theme';

/** How many bars a department chart shows above its complete table. */
export const MAX_BAR_COUNT = 5;

interface Bar extends ComponentProps<typeof ProgressBar> {
  id: string;
  label: string;
  /** Defaults to `count` out of `targetCount`. */
  valueText?: string;
  footnote?: string;
}

interface BarListProps {
  /** Says what the length of a bar measures. */
  caption: string;
  bars: Bar[];
  columnCount?: number;
}

/** Horizontal bars, each with its value as text. */
export function BarList({ caption, bars, columnCount = 1 }: BarListProps): ReactElement {
  const width = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <>
      <View style={styles.grid}>
        {bars.map(({ id, label, valueText, footnote, ...barProps }) => (
          <Column key={id} gap="xs" style={[styles.bar, { width }]}>
            <Row justify="space-between" align="flex-end">
              <Text>{label}</Text>
              {valueText ? (
                <Text variant="strong" style={styles.value}>
                  {valueText}
                </Text>
              ) : (
                <CountOfTarget {...barProps} />
              )}
            </Row>
            <ProgressBar {...barProps} />
            {footnote && (
              <Text variant="caption" color="textSecondary">
                {footnote}
              </Text>
            )}
          </Column>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.md,
  },
  bar: { paddingHorizontal: spacing.md, justifyContent: 'flex-end' },
  value: { flexShrink: 0 },
});

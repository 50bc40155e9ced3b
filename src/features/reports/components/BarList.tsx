import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** How many bars a department chart shows above its complete table. */
export const MAX_BAR_COUNT = 5;

interface Bar extends ComponentProps<typeof ProgressBar> {
  id: string;
  label: string;
  valueText: string;
  footnote?: string;
}

/** Horizontal bars, each with its value as text. `caption` says what a bar's length measures. */
export function BarList({ caption, bars }: { caption: string; bars: Bar[] }): ReactElement {
  return (
    <>
      {bars.map(({ id, label, valueText, footnote, ...barProps }) => (
        <Column key={id} gap="xs">
          <Row justify="space-between" align="flex-start">
            <Text>{label}</Text>
            <Text variant="strong" style={styles.value}>
              {valueText}
            </Text>
          </Row>
          <ProgressBar {...barProps} />
          {footnote && (
            <Text variant="caption" color="textSecondary">
              {footnote}
            </Text>
          )}
        </Column>
      ))}
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 0 } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii } from '@/theme';

interface LegendEntry {
  label: string;
  color: string;
}

export function ChartLegend({ entries }: { entries: LegendEntry[] }): ReactElement {
  return (
    <Row shouldWrap>
      {entries.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: radii.pill } });

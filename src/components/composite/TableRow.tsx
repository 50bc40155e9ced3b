import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableRow } from '@/components/ui/PressableRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

export interface TableColumn<Item> {
  title: string;
  /** The share of the width; 1 by default. */
  weight?: number;
  /** A string is set as body text, and a number with the separators of the user's language. */
  renderCell: (item: Item) => ReactNode;
}

export function TableHeader<Item>({ columns }: { columns: TableColumn<Item>[] }): ReactElement {
  return (
    <View style={[styles.row, styles.header]}>
      {columns.map(({ title, weight = 1 }, index) => (
        <Text key={index} variant="badge" color="textSecondary" style={{ flex: weight }}>
          {title}
        </Text>
      ))}
    </View>
  );
}

interface TableRowProps<Item> {
  columns: TableColumn<Item>[];
  item: Item;
  onPress?: (item: Item) => void;
}

export function TableRow<Item>({ columns, item, onPress }: TableRowProps<Item>): ReactElement {
  const formatter = useFormatter();
  const cells = columns.map(({ weight = 1, renderCell }, index) => {
    const cell = renderCell(item);
    const content = typeof cell === 'number' ? formatter.formatNumber(cell) : cell;
    return (
      <View key={index} style={[styles.cell, { flex: weight }]}>
        {typeof content === 'string' ? <Text>{content}</Text> : content}
      </View>
    );
  });
  if (!onPress) return <View style={styles.row}>{cells}</View>;
  return (
    <PressableRow onPress={() => onPress(item)} style={styles.row}>
      {cells}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  header: { minHeight: 44 },
  cell: { minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

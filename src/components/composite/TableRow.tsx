import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { defineStyles, spacing } from '@/theme';

export interface TableColumn<Item> {
  title: string;
  /** The share of the width; 1 by default. */
  weight?: number;
  /** A string or number is set as body text. */
  renderCell: (item: Item) => ReactNode;
}

export function TableHeader<Item>({ columns }: { columns: TableColumn<Item>[] }): ReactElement {
  const styles = useStyles();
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
  const styles = useStyles();
  const cells = columns.map(({ weight = 1, renderCell }, index) => {
    const cell = renderCell(item);
    const isPlain = typeof cell === 'string' || typeof cell === 'number';
    return (
      <View key={index} style={[styles.cell, { flex: weight }]}>
        {isPlain ? <Text>{cell}</Text> : cell}
      </View>
    );
  });
  if (!onPress) return <View style={styles.row}>{cells}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(item)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {cells}
    </Pressable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
  header: { minHeight: 44 },
  cell: { minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressed: { backgroundColor: palette.pressed },
}));

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { useBodyPadding } from '@/components/layout/screenContext';
import { useRefreshControl } from '@/components/layout/useRefreshControl';
import { Divider } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { defineStyles, radii, spacing, useIsWideLayout } from '@/theme';

import { TableHeader, TableRow, type TableColumn } from './TableRow';

interface RecordSection<Item> {
  title?: string;
  items: Item[];
}

interface RecordListProps<Item> {
  sections: RecordSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Replaces `renderRow` on a wide screen. */
  table?: { columns: TableColumn<Item>[]; onPressRow?: (item: Item) => void };
  /** Whenever this key changes, its row is scrolled into view. */
  highlightedKey?: string | null;
  header?: ReactNode;
  footer?: ReactElement | null;
  /** Shown when no section has an item. */
  placeholder?: ReactElement | null;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

type Entry<Item> =
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function flattenSections<Item>(
  sections: RecordSection<Item>[],
  getKey: (item: Item) => string,
): Entry<Item>[] {
  return sections.flatMap(({ title, items }) => {
    const rows = items.map<Entry<Item>>((item, index) => ({
      type: 'row',
      key: getKey(item),
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && rows.length > 0 ? [{ type: 'title', key: title, title }, ...rows] : rows;
  });
}

/** Scrolls by the shortest distance. The first row brings the header into view with it. */
function scrollRowIntoView<Item>(list: FlashListRef<Item>, index: number): void {
  const layout = list.getLayout(index);
  if (!layout) return;
  const top = list.getFirstItemOffset() + layout.y - list.getAbsoluteLastScrollOffset();
  if (index === 0) list.scrollToTop();
  else if (top < 0) void list.scrollToIndex({ index, viewPosition: 0 });
  else if (top + layout.height > list.getWindowSize().height) {
    void list.scrollToIndex({ index, viewPosition: 1 });
  }
}

/** The body of a screen that is a long list. Each section is a card; only visible rows mount. */
export function RecordList<Item>(props: RecordListProps<Item>): ReactElement {
  const { sections, getKey, renderRow, header, footer, placeholder, onEndReached } = props;
  const styles = useStyles();
  const table = useIsWideLayout() ? props.table : undefined;
  const entries = useMemo(() => flattenSections(sections, getKey), [sections, getKey]);
  const listRef = useRef<FlashListRef<Entry<Item>>>(null);

  const scrollToKey = useEffectEvent((key: string) => {
    const index = entries.findIndex((entry) => entry.key === key);
    if (listRef.current && index >= 0) scrollRowIntoView(listRef.current, index);
  });
  useEffect(() => {
    if (props.highlightedKey) scrollToKey(props.highlightedKey);
  }, [props.highlightedKey]);

  function renderEntry({ item: entry }: { item: Entry<Item> }): ReactElement {
    if (entry.type === 'title') {
      return (
        <Text variant="label" color="textSecondary" role="heading" style={styles.title}>
          {entry.title}
        </Text>
      );
    }
    return (
      <View style={[styles.row, entry.isFirst && styles.first, entry.isLast && styles.last]}>
        {table && entry.isFirst && <TableHeader columns={table.columns} />}
        {(table || !entry.isFirst) && <Divider />}
        {table ? (
          <TableRow columns={table.columns} item={entry.item} onPress={table.onPressRow} />
        ) : (
          renderRow(entry.item)
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListFooterComponent={footer}
      ListEmptyComponent={placeholder}
      contentContainerStyle={useBodyPadding()}
      refreshControl={useRefreshControl(props.onRefresh)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  header: { paddingBottom: spacing.md },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { backgroundColor: palette.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.md,
  },
}));

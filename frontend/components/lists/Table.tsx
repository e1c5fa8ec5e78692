import { createCollator } from '@shift/domain/i18n/search';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { List, type ListProps } from './List';

export interface Column<Item> {
  key: string;
  title: string;
  /** Text, or any element. */
  render: (item: Item) => ReactNode;
  /** Makes the column sortable. Null comes last in both directions. */
  sortBy?: (item: Item) => string | number | null;
  /** Its share of the width, 1 unless a fixed `width` is given. */
  flex?: number;
  width?: number;
  align?: 'right';
  strong?: boolean;
}

interface Sort {
  key: string;
  descending: boolean;
}

interface Props<Item> extends Pick<ListProps<Item>, 'keyOf' | 'header' | 'footer' | 'empty' | 'resetKey'> {
  items: readonly Item[];
  columns: readonly Column<Item>[];
}

const TITLES = Symbol('the line of column titles');

function cellStyle({ flex = 1, width, align }: Pick<Column<never>, 'flex' | 'width' | 'align'>): ViewStyle[] {
  return [styles.cell, width ? { width } : { flex }, { justifyContent: align ? 'flex-end' : 'flex-start' }];
}

function useSorted<Item>(
  items: readonly Item[],
  sortBy: Column<Item>['sortBy'],
  descending = false,
): readonly Item[] {
  const { language } = useFormat();
  return useMemo(() => {
    if (!sortBy) return items;
    const compareText = createCollator(language);
    return [...items].sort((one, other) => {
      const [a, b] = [sortBy(one), sortBy(other)];
      if (a === null || b === null) return Number(a === null) - Number(b === null);
      const order =
        typeof a === 'number' && typeof b === 'number' ? a - b : compareText(String(a), String(b));
      return descending ? -order : order;
    });
  }, [items, sortBy, descending, language]);
}

/** A virtualised table for wide screens. Like `List`, it fills a `Screen` with `scroll={false}`. */
export function Table<Item>({ items, columns, keyOf, ...list }: Props<Item>) {
  const t = useT();
  const [sort, setSort] = useState<Sort>();
  const sorted = useSorted(items, columns.find(({ key }) => key === sort?.key)?.sortBy, sort?.descending);
  const lines = useMemo(
    (): (Item | typeof TITLES)[] => (sorted.length > 0 ? [TITLES, ...sorted] : []),
    [sorted],
  );

  function renderTitle(column: Column<Item>): ReactElement {
    const { key, title } = column;
    const isSorted = sort?.key === key;
    const text = (
      <Text variant="label" color="muted" align={column.align} style={styles.text}>
        {title}
      </Text>
    );
    if (!column.sortBy)
      return (
        <View key={key} style={cellStyle(column)}>
          {text}
        </View>
      );
    return (
      <Touchable
        key={key}
        aria-label={t('common.sortBy', { column: title })}
        onPress={() => setSort({ key, descending: isSorted && !sort.descending })}
        style={cellStyle(column)}
      >
        {text}
        {isSorted && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={16} color="primary" />}
      </Touchable>
    );
  }

  function renderCell(column: Column<Item>, item: Item): ReactElement {
    const content = column.render(item);
    const isText = typeof content === 'string' || typeof content === 'number';
    return (
      <View key={column.key} style={cellStyle(column)}>
        {isText ? (
          <Text variant={column.strong ? 'strong' : 'body'} align={column.align} style={styles.text}>
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  }

  return (
    <List
      {...list}
      items={lines}
      keyOf={(line) => (line === TITLES ? 'titles' : keyOf(line))}
      renderItem={(line) => (
        <View style={[styles.line, line !== TITLES && styles.itemLine]}>
          {columns.map((column) => (line === TITLES ? renderTitle(column) : renderCell(column, line)))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.s },
  itemLine: { minHeight: 56, paddingVertical: SPACE.xs },
  cell: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.s },
  text: { flexShrink: 1 },
});

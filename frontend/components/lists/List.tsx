import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader, type SectionHeading } from '@/components/ui/Section';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { VirtualCells } from './VirtualCells';

export interface ListSection<Item> extends Partial<SectionHeading> {
  key: string;
  items: readonly Item[];
}

type Cell<Item> =
  | { type: 'heading'; key: string; heading: SectionHeading }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

export interface ListProps<Item> {
  /** Either `items` or `sections`. Empty sections are left out. */
  items?: readonly Item[];
  sections?: readonly ListSection<Item>[];
  keyOf: (item: Item) => string;
  /** Cells are recycled: state inside a row outlives its item. */
  renderItem: (item: Item) => ReactElement;
  /** Each item brings its own `Card`, instead of being a row in a shared one. */
  cards?: boolean;
  /** For items that are much taller than a plain `Row`, so that no more are drawn than fit. */
  usualHeight?: number;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  /** The search or filter. When it changes, the list starts from the top again. */
  resetKey?: string;
  /** For a list that others change while it is tapped. An item that moves must change its section. */
  keepsPlace?: boolean;
}

function cellsOf<Item>(sections: readonly ListSection<Item>[], keyOf: (item: Item) => string): Cell<Item>[] {
  return sections.flatMap(({ key, items, title, note, action }) => {
    const cells = items.map((item, index): Cell<Item> => ({
      type: 'item',
      key: `${key}:${keyOf(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && cells.length > 0
      ? [{ type: 'heading' as const, key, heading: { title, note, action } }, ...cells]
      : cells;
  });
}

const USUAL_ROW_HEIGHT = 61;

/** A virtualised list that fills a `Screen` with `scroll={false}`. */
export function List<Item>({
  items,
  sections,
  keyOf,
  renderItem,
  cards,
  usualHeight = USUAL_ROW_HEIGHT,
  header,
  footer,
  empty,
  resetKey,
  keepsPlace,
}: ListProps<Item>) {
  const { colors } = useTheme();
  const cells = useMemo(
    () => cellsOf(sections ?? [{ key: 'all', items: items ?? [] }], keyOf),
    [sections, items, keyOf],
  );
  const ground = { backgroundColor: colors.surface, borderColor: colors.divider };

  function renderCell(cell: Cell<Item>): ReactElement {
    if (cell.type === 'heading')
      return (
        <View style={styles.heading}>
          <SectionHeader {...cell.heading} />
        </View>
      );
    const look = cards
      ? styles.gap
      : [styles.row, ground, cell.isFirst && styles.first, cell.isLast && [styles.last, styles.gap]];
    return <View style={look}>{renderItem(cell.item)}</View>;
  }

  return (
    <VirtualCells
      cells={cells}
      renderCell={renderCell}
      usualHeight={usualHeight}
      header={header ? <View style={[styles.block, styles.header]}>{header}</View> : undefined}
      footer={footer ? <View style={styles.block}>{footer}</View> : undefined}
      empty={empty}
      resetKey={resetKey}
      keepsPlace={keepsPlace}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of a floating button and the home bar.
  content: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s, paddingBottom: 112 },
  block: { gap: SPACE.m },
  header: { paddingTop: SPACE.s, paddingBottom: SPACE.m },
  heading: { paddingTop: SPACE.xs },
  row: { borderBottomWidth: 1 },
  // Only these clip, since every clip adds to the cost of each frame.
  first: { borderTopLeftRadius: RADIUS.m, borderTopRightRadius: RADIUS.m, overflow: 'hidden' },
  last: { borderBottomLeftRadius: RADIUS.m, borderBottomRightRadius: RADIUS.m, overflow: 'hidden' },
  gap: { marginBottom: SPACE.m },
});

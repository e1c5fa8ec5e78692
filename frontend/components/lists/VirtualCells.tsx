import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useOnChange } from '@/hooks/use-on-change';
import { PEEK, type VirtualCell, type VirtualCellsProps } from './virtual-cells';

const STAY_AT_OFFSET = { disabled: true };
const STAY_AT_CELL = { autoscrollToTopThreshold: 0 };

/** Scrolls through any number of cells, and draws those near the screen. */
export function VirtualCells<Cell extends VirtualCell>(props: VirtualCellsProps<Cell>) {
  const { cells, renderCell, startIndex = 0, resetKey } = props;
  const list = useRef<FlashListRef<Cell>>(null);

  function goToStart(): void {
    if (startIndex > 0) void list.current?.scrollToIndex({ index: startIndex, viewOffset: -PEEK });
    else list.current?.scrollToTop();
  }
  useOnChange(resetKey, goToStart);

  return (
    <FlashList
      ref={list}
      data={cells}
      renderItem={({ item }) => renderCell(item)}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.empty}
      onLoad={goToStart}
      maintainVisibleContentPosition={props.keepsPlace ? STAY_AT_CELL : STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={props.contentStyle}
    />
  );
}

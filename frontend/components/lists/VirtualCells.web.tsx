import { useVirtualizer } from '@tanstack/react-virtual';
import { startTransition, useCallback, useReducer, useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { useOnChange } from '@/hooks/use-on-change';
import { useTimeout } from '@/hooks/use-timeout';
import { MeasuredCell } from './MeasuredCell';
import { MeasuredHeader } from './MeasuredHeader';
import { assignSlots, type Slots } from './slots';
import { PEEK, type VirtualCell, type VirtualCellsProps } from './virtual-cells';

const SPARE_CELLS = { atFirst: 1, later: 8, afterMs: 250 };
/** What bars and filters leave to a list. It serves until the list is measured. */
const SHARE_OF_WINDOW = 0.75;

/** Only scrolling needs cells beyond the screen. So they wait until a page has opened, or the typing pauses. */
function useSpareCells(resetKey: unknown): number {
  const [settled, setSettled] = useState<{ resetKey: unknown }>();
  useTimeout(() => startTransition(() => setSettled({ resetKey })), SPARE_CELLS.afterMs, resetKey);
  return settled && settled.resetKey === resetKey ? SPARE_CELLS.later : SPARE_CELLS.atFirst;
}

interface DrawnCellsProps<Cell extends VirtualCell> extends VirtualCellsProps<Cell> {
  scroller: HTMLElement | null;
  headerHeight: number;
}

function DrawnCells<Cell extends VirtualCell>(props: DrawnCellsProps<Cell>) {
  const { cells, renderCell, usualHeight, startIndex = 0, resetKey, scroller, headerHeight } = props;
  const keyAt = useCallback((index: number) => cells[index]?.key ?? index, [cells]);
  const [isScrolled, setScrolled] = useState(false);
  const virtualizer = useVirtualizer({
    count: cells.length,
    getScrollElement: () => scroller,
    estimateSize: () => usualHeight,
    initialRect: { width: innerWidth, height: innerHeight * SHARE_OF_WINDOW },
    initialOffset: Math.max(0, startIndex * usualHeight - PEEK),
    scrollMargin: headerHeight,
    scrollPaddingStart: PEEK,
    overscan: useSpareCells(resetKey),
    useFlushSync: false,
    ...(props.keepsPlace && {
      getItemKey: keyAt,
      onChange: ({ scrollOffset }) => setScrolled(Boolean(scrollOffset)),
      // Only a list that is anchored to its end follows the key of the cell at the top. It must not stick to that end.
      anchorTo: isScrolled ? 'end' : 'start',
      scrollEndThreshold: -Infinity,
    }),
  });

  function goToStart(): void {
    if (startIndex > 0) virtualizer.scrollToIndex(startIndex, { align: 'start' });
    else if (virtualizer.scrollOffset) virtualizer.scrollToOffset(0);
  }
  useOnChange(scroller, goToStart);
  useOnChange(resetKey, goToStart);

  const places = virtualizer.getVirtualItems();
  const firstIndex = places[0]?.index ?? 0;
  const drawn = cells.slice(firstIndex, firstIndex + places.length);
  const [heldSlots, setSlots] = useState<Slots>(new Map());
  const slots = assignSlots(drawn, heldSlots);
  if (slots !== heldSlots) setSlots(slots);

  const paddingTop = (places[0]?.start ?? headerHeight) - headerHeight;
  return (
    <div style={{ boxSizing: 'border-box', minHeight: virtualizer.getTotalSize(), paddingTop }}>
      {drawn.map((cell, place) => (
        <MeasuredCell
          key={slots.get(cell.key)}
          cell={cell}
          index={firstIndex + place}
          render={renderCell}
          measure={virtualizer.measureElement}
          scroller={scroller}
        />
      ))}
    </div>
  );
}

/**
 * The cells follow each other as plain blocks, so the browser lays them out once, and the Tab key and screen
 * readers meet them in order. FlashList places each by itself, after several rounds of measuring.
 */
export function VirtualCells<Cell extends VirtualCell>(props: VirtualCellsProps<Cell>) {
  const { cells, header, footer, empty, contentStyle } = props;
  // A page that is frozen lets go of its elements, and gets the same ones back.
  const [scroller, setScroller] = useReducer(
    (known: HTMLElement | null, element: HTMLElement | null) => element ?? known,
    null,
  );
  const [headerHeight, setHeaderHeight] = useState(0);
  return (
    <div ref={setScroller} tabIndex={0} style={SCROLLER}>
      <View style={contentStyle}>
        <MeasuredHeader scroller={scroller} onHeight={setHeaderHeight}>
          {header}
        </MeasuredHeader>
        <DrawnCells {...props} scroller={scroller} headerHeight={headerHeight} />
        {cells.length === 0 && empty}
        {footer}
      </View>
    </div>
  );
}

// The virtualiser keeps the position when cells above turn out taller. The browser would do it a second time.
const SCROLLER: CSSProperties = {
  flex: 1,
  overflow: 'hidden auto',
  overflowAnchor: 'none',
  contain: 'strict',
  outlineOffset: -2,
};

import { memo, useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { VirtualCell } from './virtual-cells';

interface Props<Cell> {
  cell: Cell;
  index: number;
  render: (cell: Cell) => ReactElement;
  measure: (element: Element | null) => void;
  scroller: HTMLElement | null;
}

function Cell<Shown extends VirtualCell>({ cell, index, render, measure, scroller }: Props<Shown>) {
  const element = useRef<HTMLDivElement>(null);
  useEffect(() => measure(element.current), [measure, index, cell.key]);
  // Otherwise the next key would press the same button for another record, or no longer scroll the list.
  useLayoutEffect(() => {
    const own = element.current;
    return () => {
      if (own?.contains(document.activeElement)) scroller?.focus({ preventScroll: true });
    };
  }, [cell.key, scroller]);
  return (
    <div ref={element} data-index={index}>
      {render(cell)}
    </div>
  );
}

/** The element that the web's list reuses from cell to cell. */
export const MeasuredCell = memo(Cell) as typeof Cell;

import { memo, useEffect, useRef, type ReactElement } from 'react';
import type { VirtualCell } from './virtual-cells';

interface Props<Cell> {
  cell: Cell;
  index: number;
  render: (cell: Cell) => ReactElement;
  measure: (element: Element | null) => void;
}

function Cell<Shown extends VirtualCell>({ cell, index, render, measure }: Props<Shown>) {
  const element = useRef<HTMLDivElement>(null);
  useEffect(() => measure(element.current), [measure, index, cell.key]);
  // Otherwise the next key would press the same button for another record.
  useEffect(() => {
    const focused = document.activeElement;
    if (focused instanceof HTMLElement && element.current?.contains(focused)) focused.blur();
  }, [cell.key]);
  return (
    <div ref={element} data-index={index}>
      {render(cell)}
    </div>
  );
}

/** The element that the web's list reuses from cell to cell. */
export const MeasuredCell = memo(Cell) as typeof Cell;

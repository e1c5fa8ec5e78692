import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const indexOf = (cell: Element): number => Number(cell.getAttribute('data-index'));
const precedes = (one: Element, other: Element): boolean =>
  Boolean(one.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING);

/** Works outwards from a cell that stays put, because a moved one would lose the focus. */
function putInOrder(list: Element): void {
  const cells = [...list.children].sort((one, other) => indexOf(one) - indexOf(other));
  const fixed = cells.find((cell) => cell.contains(document.activeElement)) ?? cells[cells.length >> 1];
  if (!fixed) return;
  let [first, last] = [fixed, fixed];
  for (const cell of cells.slice(0, cells.indexOf(fixed)).reverse()) {
    if (!precedes(cell, first)) first.before(cell);
    first = cell;
  }
  for (const cell of cells.slice(cells.indexOf(fixed) + 1)) {
    if (!precedes(last, cell)) last.after(cell);
    last = cell;
  }
}

/** A recycled cell keeps its old place in the document, which the Tab key and screen readers go by. */
export function ListCell({ index, ref, ...view }: ViewProps & { index: number; ref: Ref<View> }) {
  const cell = useRef<View & HTMLElement>(null);
  useImperativeHandle(ref, () => cell.current as View, []);
  useEffect(() => {
    if (cell.current?.parentElement) putInOrder(cell.current.parentElement);
  }, [index]);
  return <View ref={cell} {...{ dataSet: { index } }} {...view} />;
}

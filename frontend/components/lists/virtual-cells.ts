import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

export interface VirtualCell {
  key: string;
  /** A cell that leaves the screen is reused for another of its type, so state inside it outlives its content. */
  type: string;
}

export interface VirtualCellsProps<Cell extends VirtualCell> {
  cells: readonly Cell[];
  renderCell: (cell: Cell) => ReactElement;
  /** A guess, which decides how many cells are drawn before any is measured. */
  usualHeight: number;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  contentStyle: ViewStyle;
  /** The cell that stands at the top at first, and again whenever `resetKey` changes. */
  startIndex?: number;
  resetKey?: unknown;
  /** Once it is scrolled, what is in sight stays there when cells above it come or go. Not for a list that is sorted anew. */
  keepsPlace?: boolean;
}

/** The edge of the cell before the start stays in sight, to show that the list goes on above. */
export const PEEK = 24;

import type { StockValueLine } from '../api/stock-files';
import { groupBy } from '../group-by';

/** The period of the usage report until another is chosen. */
export const USAGE_DAYS = 30;

/** The usage report's columns, in files and in print. */
export const USAGE_FIGURES = ['received', 'used', 'wasted', 'usedValue', 'wastedValue'] as const;

/** Every total is the sum of its rows. Unpriced ones add nothing, and are named beside it. */
export function totalCents<Line>(lines: readonly Line[], centsOf: (line: Line) => number | null): number {
  return lines.reduce((total, line) => total + (centsOf(line) ?? 0), 0);
}

export interface AreaValue {
  /** Empty for the items that stand in no area. */
  name: string;
  lines: StockValueLine[];
  valueCents: number;
}

/** The books know only an item's total, so items that stand in two areas form a group of their own: "Cellar + Bar". */
export function valueByArea(lines: readonly StockValueLine[]): AreaValue[] {
  return [...groupBy(lines, ({ areas }) => areas.join(' + '))]
    .map(([name, own]) => ({ name, lines: own, valueCents: totalCents(own, (line) => line.valueCents) }))
    .sort((a, b) => Number(a.name === '') - Number(b.name === '') || b.valueCents - a.valueCents);
}

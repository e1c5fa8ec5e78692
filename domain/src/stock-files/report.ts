import type { StockValueLine } from '../api/stock-files';
import { groupBy } from '../group-by';
import { sumBy } from '../sum-by';

/** The period of the usage report until another is chosen. */
export const USAGE_DAYS = 30;

/** The usage report's columns, in files and in print. */
export const USAGE_FIGURES = ['received', 'used', 'wasted', 'usedValue', 'wastedValue'] as const;

export interface AreaValue {
  /** Empty for the items that stand in no area. */
  name: string;
  lines: StockValueLine[];
  valueCents: number;
}

/** The books know only an item's total, so items that stand in two areas form a group of their own: "Cellar + Bar". */
export function valueByArea(lines: readonly StockValueLine[]): AreaValue[] {
  return [...groupBy(lines, ({ areas }) => areas.join(' + '))]
    .map(([name, own]) => ({ name, lines: own, valueCents: sumBy(own, (line) => line.valueCents) }))
    .sort((a, b) => Number(a.name === '') - Number(b.name === '') || b.valueCents - a.valueCents);
}

import type { Format } from '../i18n/format';
import { splitIntoPacks } from './quantity';
import { isKnownUnit, packUnitOf, type KnownUnit } from './units';

export interface Packed {
  unit: string;
  packSize: number | null;
  packUnit: string;
}

export interface StockWording {
  /** bottles */
  unit(unit: string, count: number): string;
  /** 47 bottles */
  amount(amount: number, unit: string): string;
  /** 2 crates */
  packs(count: number, item: Pick<Packed, 'packUnit'>): string;
  /** 2 crates (40 bottles); just the amount where it is not whole packs */
  inPacks(amount: number, item: Packed): string;
}

export function createStockWording(
  t: (key: `units.${KnownUnit}`, values: { count: number }) => string,
  format: Pick<Format, 'quantity'>,
): StockWording {
  const unit: StockWording['unit'] = (name, count) =>
    isKnownUnit(name) ? t(`units.${name}`, { count }) : name;
  const amount: StockWording['amount'] = (count, name) => format.quantity(count, unit(name, count));
  const packs: StockWording['packs'] = (count, item) => amount(count, packUnitOf(item));
  return {
    unit,
    amount,
    packs,
    inPacks(total, item) {
      const split = item.packSize ? splitIntoPacks(total, item.packSize) : null;
      const plain = amount(total, item.unit);
      return split && split.packs > 0 && split.loose === 0 ? `${packs(split.packs, item)} (${plain})` : plain;
    },
  };
}

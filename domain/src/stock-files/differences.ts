import type { ItemValues } from '../api/stock-files';
import { barcodeKey, nameKey } from '../inventory/search';
import { differsBeyondNoise, type Entry, type EntryRules } from './entries';
import type { ImportDoubt } from './fields';
import type { ListedItem } from './listed-item';

export interface Differences {
  /** The fields that the entry sets to something new. */
  values: ItemValues;
  /** What the item has in those fields. */
  before: ItemValues;
  doubts: ImportDoubt[];
}

function exactPackCents({ packPrice, unitPrice, packSize }: Entry, item?: ListedItem): number | undefined {
  const euros = packPrice ?? (unitPrice && unitPrice * (packSize ?? item?.packSize ?? 1));
  return euros && Number((euros * 100).toFixed(4));
}

/** Another spelling of the same value is no change. */
function comparable(field: string, value: ItemValues[keyof ItemValues], { unitOf }: EntryRules): unknown {
  if (Array.isArray(value)) return value.map(nameKey).sort().join('\n');
  if (typeof value !== 'string') return value;
  if (field === 'barcode') return barcodeKey(value);
  return nameKey(field === 'unit' || field === 'packUnit' ? unitOf(value) : value);
}

export function differences(entry: Entry, item: ListedItem | undefined, rules: EntryRules): Differences {
  const { row, doubts: doubtsOfRow, packPrice, unitPrice, ...stated } = entry;
  const cents = exactPackCents(entry, item);
  const wanted: ItemValues = { ...stated, packPriceCents: cents && Math.round(cents) };
  const changed = (Object.keys(wanted) as (keyof ItemValues)[]).filter((field) => {
    if (wanted[field] === undefined || wanted[field] === item?.[field]) return false;
    return !item || comparable(field, wanted[field], rules) !== comparable(field, item[field], rules);
  });
  const changedIn = (source: ItemValues): ItemValues =>
    Object.fromEntries(changed.map((field) => [field, source[field]]));
  const before = item ? changedIn(item) : {};

  const doubts = new Set(doubtsOfRow);
  if (item) doubts.delete('onlyName');
  if (cents && differsBeyondNoise(cents, Math.round(cents))) doubts.add('rounded');
  if (before.name) doubts.add('renamed');
  if (before.unit) doubts.add('unitChanged');
  if (before.barcode) doubts.add('barcodeChanged');
  if (item?.archived) doubts.add('restored');
  return { values: changedIn(wanted), before, doubts: [...doubts] };
}

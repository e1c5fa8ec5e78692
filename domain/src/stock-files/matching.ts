import { groupBy } from '../group-by';
import { STOCK_LIMITS } from '../inventory/limits';
import { add, MAX_QUANTITY } from '../inventory/quantity';
import { barcodeKey, nameKey } from '../inventory/search';
import { statedFields } from '../stated-fields';
import { differences } from './differences';
import type { Entry, EntryRules } from './entries';
import type { ImportProblem } from './fields';
import type { ListedItem } from './listed-item';

export interface Match {
  entry: Entry;
  /** Undefined for a new item. */
  item?: ListedItem;
}

/** Bounds the work where thousands of rows or items share one name. */
const MAX_NAMESAKES = 20;

const codeOf = ({ barcode }: { barcode?: string | null }): string => (barcode ? barcodeKey(barcode) : '');

/** Gives each item to one entry at most, trying the surest ways first. */
function claimItems(entries: readonly Entry[], items: readonly ListedItem[], rules: EntryRules) {
  const byCode = groupBy(items.filter(codeOf), codeOf);
  const byName = groupBy(items, ({ name }) => nameKey(name));
  const claims = new Map<Entry, ListedItem>();
  const claimed = new Set<ListedItem>();

  function free(all: ListedItem[] = []): ListedItem[] {
    const some = all.slice(0, MAX_NAMESAKES);
    const inUse = some.filter((item) => !item.archived);
    return (inUse.length > 0 ? inUse : some).filter((item) => !claimed.has(item));
  }
  const sameCode = (entry: Entry): ListedItem[] => free(byCode.get(codeOf(entry)));
  const sameName = (entry: Entry): ListedItem[] => free(byName.get(nameKey(entry.name)));
  const changesOf = (entry: Entry, item: ListedItem): string[] =>
    Object.keys(differences(entry, item, rules).values);
  const only = ([item, other]: ListedItem[]): ListedItem | undefined => (other ? undefined : item);

  const ways: ((entry: Entry) => ListedItem | undefined)[] = [
    (entry) => only(sameCode(entry).filter((item) => !contradict(item.name, entry.name))),
    (entry) => sameCode(entry).find((item) => changesOf(entry, item).length === 0),
    (entry) => only(sameCode(entry)),
    (entry) => sameName(entry).find((item) => changesOf(entry, item).length === 0),
    (entry) => only(sameName(entry).filter((item) => !changesOf(entry, item).includes('unit'))),
    (entry) => only(sameName(entry).filter((item) => item.name === entry.name)),
    (entry) => only(sameName(entry)),
  ];
  // An entry that says little fits many items, so the fuller ones choose first.
  const detailOf = (entry: Entry): number =>
    Object.values(entry).filter((value) => value !== undefined).length;
  const fullestFirst = [...groupBy(entries, detailOf)]
    .sort(([a], [b]) => b - a)
    .flatMap(([, group]) => group);
  for (const way of items.length > 0 ? ways : []) {
    for (const entry of fullestFirst) {
      const item = claims.has(entry) ? undefined : way(entry);
      if (!item) continue;
      claims.set(entry, item);
      claimed.add(item);
    }
  }
  return {
    claims,
    isUndecided: (entry: Entry) => !claims.has(entry) && sameName(entry).length + sameCode(entry).length > 0,
  };
}

const contradict = (one?: string, other?: string): boolean =>
  Boolean(one && other && one !== other && nameKey(one) !== nameKey(other));

/** Rows of one name are different goods if their units or barcodes differ. */
function areSameGoods(one: Entry, other: Entry): boolean {
  return !contradict(one.unit, other.unit) && !contradict(codeOf(one), codeOf(other));
}

/** One item that is listed once per area, added up. Null where the rows do not fit together. */
function addedUp(first: Entry, next: Entry): Entry | null {
  if (!first.areas || !next.areas || contradict(first.name, next.name) || !areSameGoods(first, next))
    return null;
  const areas = [...first.areas, ...next.areas];
  const quantity =
    (first.quantity ?? next.quantity) === undefined
      ? undefined
      : add(first.quantity ?? 0, next.quantity ?? 0);
  const isWithinLimits = areas.length <= STOCK_LIMITS.areas && (quantity ?? 0) <= MAX_QUANTITY;
  if (new Set(areas.map(nameKey)).size < areas.length || !isWithinLimits) return null;
  return {
    ...next,
    ...statedFields(first),
    areas,
    quantity,
    doubts: [...first.doubts, ...next.doubts, 'addedUp'],
  };
}

export function matchEntries(
  entries: readonly Entry[],
  items: readonly ListedItem[],
  rules: EntryRules,
): { matches: Match[]; problems: ImportProblem[] } {
  const { claims, isUndecided } = claimItems(entries, items, rules);
  const matches: Match[] = [];
  const problems: ImportProblem[] = [];
  const byName = new Map<string, Match[]>();
  const byCode = new Map<string, Match>();

  for (const entry of entries) {
    const match = { entry, item: claims.get(entry) };
    const namesakes = byName.get(nameKey(entry.name)) ?? [];
    const earlier = [
      byCode.get(codeOf(entry)),
      ...namesakes.filter((other) => areSameGoods(other.entry, entry)),
    ].find((other) => other && !(other.item && match.item));
    const both = earlier && addedUp(earlier.entry, entry);
    const where = { row: entry.row, value: entry.name };

    if (isUndecided(entry)) problems.push({ code: 'import_several_matches', ...where });
    else if (both) Object.assign(earlier, { entry: both, item: earlier.item ?? match.item });
    else if (earlier) problems.push({ code: 'import_duplicate', ...where, otherRow: earlier.entry.row });
    else {
      matches.push(match);
      byName.set(nameKey(entry.name), [...namesakes.slice(-MAX_NAMESAKES), match]);
      if (entry.barcode) byCode.set(codeOf(entry), match);
    }
  }
  return { matches, problems };
}

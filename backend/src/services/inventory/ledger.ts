import { randomUUID } from 'node:crypto';
import type { Instant } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import { forecastAfter, forecastFrom } from '@shift/domain/inventory/forecast';
import { inLedgerOrder, openingBalance, replay, takesOut } from '@shift/domain/inventory/ledger';
import { rowWriter } from '../../data/row-writer';
import type { ItemRow } from '../../data/tables/items';
import { movements, type MovementRow } from '../../data/tables/movements';
import { nextVersion } from '../last-write';
import type { Caller, Tenant } from '../scope';
import { lockItems, saveItems } from './item-store';
import { readForecastHistories, readTails } from './ledger-reads';

export type MovementDraft = Pick<MovementRow, 'itemId' | 'kind' | 'amount'> &
  Partial<Pick<MovementRow, 'id' | 'occurredAt' | 'stampedAt' | 'reason' | 'stocktakeId'>>;

/** A member, or a job that books in nobody's name. */
export type Booker = Tenant & Partial<Pick<Caller, 'member'>>;

type Entry = Omit<MovementRow, 'expected' | 'quantity' | 'needsCount' | 'countedAt'>;

/** New or altered movements of one locked item, the earliest of which happened at `since`. */
interface Posting {
  item: ItemRow;
  entries: Entry[];
  since: Instant;
}

interface Outcome {
  item: ItemRow;
  added: MovementRow[];
  rewritten: MovementRow[];
  needsNewForecast: boolean;
}

const { insert: insertMovements, replace: replaceMovements } = rowWriter(movements);

const reachesBack = ({ item, since }: Posting): boolean => item.movedAt !== null && since <= item.movedAt;

const REPLAYED_FIELDS = ['expected', 'quantity', 'needsCount', 'countedAt', 'undoneAt'] as const;

function outcomeOf(posting: Posting, tail: MovementRow[]): Outcome {
  const { item, entries, since } = posting;
  const lastBefore = tail
    .filter((row) => row.occurredAt < since)
    .sort(inLedgerOrder)
    .pop();
  const start = reachesBack(posting) ? (lastBefore ?? openingBalance(item.openingQuantity)) : item;
  const stored = new Map(tail.filter((row) => row.occurredAt >= since).map((row) => [row.id, row]));
  const replayed = replay<Entry>(start, [...stored.values(), ...entries]);
  const newIds = new Set(entries.filter(({ undoneAt }) => !undoneAt).map(({ id }) => id));
  const isAltered = (row: MovementRow): boolean =>
    REPLAYED_FIELDS.some((field) => row[field] !== stored.get(row.id)?.[field]);
  return {
    item: {
      ...item,
      ...replayed.balance,
      ...entries.reduce(forecastAfter, { dailyUse: item.dailyUse, runsOutAt: item.runsOutAt }),
      movedAt: replayed.entries.at(-1)?.occurredAt ?? null,
    },
    added: replayed.entries.filter(({ id }) => newIds.has(id)),
    rewritten: replayed.entries.filter((row) => !newIds.has(row.id) && isAltered(row)),
    needsNewForecast: entries.some(({ kind }) => (reachesBack(posting) ? !takesOut(kind) : kind === 'count')),
  };
}

/** Takes the same few statements for one movement as for a stocktake of thousands. */
async function post(tenant: Tenant, postings: Posting[]): Promise<MovementRow[]> {
  const tails = await readTails(
    tenant,
    postings.filter(reachesBack).map(({ item, since }) => ({ item: item.id, since })),
  );
  const outcomes = postings.map((posting) => outcomeOf(posting, tails.get(posting.item.id) ?? []));
  const added = outcomes.flatMap((outcome) => outcome.added);
  const rewritten = outcomes.flatMap((outcome) => outcome.rewritten);
  tenant.sendAhead(insertMovements(tenant.db, added));
  tenant.sendAhead(replaceMovements(tenant.db, rewritten));

  const histories = await readForecastHistories(
    tenant,
    outcomes.filter((outcome) => outcome.needsNewForecast).map(({ item }) => item),
  );
  await saveItems(
    tenant,
    outcomes.map(({ item, needsNewForecast }) =>
      needsNewForecast ? { ...item, ...forecastFrom(histories.get(item.id) ?? []) } : item,
    ),
  );
  return added;
}

/** A movement that names no time comes after all that the item has, even within the same millisecond. */
export function nextMoment({ now }: Tenant, { movedAt }: Pick<ItemRow, 'movedAt'>): Instant {
  return nextVersion(movedAt ?? undefined, now);
}

function postingOf(booker: Booker, item: ItemRow, drafts: MovementDraft[]): Posting {
  let movedAt = item.movedAt;
  const entries = drafts.map((draft): Entry => {
    movedAt = nextMoment(booker, { movedAt });
    return {
      businessId: item.businessId,
      id: draft.id ?? randomUUID(),
      itemId: item.id,
      kind: draft.kind,
      amount: draft.amount,
      reason: draft.kind === 'waste' ? (draft.reason ?? 'other') : null,
      occurredAt: draft.occurredAt ?? movedAt,
      stampedAt: draft.stampedAt ?? null,
      memberId: booker.member?.id ?? null,
      stocktakeId: draft.stocktakeId ?? null,
      undoneAt: null,
    };
  });
  entries.sort(inLedgerOrder);
  return { item, entries, since: entries[0]?.occurredAt ?? booker.now };
}

/** For a caller that holds the items from `lockItems` already. Those that have a movement are saved. */
export function bookOnLocked(
  booker: Booker,
  locked: Map<string, ItemRow>,
  drafts: MovementDraft[],
): Promise<MovementRow[]> {
  const byItem = groupBy(drafts, ({ itemId }) => itemId);
  const postings = [...locked.values()].flatMap((item) => {
    const own = byItem.get(item.id);
    return own ? [postingOf(booker, item, own)] : [];
  });
  return post(booker, postings);
}

export async function bookMovements(booker: Booker, drafts: MovementDraft[]): Promise<MovementRow[]> {
  const itemIds = drafts.map(({ itemId }) => itemId);
  return bookOnLocked(booker, await lockItems(booker, itemIds), drafts);
}

/** The movement must have been read under the item's lock. */
export async function takeBack(tenant: Tenant, item: ItemRow, movement: MovementRow): Promise<void> {
  await post(tenant, [
    { item, entries: [{ ...movement, undoneAt: tenant.now }], since: movement.occurredAt },
  ]);
}

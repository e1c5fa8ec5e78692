import type { BodyOf } from '@shift/domain/api/catalogue';
import type { LineRef, Purchase, ShoppingLine } from '@shift/domain/api/shopping';
import { eq, isNull } from 'drizzle-orm';
import { shoppingLines, type ShoppingLineRow } from '../../data/tables/shopping';
import { editStamp, editWins } from '../last-write';
import { notFound } from '../refusal';
import type { Caller, Tenant } from '../scope';
import { bookArrivals } from './arrivals';
import {
  announceList,
  closeLines,
  lockLine,
  lockList,
  presentLine,
  withRows,
  type LockedList,
} from './lines';

export async function listLines({ db }: Tenant): Promise<ShoppingLine[]> {
  const rows = await db
    .select()
    .from(shoppingLines)
    .where(isNull(shoppingLines.closedAt))
    .orderBy(shoppingLines.createdAt, shoppingLines.id);
  return rows.map(presentLine);
}

/** The later of two ticks wins, without a notice: two people who shop together tick the same lines all the time. */
function tickChange({ edit }: Caller, row: ShoppingLineRow, ticked?: boolean): Partial<ShoppingLineRow> {
  if (ticked === undefined || edit.madeAt < (row.tickChangedAt ?? '')) return {};
  return { tickedAt: ticked ? (row.tickedAt ?? edit.madeAt) : null, tickChangedAt: edit.madeAt };
}

export async function changeLine(
  caller: Caller,
  id: string,
  { itemId, ticked, ...fields }: BodyOf<'PATCH /shopping-list/:id'>,
): Promise<void> {
  const row = (await lockLine(caller, { id, itemId })).find({ id, itemId });
  if (!row) throw notFound();
  const changesFields = Object.keys(fields).length > 0;
  if (changesFields && row.closedAt !== null) caller.edit.conflict = 'lost';
  const fieldsWin = changesFields && row.closedAt === null && editWins(caller, row);

  const changes = {
    ...tickChange(caller, row, ticked),
    ...(fieldsWin && { ...fields, ...(row.itemId && { text: null }), ...editStamp(caller, row) }),
  };
  if (Object.keys(changes).length === 0) return;
  await caller.db.update(shoppingLines).set(changes).where(eq(shoppingLines.id, row.id));
  announceList(caller);
}

function tickedIn(list: LockedList): Purchase[] {
  return list.open.filter((row) => row.tickedAt !== null).map((row) => ({ ...row, alreadyCounted: true }));
}

export async function clearLines(caller: Caller, refs?: LineRef[]): Promise<void> {
  const list = await lockList(caller, refs);
  const open = withRows(list, refs ?? tickedIn(list)).filter(({ row }) => row.closedAt === null);
  await closeLines(
    caller,
    open.map(({ row }) => ({ row, amount: row.amount })),
    'cleared',
  );
}

export const isStillWanted = ({ row }: { row: ShoppingLineRow }): boolean =>
  row.outcome !== 'bought' && row.outcome !== 'ordered';

/** A line that a colleague merely cleared meanwhile is booked too, since the goods were bought all the same. */
export async function finishShopping(caller: Caller, purchases?: Purchase[]): Promise<{ booked: number }> {
  const list = await lockList(caller, purchases);
  const named = withRows(list, purchases ?? tickedIn(list));
  if (named.some(({ row }) => row.outcome === 'ordered')) caller.edit.conflict = 'lost';

  const bought = named.filter(isStillWanted);
  await bookArrivals(
    caller,
    bought.map(({ row, amount, alreadyCounted }) => {
      const awaitedSince = row.tickedAt ?? caller.edit.madeAt;
      // Dated at the tick, the goods also stand before a count that has not reached the server yet.
      const bookedAt = alreadyCounted ? awaitedSince : caller.edit.madeAt;
      return { itemId: row.itemId, amount, alreadyCounted, awaitedSince, bookedAt };
    }),
  );
  await closeLines(caller, bought, 'bought');
  return { booked: bought.length };
}

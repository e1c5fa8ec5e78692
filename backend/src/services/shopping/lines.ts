import { randomUUID } from 'node:crypto';
import type { LineRef, ShoppingLine } from '@shift/domain/api/shopping';
import { addMs, DAY_MS } from '@shift/domain/calendar';
import { add, MAX_QUANTITY, subtract } from '@shift/domain/inventory/quantity';
import { SHOPPING_LIMITS } from '@shift/domain/shopping/limits';
import { and, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { insertMany, isAmong } from '../../data/queries';
import { shoppingLines, type ShoppingLineRow } from '../../data/tables/shopping';
import { announce } from '../announcements';
import { markItemsChanged } from '../inventory/item-store';
import { editStamp, nextVersion } from '../last-write';
import { Refusal } from '../refusal';
import type { Caller, Tenant } from '../scope';

export type NewLine = Pick<ShoppingLineRow, 'itemId' | 'amount'> &
  Partial<Pick<ShoppingLineRow, 'id' | 'text' | 'supplierId' | 'tickedAt' | 'reportedBy'>>;

export interface LockedList {
  /** All open lines or, from `lockLine`, that of the item, and without an item the notes. */
  open: ShoppingLineRow[];
  /** The line with that id, even a closed one; otherwise the item's open line. */
  find(ref: Partial<LineRef>): ShoppingLineRow | undefined;
}

export function presentLine(row: ShoppingLineRow): ShoppingLine {
  return { ...row, ticked: row.tickedAt !== null };
}

/** Whoever changes a business's list, orders or suppliers takes this lock first, and so they take turns. */
export async function lockShopping({ db, business }: Tenant): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`shopping ${business.id}`}, 0))`);
}

async function lockAndRead(
  tenant: Tenant,
  refs: readonly Partial<LineRef>[],
  isWanted?: SQL,
): Promise<LockedList> {
  await lockShopping(tenant);
  const ids = refs.flatMap(({ id }) => id ?? []);
  const rows = await tenant.db
    .select()
    .from(shoppingLines)
    .where(or(and(isNull(shoppingLines.closedAt), isWanted), isAmong(shoppingLines.id, ids)));
  const open = rows.filter((row) => row.closedAt === null);
  const byId = new Map(rows.map((row) => [row.id, row]));
  const byItem = new Map(open.map((row) => [row.itemId, row]));
  return { open, find: ({ id, itemId }) => byId.get(id ?? '') ?? byItem.get(itemId ?? '') };
}

export function lockList(tenant: Tenant, refs: readonly Partial<LineRef>[] = []): Promise<LockedList> {
  return lockAndRead(tenant, refs);
}

/** For an edit of one line, which should not take longer on a longer list. */
export function lockLine(tenant: Tenant, ref: Partial<LineRef>): Promise<LockedList> {
  const { itemId } = shoppingLines;
  return lockAndRead(tenant, [ref], ref.itemId ? eq(itemId, ref.itemId) : isNull(itemId));
}

export function announceList(tenant: Tenant): void {
  announce(tenant, 'shopping.changed', null, { permission: 'inventory' });
}

export function itemIdsOf(lines: readonly { itemId: string | null }[]): string[] {
  return [...new Set(lines.flatMap(({ itemId }) => itemId ?? []))];
}

/** For lines that came or went, since their items show whether they are listed. */
export async function announceLines(
  tenant: Tenant,
  lines: readonly { itemId: string | null }[],
): Promise<void> {
  if (lines.length === 0) return;
  announceList(tenant);
  await markItemsChanged(tenant, itemIdsOf(lines));
}

export function requireRoomForNotes(list: LockedList, lines: readonly NewLine[]): void {
  const limit = SHOPPING_LIMITS.notes;
  const notesIn = (some: readonly NewLine[]): number => some.filter(({ itemId }) => itemId === null).length;
  if (notesIn(lines) > 0 && notesIn(lines) + notesIn(list.open) > limit) {
    throw new Refusal(422, 'too_many_notes', `The list holds at most ${limit} notes.`, { limit });
  }
}

export async function insertLines(caller: Caller, lines: readonly NewLine[]): Promise<void> {
  const rows = lines.map(({ id = randomUUID(), itemId, text, amount, supplierId, tickedAt, reportedBy }) => ({
    ...{ id, itemId, text, amount, supplierId, tickedAt, reportedBy },
    ...editStamp(caller),
    // Adding a line is no edit that a later change of it could lose against.
    editedBy: null,
    createdAt: caller.now,
  }));
  await insertMany(caller.db, shoppingLines, rows);
  await announceLines(caller, rows);
}

/** An item that is listed already gets the amount on top, and loses its tick: the extra is not bought yet. */
export async function addAmounts(caller: Caller, list: LockedList, lines: readonly NewLine[]): Promise<void> {
  const unlisted: NewLine[] = [];
  for (const line of lines) {
    const listed = list.find({ itemId: line.itemId });
    if (!listed) {
      unlisted.push(line);
      continue;
    }
    await caller.db
      .update(shoppingLines)
      .set({
        amount: Math.min(add(listed.amount, line.amount), MAX_QUANTITY),
        tickedAt: null,
        updatedAt: nextVersion(listed.updatedAt, caller.now),
      })
      .where(eq(shoppingLines.id, listed.id));
    announceList(caller);
  }
  await insertLines(caller, unlisted);
}

export interface Taken {
  row: ShoppingLineRow;
  amount: number;
}

/** Takes lines off the list. What a colleague added to one meanwhile stays, as a new line. */
export async function closeLines(
  caller: Caller,
  taken: readonly Taken[],
  outcome: NonNullable<ShoppingLineRow['outcome']>,
): Promise<void> {
  if (taken.length === 0) return;
  const { db, now } = caller;
  const rows = taken.map(({ row }) => row);
  const ids = rows.map(({ id }) => id);
  await db.update(shoppingLines).set({ closedAt: now, outcome }).where(isAmong(shoppingLines.id, ids));
  await db
    .delete(shoppingLines)
    .where(lt(shoppingLines.closedAt, addMs(now, -SHOPPING_LIMITS.closedLineDays * DAY_MS)));
  await announceLines(caller, rows);

  const rests = taken
    .filter(({ row, amount }) => row.closedAt === null && row.amount > amount)
    .map(({ row, amount }) => ({
      ...row,
      id: undefined,
      tickedAt: null,
      amount: subtract(row.amount, amount),
    }));
  await insertLines(caller, rests);
}

/** Pairs what a phone names with the lines that it means, each line once. */
export function withRows<Ref extends LineRef>(
  list: LockedList,
  refs: readonly Ref[],
): (Ref & { row: ShoppingLineRow })[] {
  const pairs = refs.flatMap((ref) => {
    const row = list.find(ref);
    return row ? [[row.id, { ...ref, row }] as const] : [];
  });
  return [...new Map(pairs).values()];
}

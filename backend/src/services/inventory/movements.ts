import type { Answer, BodyOf } from '@shift/domain/api/catalogue';
import type { Item, Movement } from '@shift/domain/api/items';
import { addMs, type Instant } from '@shift/domain/calendar';
import { CLOCK_DOUBT_MS } from '@shift/domain/device-time';
import { mayUndo, takesOut } from '@shift/domain/inventory/ledger';
import { STOCK_LIMITS } from '@shift/domain/inventory/limits';
import { amountToList } from '@shift/domain/inventory/reorder';
import { and, between, eq, max, sql } from 'drizzle-orm';
import type { ItemRow } from '../../data/tables/items';
import { movements, type MovementRow } from '../../data/tables/movements';
import { datedInTurn } from '../last-write';
import { notify } from '../notifications';
import { found, notAllowed, requirePermission } from '../refusal';
import type { Caller } from '../scope';
import { putOnList } from '../shopping/adding';
import { lockShopping } from '../shopping/lines';
import { lockItem } from './item-store';
import { readItem } from './item-views';
import { bookOnLocked, takeBack } from './ledger';
import { newestFirst } from './ledger-reads';

type NewMovement = BodyOf<'POST /inventory/movements'>;

/**
 * On a weak signal a movement is dated a little late, so the correction that its author typed next could land
 * before it. The device's own stamps keep the two in order.
 */
async function afterOwnEarlier(
  { db, member }: Caller,
  item: ItemRow,
  occurredAt: Instant,
  stampedAt: Instant,
): Promise<Instant> {
  if (item.movedAt === null || item.movedAt < occurredAt) return occurredAt;
  const [overtaken] = await db
    .select({ at: max(movements.occurredAt) })
    .from(movements)
    .where(
      and(
        eq(movements.itemId, item.id),
        eq(movements.memberId, member.id),
        between(movements.occurredAt, occurredAt, addMs(occurredAt, CLOCK_DOUBT_MS)),
        between(movements.stampedAt, addMs(stampedAt, -CLOCK_DOUBT_MS), addMs(stampedAt, -1)),
      ),
    );
  return overtaken?.at ? addMs(overtaken.at, 1) : occurredAt;
}

async function bookAsTimed(caller: Caller, { deviceTime, ...draft }: NewMovement): Promise<MovementRow> {
  const item = await lockItem(caller, draft.itemId);
  const stampedAt = deviceTime && draft.occurredAt;
  const corrected = draft.occurredAt && datedInTurn(caller, draft.occurredAt, deviceTime);
  const occurredAt =
    corrected && stampedAt ? await afterOwnEarlier(caller, item, corrected, stampedAt) : corrected;
  return found(await bookOnLocked(caller, new Map([[item.id, item]]), [{ ...draft, occurredAt, stampedAt }]));
}

export async function bookMovement(
  caller: Caller,
  body: NewMovement,
): Promise<Answer<'POST /inventory/movements'>> {
  if (!takesOut(body.kind)) requirePermission(caller.member, 'inventory');
  const movement = await bookAsTimed(caller, body);
  return { movement, item: await readItem(caller, body.itemId) };
}

export async function reportRunningOut(
  caller: Caller,
  itemId: string,
  { left, ...report }: BodyOf<'POST /inventory/items/:id/running-out'>,
): Promise<{ item: Item }> {
  await lockShopping(caller);
  await bookAsTimed(caller, { ...report, itemId, kind: 'count', amount: left });
  const item = await readItem(caller, itemId);
  const reporterId = caller.member.id;
  await putOnList(caller, { itemId, amount: amountToList(item), reportedBy: reporterId });
  await notify(
    caller,
    { permission: 'inventory', except: reporterId },
    { type: 'running_out', itemId, itemName: item.name, reporterId },
  );
  return { item: { ...item, onShoppingList: true } };
}

async function readMovement({ db }: Caller, id: string): Promise<MovementRow> {
  return found(await db.select().from(movements).where(eq(movements.id, id)));
}

export async function undoMovement(caller: Caller, id: string): Promise<{ item: Item }> {
  const item = await lockItem(caller, (await readMovement(caller, id)).itemId);
  const movement = await readMovement(caller, id);
  if (!mayUndo(caller.member, movement)) throw notAllowed();
  if (!movement.undoneAt) await takeBack(caller, item, movement);
  return { item: await readItem(caller, item.id) };
}

export async function listMovements(caller: Caller, itemId: string, beforeId?: string): Promise<Movement[]> {
  await readItem(caller, itemId);
  const last = beforeId === undefined ? undefined : await readMovement(caller, beforeId);
  const isOlder = last && sql`(${movements.occurredAt}, ${movements.id}) < (${last.occurredAt}, ${last.id})`;
  return caller.db
    .select()
    .from(movements)
    .where(and(eq(movements.itemId, itemId), isOlder))
    .orderBy(...newestFirst)
    .limit(STOCK_LIMITS.historyPage);
}

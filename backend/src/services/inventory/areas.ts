import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Area } from '@shift/domain/api/items';
import { addMs } from '@shift/domain/calendar';
import { eq } from 'drizzle-orm';
import { areas, type AreaRow } from '../../data/tables/items';
import { announce } from '../announcements';
import { editStamp, editWins, nextVersion } from '../last-write';
import { found } from '../refusal';
import type { Caller, Tenant } from '../scope';
import { markItemsChanged } from './item-store';
import { lockShelf } from './placements';
import { requireRoom } from './room';

type NewArea = BodyOf<'POST /inventory/areas'>;

/** In the order in which they were added. */
export async function listAreas({ db }: Tenant): Promise<AreaRow[]> {
  return db.select().from(areas).orderBy(areas.createdAt);
}

export async function createAreas(caller: Caller, newAreas: NewArea[]): Promise<AreaRow[]> {
  if (newAreas.length === 0) return [];
  await requireRoom(caller, 'areas', newAreas.length);
  const first = nextVersion((await listAreas(caller)).at(-1)?.createdAt, caller.now);
  const rows = newAreas.map(({ id = randomUUID(), name }, index) => ({
    id,
    name,
    createdAt: addMs(first, index),
    ...editStamp(caller),
  }));
  for (const { id } of rows) announce(caller, 'area.changed', id);
  return caller.db.insert(areas).values(rows).returning();
}

export async function createArea(caller: Caller, area: NewArea): Promise<Area> {
  return found(await createAreas(caller, [area]));
}

export async function renameArea(caller: Caller, id: string, name: string): Promise<Area> {
  const { db } = caller;
  const area = found(await db.select().from(areas).where(eq(areas.id, id)).for('no key update'));
  if (!editWins(caller, area)) return area;
  announce(caller, 'area.changed', id);
  return found(
    await db
      .update(areas)
      .set({ name, ...editStamp(caller, area) })
      .where(eq(areas.id, id))
      .returning(),
  );
}

export async function removeArea(caller: Caller, id: string): Promise<void> {
  const shelf = await lockShelf(caller, id);
  await markItemsChanged(
    caller,
    shelf.map(({ itemId }) => itemId),
  );
  await caller.db.delete(areas).where(eq(areas.id, id));
  announce(caller, 'area.changed', id);
}

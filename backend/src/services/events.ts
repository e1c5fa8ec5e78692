import type { BodyOf } from '@shift/domain/api/catalogue';
import type { BusinessEvent, EventFields } from '@shift/domain/api/events';
import type { DateRange } from '@shift/domain/calendar';
import { and, eq, gte, lte } from 'drizzle-orm';
import { events } from '../data/tables/events';
import { announce } from './announcements';
import { resolveRange } from './date-range';
import { editStamp, editWins } from './last-write';
import { found } from './refusal';
import type { Caller, Tenant } from './scope';

/** Without `to` the list has no end, since a wedding is booked years ahead. */
export function listEvents(tenant: Tenant, asked: Partial<DateRange>): Promise<BusinessEvent[]> {
  const { from } = resolveRange(tenant, asked, { daysBack: 365, daysAhead: 0 });
  return tenant.db
    .select()
    .from(events)
    .where(and(gte(events.date, from), asked.to ? lte(events.date, asked.to) : undefined))
    .orderBy(events.date, events.id);
}

export async function createEvent(caller: Caller, fields: BodyOf<'POST /events'>): Promise<BusinessEvent> {
  const event = found(
    await caller.db
      .insert(events)
      .values({ ...fields, ...editStamp(caller) })
      .returning(),
  );
  announce(caller, 'event.changed', event.id);
  return event;
}

export async function changeEvent(
  caller: Caller,
  id: string,
  changes: Partial<EventFields>,
): Promise<BusinessEvent> {
  const current = found(await caller.db.select().from(events).where(eq(events.id, id)).for('update'));
  if (!editWins(caller, current)) return current;
  announce(caller, 'event.changed', id);
  return found(
    await caller.db
      .update(events)
      .set({ ...changes, ...editStamp(caller, current) })
      .where(eq(events.id, id))
      .returning(),
  );
}

export async function deleteEvent(caller: Caller, id: string): Promise<void> {
  found(await caller.db.delete(events).where(eq(events.id, id)).returning());
  announce(caller, 'event.changed', id);
}

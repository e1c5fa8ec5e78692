import { randomUUID } from 'node:crypto';
import { toInstant, type Instant } from '@shift/domain/calendar';
import { sql } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

const IN_UTC = /^(.{10})[ T](.{8})\.?(\d{0,3})\+00(?::00)?$/;

/** Going through `Date` would be the dearest part of a long list. */
function readInstant(text: string): Instant {
  const parts = IN_UTC.exec(text);
  return parts ? `${parts[1]}T${parts[2]}.${parts[3]?.padEnd(3, '0')}Z` : toInstant(text);
}

/** A `timestamptz` that the code sees as an ISO string, so that rows already have the API's shape. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: readInstant,
});

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const generatedId = () => uuid().notNull().$defaultFn(randomUUID);

/** The business of the running transaction. On a reused connection an unset one reads as `''`. */
export const currentBusinessId = sql`nullif(current_setting('app.business_id', true), '')::uuid`;

/** What "the later edit wins" needs to know about a record; see `services/last-write.ts`. */
export const editColumns = () => ({
  updatedAt: instant().notNull(),
  editedAt: instant(),
  editedBy: uuid(),
});

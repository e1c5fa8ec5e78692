import { randomUUID } from 'node:crypto';
import { toInstant, type Instant } from '@shift/domain/calendar';
import { sql } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** A `timestamptz` that the code sees as an ISO string, so that rows already have the API's shape. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: toInstant,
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

import { integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { members } from './members';

export const kiosks = pgTable(
  'kiosks',
  {
    ...tenantColumns(),
    deviceId: text().notNull(),
    label: text().notNull(),
    tokenHash: text().notNull().unique('kiosks_token'),
    enabledBy: uuid().notNull(),
    enabledAt: instant().notNull(),
  },
  (kiosk) => [tenantKey(kiosk), unique('kiosks_one_per_device').on(kiosk.businessId, kiosk.deviceId)],
);
export type KioskRow = typeof kiosks.$inferSelect;

/** Everyone who has a PIN has a row here. Locking it makes parallel tries take turns. */
export const pinLocks = pgTable(
  'pin_locks',
  {
    businessId: tenantColumns().businessId,
    memberId: uuid().notNull(),
    wrongPins: integer().notNull().default(0),
    lockedUntil: instant(),
  },
  (lock) => [
    primaryKey({ columns: [lock.businessId, lock.memberId] }),
    belongsTo(lock, lock.memberId, members).onDelete('cascade'),
  ],
);

import { sql } from 'drizzle-orm';
import { check, date, integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { members } from './members';

/** Entries store no money: each takes the wage of its date from here whenever it is read. */
export const wages = pgTable(
  'wages',
  {
    ...tenantColumns(),
    memberId: uuid().notNull(),
    validFrom: date().notNull(),
    hourlyWageCents: integer().notNull(),
  },
  (wage) => [
    tenantKey(wage),
    belongsTo(wage, wage.memberId, members).onDelete('cascade'),
    unique('wages_one_per_day').on(wage.businessId, wage.memberId, wage.validFrom),
    check('wages_not_negative', sql`hourly_wage_cents >= 0`),
  ],
);

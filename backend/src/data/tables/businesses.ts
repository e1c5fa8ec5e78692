import { BUSINESS_TYPES } from '@shift/domain/business';
import { boolean, doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { editColumns, generatedId, instant } from '../columns';

export const businesses = pgTable('businesses', {
  id: generatedId().primaryKey(),
  name: text().notNull(),
  type: text({ enum: BUSINESS_TYPES }).notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  radiusM: integer().notNull(),
  timezone: text().notNull(),
  companyCode: text().notNull().unique('businesses_company_code'),
  isDemo: boolean().notNull().default(false),
  createdAt: instant().notNull(),
  ...editColumns(),
});
export type BusinessRow = typeof businesses.$inferSelect;

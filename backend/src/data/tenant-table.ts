import { getTableName } from 'drizzle-orm';
import { foreignKey, primaryKey, uuid, type AnyPgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { currentBusinessId, generatedId } from './columns';
import { businesses } from './tables/businesses';

interface TenantRow {
  businessId: AnyPgColumn;
  id: AnyPgColumn;
}

/**
 * The first columns of every table that belongs to a business. Row-level security filters by `businessId`
 * and inserts fill it in, so queries need not mention it. Indexes should start with it.
 */
export const tenantColumns = () => ({
  businessId: uuid()
    .notNull()
    .default(currentBusinessId)
    .references(() => businesses.id, { onDelete: 'cascade' }),
  id: generatedId(),
});

export const tenantKey = (row: TenantRow) => primaryKey({ columns: [row.businessId, row.id] });

/** A foreign key that includes the business, since a plain one would reach past row-level security. */
export function belongsTo(
  row: Pick<TenantRow, 'businessId'>,
  column: AnyPgColumn,
  parent: TenantRow & PgTable,
) {
  return foreignKey({
    name: `${getTableName(column.table)}_${column.name}_fk`,
    columns: [row.businessId, column],
    foreignColumns: [parent.businessId, parent.id],
  });
}

import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './driver';
import { prepared } from './queries';

type TenantTable = PgTable & { businessId: AnyPgColumn; id: AnyPgColumn };

/**
 * Makes a function that writes whole rows back in one statement. They must have been read under a lock.
 * It is an upsert because that always goes by the primary key, where a join would depend on statistics.
 */
export function rowReplacer<Table extends TenantTable>(
  table: Table,
): (db: Db, rows: Table['$inferSelect'][]) => Promise<void> {
  const columns = Object.keys(getTableColumns(table)).map((key) => ({ key, name: toSnakeCase(key) }));
  const names = columns.map(({ name }) => sql.identifier(name));
  const replaced = columns.filter(({ key }) => key !== 'businessId' && key !== 'id');
  const statement = prepared((db) =>
    db
      .insert<PgTable>(table)
      .select(
        sql`select ${sql.join(names, sql`, `)}
          from json_populate_recordset(null::${table}, ${sql.placeholder('rows')}::text::json)`,
      )
      .onConflictDoUpdate({
        target: [table.businessId, table.id],
        set: Object.fromEntries(
          replaced.map(({ key, name }) => [key, sql`excluded.${sql.identifier(name)}`]),
        ),
      })
      .prepare(`replace_${getTableName(table)}`),
  );

  return async (db, rows) => {
    if (rows.length === 0) return;
    const records = rows.map((row) => Object.fromEntries(columns.map(({ key, name }) => [name, row[key]])));
    await statement(db).execute({ rows: JSON.stringify(records) });
  };
}

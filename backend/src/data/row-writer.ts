import { getTableColumns, getTableName, sql, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './driver';
import { prepared, recordsFrom } from './queries';

type TenantTable = PgTable & { businessId: AnyPgColumn; id: AnyPgColumn };

type Write<Table extends TenantTable> = (db: Db, rows: Table['$inferSelect'][]) => Promise<void>;

/**
 * Prepared statements that write any number of whole rows. Those to `replace` must have been read under a lock.
 * That is an upsert because it always goes by the primary key, where a join would depend on statistics.
 */
export function rowWriter<Table extends TenantTable>(
  table: Table,
): Record<'insert' | 'replace', Write<Table>> {
  const columns = Object.entries<Column>(getTableColumns(table));
  const given = recordsFrom(sql.placeholder('rows'), columns);
  const set = Object.fromEntries(
    columns
      .filter(([key]) => key !== 'businessId' && key !== 'id')
      .map(([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  const insertion = (db: Db) => db.insert<PgTable>(table).select(given).$dynamic();

  function writeBy(verb: string, build: typeof insertion): Write<Table> {
    const statement = prepared((db) => build(db).prepare(`${verb}_${getTableName(table)}`));
    return async (db, rows) => {
      if (rows.length > 0) await statement(db).execute({ rows: JSON.stringify(rows) });
    };
  }

  return {
    insert: writeBy('insert', insertion),
    replace: writeBy('replace', (db) =>
      insertion(db).onConflictDoUpdate({ target: [table.businessId, table.id], set }),
    ),
  };
}

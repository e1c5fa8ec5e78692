import { sql } from 'drizzle-orm';
import type { Db } from '../driver';

const ROWS_PER_BATCH = 2000;

/** Some rows of one table, as a JSON array. */
export interface Batch {
  table: string;
  json: string;
}

export type StoredTable = { name: string; key: string[]; holdsFiles: boolean; belongsToBusiness: boolean };

/** Asks the database itself, so that no table can be forgotten. */
export async function storedTables(db: Db): Promise<StoredTable[]> {
  const { rows } = await db.execute<StoredTable>(sql`
    select relname as name,
      (select json_agg(attname order by array_position(conkey, attnum))
        from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any (conkey)
        where conrelid = pg_class.oid and contype = 'p') as key,
      exists (select from pg_attribute where attrelid = pg_class.oid and atttypid = 'bytea'::regtype) as "holdsFiles",
      relrowsecurity as "belongsToBusiness"
    from pg_class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace and relname <> 'migrations'
    order by relname`);
  return rows;
}

/** Every row that the transaction may see. Only one batch is in memory at a time. */
export async function* batchesOf(db: Db, { name, holdsFiles }: StoredTable): AsyncGenerator<Batch> {
  const fetch = sql.raw(`fetch ${holdsFiles ? 1 : ROWS_PER_BATCH} from table_rows`);
  await db.execute(sql`
    declare table_rows no scroll cursor for
    select to_jsonb(stored.*)::text as json from ${sql.identifier(name)} as stored`);
  for (;;) {
    const { rows } = await db.execute<{ json: string }>(fetch);
    if (rows.length === 0) break;
    yield { table: name, json: `[${rows.map(({ json }) => json).join(',')}]` };
  }
  await db.execute(sql`close table_rows`);
}

export type StoredRow = Record<string, string | number | boolean | object | null>;

/** The rows that follow one in the order of the key, for a reader who may not hold a transaction open. */
export async function rowsAfter(db: Db, { name, key }: StoredTable, last?: StoredRow): Promise<StoredRow[]> {
  const columns = sql.join(
    key.map((column) => sql.identifier(column)),
    sql`, `,
  );
  const { rows } = await db.execute<{ row: StoredRow }>(sql`
    select row_to_json(stored.*) as row from ${sql.identifier(name)} as stored
    where ${last ? sql`(${columns}) > ${key.map((column) => last[column])}` : sql`true`}
    order by ${columns} limit ${ROWS_PER_BATCH}`);
  return rows.map(({ row }) => row);
}

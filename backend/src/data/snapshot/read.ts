import { sql } from 'drizzle-orm';
import type { Db } from '../driver';

const ROWS_PER_BATCH = 500;

/** Some rows of one table, as a JSON array. */
export interface Batch {
  table: string;
  json: string;
}

type StoredTable = { name: string; holdsFiles: boolean; belongsToBusiness: boolean };

/** Asks the database itself, so that no table can be forgotten. */
export async function storedTables(db: Db): Promise<StoredTable[]> {
  const { rows } = await db.execute<StoredTable>(sql`
    select relname as name,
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

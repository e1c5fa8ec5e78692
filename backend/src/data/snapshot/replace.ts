import { sql, type SQL } from 'drizzle-orm';
import type { Connection } from '../driver';
import { applyMigrations, lockSchema } from '../migrate';
import { analyzeGrownTables } from '../upkeep';
import type { Batch } from './read';

const OWN_SCHEMA = sql`current_schema()::regnamespace`;

const DROP_EVERYTHING = sql`
  select format('drop table %s cascade', oid::regclass) from pg_class
  where relkind = 'r' and relnamespace = ${OWN_SCHEMA}
  union all
  select format('drop routine %s cascade', oid::regprocedure) from pg_proc
  where pronamespace = ${OWN_SCHEMA} and oid not in (select objid from pg_depend where deptype = 'e')`;

const forEachForeignKey = (action: string): SQL => sql`
  select format(${`alter table %s ${action}`}::text, conrelid::regclass, conname, pg_get_constraintdef(oid))
  from pg_constraint where contype = 'f' and connamespace = ${OWN_SCHEMA}`;

/**
 * Replaces all data by the batches, inside the caller's transaction. They go into the schema that they
 * were read from, which is then migrated, so a snapshot of any earlier release can be loaded.
 */
export async function replaceAllData(
  connection: Connection,
  version: number,
  batches: AsyncIterable<Batch>,
): Promise<void> {
  const { db, exec } = connection;
  const scriptOf = async (statements: SQL): Promise<string> => {
    const { rows } = await db.execute<{ format: string }>(statements);
    return rows.map(({ format }) => format).join(';');
  };

  await lockSchema(connection);
  await exec(await scriptOf(DROP_EVERYTHING));
  await applyMigrations(connection, version);

  // With the foreign keys checked at the end, the order of tables and rows does not matter.
  const addForeignKeys = await scriptOf(forEachForeignKey('add constraint %I %s'));
  await exec(await scriptOf(forEachForeignKey('drop constraint %I')));
  for await (const { table, json } of batches) {
    const name = sql.identifier(table);
    await db.execute(
      sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${json}::text::json)`,
    );
  }
  await exec(addForeignKeys);

  await applyMigrations(connection);
  await analyzeGrownTables(connection);
}

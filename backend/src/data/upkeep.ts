import { sql, type SQL } from 'drizzle-orm';
import type { Connection } from './driver';

// Small tables are left alone: told that one is empty, the planner would keep scanning it while it fills.
const SMALL_BYTES = 256 * 1024;

async function forTables({ db, exec }: Connection, command: string, condition: SQL): Promise<void> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select oid::regclass::text as name from pg_class where relkind = 'r' and (${condition})`,
  );
  for (const { name } of rows) await exec(`${command} ${name}`);
}

export function analyzeGrownTables(connection: Connection): Promise<void> {
  const knownBytes = sql`relpages * current_setting('block_size')::bigint`;
  const hasGrown = sql`pg_relation_size(oid) > greatest(${SMALL_BYTES}, ${knownBytes} * 1.2)`;
  return forTables(connection, 'analyze', sql`relnamespace = current_schema()::regnamespace and ${hasGrown}`);
}

export function vacuumTables(connection: Connection): Promise<void> {
  const needsFreezing = sql`age(relfrozenxid) > current_setting('autovacuum_freeze_max_age')::integer`;
  return forTables(
    connection,
    'vacuum (analyze)',
    sql`pg_table_size(oid) > ${SMALL_BYTES} or ${needsFreezing}`,
  );
}

import { sql } from 'drizzle-orm';
import { storedTables } from '../../src/data/snapshot/read';
import { confineTo, inTransaction } from '../../src/data/transaction';

/** All stored rows by table, or those that one business can see. */
export function readTables(driver, businessId) {
  return inTransaction(driver, async ({ db, exec }) => {
    await exec("set local timezone = 'UTC'");
    if (businessId) await confineTo(db, businessId);
    const tables = {};
    for (const { name, belongsToBusiness } of await storedTables(db)) {
      if (businessId && !belongsToBusiness) continue;
      const { rows } = await db.execute(
        sql`select to_jsonb(t.*)::text as json from ${sql.identifier(name)} t`,
      );
      tables[name] = rows
        .map(({ json }) => json)
        .sort()
        .map((json) => JSON.parse(json));
    }
    return tables;
  });
}

import { getTableColumns, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { jsonRows } from '../src/data/json-rows';
import { migrate } from '../src/data/migrate';
import { users } from '../src/data/tables/accounts';
import { businesses } from '../src/data/tables/businesses';
import { items } from '../src/data/tables/items';
import { members } from '../src/data/tables/members';
import { shifts } from '../src/data/tables/shifts';
import { timeEntries } from '../src/data/tables/time-entries';
import { confineTo } from '../src/data/transaction';
import { embeddedDatabaseJobs } from '../src/jobs/embedded-database';
import { runDueJobs } from '../src/jobs/runner';
import { POSTGRES_URL } from './support/database';
import { readTables } from './support/tables';
import { startWorld } from './support/world';

const world = await startWorld();
const ours = await world.business();
const theirs = await (await world.demo()).call('GET /me');

const asSystem = (statement) => world.asSystem(async ({ db }) => (await db.execute(statement)).rows);
const asBusiness = (businessId, statement) =>
  world.asSystem(async ({ db }) => {
    await confineTo(db, businessId);
    return (await db.execute(statement)).rows;
  });
const asOurs = (statement) => asBusiness(ours.business.id, statement);
const failure = (code) => ({ cause: { code } });

describe('row-level security', () => {
  test('is forced on every table but those that exist outside any business', async () => {
    const open = await asSystem(sql`
      select relname from pg_class
      where relkind = 'r' and relnamespace = 'public'::regnamespace and not (relrowsecurity and relforcerowsecurity)`);
    expect(open.map(({ relname }) => relname).sort()).toEqual([
      'access_codes',
      'job_runs',
      'migrations',
      'password_resets',
      'sessions',
      'throttles',
      'users',
    ]);
  });

  test("shows a query without a filter only its own business's rows", async () => {
    const rows = Object.values(await readTables(world.server.driver, ours.business.id)).flat();
    expect(new Set(rows.map((row) => row.business_id ?? row.id))).toEqual(new Set([ours.business.id]));
  });

  test('shows nothing to an account without a business', async () => {
    expect(await asBusiness(null, sql`select id from members`)).toEqual([]);
  });

  test('keeps an update without a filter inside the business', async () => {
    expect(await asOurs(sql`update members set phone = '1' returning id`)).toEqual([{ id: ours.id }]);
  });

  test('refuses to move a row into another business', async () => {
    await expect(asOurs(sql`update members set business_id = ${theirs.business.id}`)).rejects.toMatchObject(
      failure('42501'),
    );
  });

  test("refuses a reference to another business's row", async () => {
    await ours.call('POST /invites', { body: {} });
    await expect(asOurs(sql`update invites set member_id = ${theirs.member.id}`)).rejects.toMatchObject(
      failure('23503'),
    );
  });

  test('is bypassed by no foreign key, since each includes the business', async () => {
    const plain = await asSystem(sql`
      select conname from pg_constraint join pg_class on pg_class.oid = confrelid
      where contype = 'f' and relrowsecurity and relname <> 'businesses'
        and pg_get_constraintdef(pg_constraint.oid) not like 'FOREIGN KEY (business_id, %'`);
    expect(plain).toEqual([]);
  });

  test.each(['users', 'sessions', 'password_resets', 'access_codes'])(
    'gives a business no access to %s',
    async (table) => {
      await expect(asOurs(sql`select from ${sql.identifier(table)}`)).rejects.toMatchObject(failure('42501'));
    },
  );

  test('ends with the transaction, also with one that fails', async () => {
    await expect(asOurs(sql`select 1 / 0`)).rejects.toThrow();
    expect(await asSystem(sql`select id from businesses`)).toHaveLength(2);
  });
});

test("no ordinary query can read through an overlap constraint's index, which would lose rows", async () => {
  const indexes = await asSystem(sql`
    select distinct 0 = all (indkey) and indpred is null as "isHidden" from pg_index where indisexclusion`);
  expect(indexes).toEqual([{ isHidden: true }]);
});

test('a transaction that swallowed an SQL error does not report success', async () => {
  const careless = world.asSystem(({ db }) => db.execute(sql`select 1 / 0`).catch(() => 'saved'));
  await expect(careless).rejects.toThrow('Could not commit');
  expect((await world.stranger.attempt('GET /health')).status).toBe(200);
});

test('a database from a newer release is refused', async () => {
  await asSystem(sql`insert into migrations values (9999)`);
  await expect(migrate(world.server.driver)).rejects.toThrow('newer release');
  await asSystem(sql`delete from migrations where number = 9999`);
});

test('a job runs once when it falls due, makes up a missed run once, and outlives one that fails', async () => {
  const [runs, errors] = [[], []];
  const jobs = [
    { name: 'broken', schedule: '0 4 * * *', run: () => Promise.reject(new Error('broken')) },
    { name: 'nightly', schedule: '0 4 * * *', run: async () => runs.push(world.clock.now().slice(8, 16)) },
  ];
  for (const time of ['06T10:00', '07T03:59', '07T04:00', '07T04:01', '11T09:00', '11T09:01']) {
    world.clock.set(`2027-01-${time}Z`);
    await Promise.all([1, 2, 3].map(() => runDueJobs(world.server, (error) => errors.push(error), jobs)));
  }
  expect(runs).toEqual(['06T10:00', '07T04:00', '11T09:00']);
  expect(errors).toHaveLength(3);
});

test.skipIf(POSTGRES_URL)(
  'upkeep counts a table that has grown, frees the room of deleted rows, and leaves small tables alone',
  async () => {
    const run = (job) => embeddedDatabaseJobs.find(({ name }) => name === job).run(world.server);
    const stateOf = async (table) =>
      (
        await asSystem(
          sql`select reltuples as rows, pg_relation_size(oid)::integer as bytes from pg_class where relname = ${table}`,
        )
      )[0];

    await asSystem(sql`insert into access_codes select generate_series(1, 20000)::text`);
    await run('analyze');
    expect((await stateOf('access_codes')).rows).toBeGreaterThanOrEqual(20_000);

    await asSystem(sql`delete from access_codes`);
    await run('vacuum');
    await run('checkpoint');
    expect(await stateOf('access_codes')).toEqual({ rows: 0, bytes: 0 });
    expect((await stateOf('password_resets')).rows).toBe(-1);
  },
);

describe('reading', () => {
  test.each(['UTC', 'Asia/Kolkata'])('gives the same instants and JSON rows in the timezone %s', (timezone) =>
    world.asSystem(async ({ db }) => {
      await db.execute(sql`select set_config('timezone', ${timezone}, true)`);
      for (const fraction of ['000', '100', '120', '007']) {
        const stored = `2027-01-06T23:59:50.${fraction}Z`;
        const [{ updatedAt }] = await db.update(shifts).set({ updatedAt: stored }).returning();
        expect(updatedAt).toBe(stored);
      }
      for (const table of [businesses, items, members, shifts, timeEntries, users]) {
        const asJson = () => db.select({ rows: jsonRows(getTableColumns(table)) }).from(table);
        expect(await asJson()).toEqual([{ rows: await db.select().from(table) }]);
        expect(await asJson().where(sql`false`)).toEqual([{ rows: [] }]);
      }
    }),
  );
});

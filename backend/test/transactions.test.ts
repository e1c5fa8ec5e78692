import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { DatabaseUnavailable } from '../src/data/driver';
import { together } from '../src/data/together';
import { inSteps } from '../src/data/transaction';
import { notAllowed } from '../src/services/refusal';
import { startWorld } from './support/world';

const { asSystem, server } = await startWorld();
await asSystem(({ db }) => db.execute(sql`create table marks (mark integer primary key)`));
beforeEach(() => asSystem(async ({ db }) => void (await db.execute(sql`delete from marks`))));

const send = (db, statement) => db.execute(statement).execute();
const mark = (db, number) => send(db, sql`insert into marks values (${number})`);
const marksIn = async ({ db }) =>
  (await send(db, sql`select mark from marks order by 1`)).rows.map((row) => row.mark);
const DUPLICATE = { cause: { code: '23505' } };

describe('a write that is sent ahead', () => {
  test('is seen by the next query, and is committed without one', async () => {
    await asSystem(async ({ db, sendAhead }) => {
      sendAhead(mark(db, 1));
      expect(await marksIn({ db })).toEqual([1]);
      sendAhead(mark(db, 2));
    });
    expect(await asSystem(marksIn)).toEqual([1, 2]);
  });

  test.each([
    ['the commit', () => {}],
    ['another query', marksIn],
    ['a refusal that keeps its writes', () => Promise.reject(notAllowed().keepingWrites())],
  ])('fails the transaction with its own error when %s follows', async (_, next) => {
    const work = asSystem(async (scope) => {
      for (const number of [1, 1, 2]) scope.sendAhead(mark(scope.db, number));
      await next(scope);
    });
    await expect(work).rejects.toMatchObject(DUPLICATE);
    expect(await asSystem(marksIn)).toEqual([]);
  });

  test('stops the commit even if it never reached the database', async () => {
    const work = asSystem(async ({ db, sendAhead }) => {
      sendAhead(mark(db, 1));
      sendAhead(mark(db, sql.placeholder('forgotten')));
    });
    await expect(work).rejects.toThrow();
    expect(await asSystem(marksIn)).toEqual([]);
  });

  test('is taken back by a later refusal', async () => {
    const work = asSystem(async ({ db, sendAhead }) => {
      sendAhead(mark(db, 1));
      throw notAllowed();
    });
    await expect(work).rejects.toMatchObject({ code: 'not_allowed' });
    expect(await asSystem(marksIn)).toEqual([]);
  });

  test('has the work tried again after a deadlock', async () => {
    let attempts = 0;
    await asSystem(async ({ db, sendAhead }) => {
      sendAhead(mark(db, ++attempts));
      if (attempts === 1) sendAhead(send(db, sql`do $$ begin raise deadlock_detected; end $$`));
    });
    expect(await asSystem(marksIn)).toEqual([2]);
  });
});

test('queries that travel together report the one that failed, not those that it took along', async () => {
  const work = asSystem(({ db }) =>
    together(
      mark(db, 1).then(() => mark(db, 2)),
      mark(db, 1),
    ),
  );
  await expect(work).rejects.toMatchObject(DUPLICATE);
});

test.each([
  ['ahead', ({ sendAhead }, query) => sendAhead(query)],
  ['together with others', (_, query) => together(query)],
])('a query that has not been sent cannot travel %s', async (_, pass) => {
  const work = asSystem(async (scope) => pass(scope, scope.db.execute(sql`insert into marks values (1)`)));
  await expect(work).rejects.toThrow('Send the query first');
  expect(await asSystem(marksIn)).toEqual([]);
});

test('no work runs after a `begin` that failed', async () => {
  const driver = {
    withConnection: (work) =>
      server.driver.withConnection((connection) =>
        work({ ...connection, begin: () => connection.exec('select 1 / 0') }),
      ),
  };
  const work = vi.fn();
  await expect(inSteps(driver, { enter: marksIn, work })).rejects.toThrow(DatabaseUnavailable);
  expect(work).not.toHaveBeenCalled();
});

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@shift/domain/calendar';
import { HEADERS } from '@shift/domain/headers';
import { expect, test } from 'vitest';
import { stockOf } from './support/stock';
import { startWorld } from './support/world';

const world = await startWorld();

async function shelf() {
  const owner = stockOf(await world.business());
  return { owner, butter: await owner.add({ quantity: 10 }) };
}

const keyed = (key = randomUUID()) => ({ [HEADERS.editId]: key });
const takeTwo = (person, item, headers) =>
  person.attempt('POST /inventory/movements', { body: { itemId: item.id, kind: 'use', amount: 2 }, headers });

test('a write that is sent again gets the first answer and changes nothing', async () => {
  const { owner, butter } = await shelf();
  const headers = keyed();
  const [first, second] = [await takeTwo(owner, butter, headers), await takeTwo(owner, butter, headers)];
  expect([second.status, second.body]).toEqual([201, first.body]);
  expect(second.headers.get(HEADERS.changed)).toContain('inventory.changed');
  expect(await owner.quantityOf(butter)).toBe(8);
});

test('twenty copies that arrive together count once', async () => {
  const { owner, butter } = await shelf();
  const headers = keyed();
  const answers = await Promise.all(Array.from({ length: 20 }, () => takeTwo(owner, butter, headers)));
  expect(new Set(answers.map(({ body }) => body.movement.id)).size).toBe(1);
  expect(await owner.quantityOf(butter)).toBe(8);
});

test("a create's own id serves as its key, before any rule could refuse the copy", async () => {
  const owner = await world.business();
  const body = {
    id: randomUUID(),
    memberId: owner.id,
    start: '2027-01-08T09:00:00Z',
    end: '2027-01-08T17:00:00Z',
  };
  expect(await owner.call('POST /shifts', { body })).toEqual(await owner.call('POST /shifts', { body }));

  await owner.call('DELETE /shifts/:id', { params: body });
  await owner.call('POST /shifts', { body });
  expect(await owner.call('GET /shifts')).toEqual([]);
});

test('a late copy of an edit does not undo a newer one', async () => {
  const { owner, butter } = await shelf();
  const headers = keyed();
  await owner.change(butter, { name: 'Salted butter' }, headers);
  await owner.change(butter, { name: 'Irish butter' }, keyed());
  await owner.change(butter, { name: 'Salted butter' }, headers);
  expect((await owner.read(butter)).name).toBe('Irish butter');
});

test("a key belongs to its sender, so nobody gets a colleague's answer", async () => {
  const { owner, butter } = await shelf();
  const employee = await world.hire(owner);
  const headers = keyed();
  await takeTwo(owner, butter, headers);
  expect((await takeTwo(employee, butter, headers)).body.movement).toMatchObject({
    memberId: employee.id,
    quantity: 6,
  });
});

test('a refused write is not remembered', async () => {
  const { owner } = await shelf();
  const [flour, headers] = [{ id: randomUUID() }, keyed()];
  expect((await takeTwo(owner, flour, headers)).status).toBe(404);
  await owner.add({ ...flour, name: 'Flour', quantity: 5 });
  expect((await takeTwo(owner, flour, headers)).body.item.quantity).toBe(3);
});

test('a copy still changes nothing after its stored answer has been erased', async () => {
  const { owner, butter } = await shelf();
  const headers = keyed();
  await takeTwo(owner, butter, headers);
  world.clock.advance(30 * DAY_MS);
  await world.runJobs();
  expect(await takeTwo(owner, butter, headers)).toMatchObject({
    status: 201,
    body: { id: headers[HEADERS.editId] },
  });
  expect(await owner.quantityOf(butter)).toBe(8);
});

test('a key that is no UUID is refused by name', async () => {
  const { owner, butter } = await shelf();
  expect((await takeTwo(owner, butter, keyed('1'))).error.fields).toHaveProperty(HEADERS.editId);
});

import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@shift/domain/calendar';
import { HEADERS } from '@shift/domain/headers';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { shoppingOf } from './support/shopping';
import { START, startWorld } from './support/world';

const world = await startWorld();
const later = () => world.clock.advance(5 * MINUTE_MS);
const madeAt = (instant) => ({ [HEADERS.editedAt]: instant, [HEADERS.deviceTime]: world.clock.now() });

let owner;
const hireManager = async () =>
  shoppingOf(await world.hire(owner, { role: 'manager', permissions: ['inventory'] }));
beforeEach(async () => void (owner = shoppingOf(await world.business())));

describe('filling the list', () => {
  test.each([
    ['minimum 3, target 5 and quantity 1', { minQuantity: 3, targetQuantity: 5, quantity: 1 }, 4],
    ['4 short in packs of 12', { minQuantity: 6, quantity: 2, packSize: 12 }, 12],
    ['0.2 short in packs of 0.1', { minQuantity: 0.3, quantity: 0.1, packSize: 0.1 }, 0.2],
  ])('suggests the right amount for %s', async (_, fields, amount) => {
    const item = await owner.add(fields);
    expect(await owner.fill()).toMatchObject([{ itemId: item.id, amount, ticked: false }]);
    expect((await owner.read(item)).onShoppingList).toBe(true);
  });

  test('suggests 3 when 18 are short and 15 are on order, and nothing once the orders cover it', async () => {
    const item = await owner.add({ minQuantity: 20, quantity: 2 });
    await owner.order([await owner.put(item, 15)]);
    const rest = await owner.fill();
    expect(rest).toMatchObject([{ amount: 3 }]);
    await owner.order(rest);
    expect(await owner.fill()).toEqual([]);
  });

  test('leaves out items that are archived or just at their minimum', async () => {
    await owner.add({ minQuantity: 3, quantity: 3 });
    await owner.add({ name: 'Lard', minQuantity: 3, archived: true });
    expect(await owner.fill()).toEqual([]);
  });

  test('makes one line of 3 from 2 and 1, which adding all low items twice does not change', async () => {
    const butter = await owner.add({ minQuantity: 10 });
    await owner.put(butter, 2);
    await owner.put(butter, 1);
    await owner.fill();
    expect(await owner.fill()).toMatchObject([{ itemId: butter.id, amount: 3 }]);
  });

  test('merges the lines of two phones that add an item at once, and either can tick it', async () => {
    const [manager, butter] = [await hireManager(), await owner.add()];
    const lines = [1, 2].map(() => ({ id: randomUUID(), itemId: butter.id, amount: 4 }));
    await Promise.all([owner.putLines(lines[0]), manager.putLines(lines[1]), owner.fill()]);
    expect((await manager.tick(lines[1])).status).toBe(204);
    expect((await owner.tick(lines[0])).status).toBe(204);
    expect(await owner.list()).toMatchObject([{ amount: 4, ticked: true }]);
  });

  test('takes the tick off a line when more is added', async () => {
    const butter = await owner.add();
    await owner.tick(await owner.put(butter, 2));
    expect(await owner.put(butter, 1)).toMatchObject({ amount: 3, ticked: false });
  });

  test.each([{}, { text: ' ' }, { text: 'Ice', amount: 0 }, { text: 'Ice', itemId: randomUUID() }])(
    'refuses the line %j',
    async (body) => {
      expect((await owner.attempt('POST /shopping-list', { body })).status).toBe(400);
    },
  );

  test('refuses more notes than the limit', async () => {
    await owner.putLines(
      ...Array.from({ length: 200 }, () => ({ id: randomUUID(), text: 'Ice', amount: 1 })),
    );
    expect((await owner.attempt('POST /shopping-list', { body: { text: 'Ice' } })).error.code).toBe(
      'too_many_notes',
    );
  });
});

describe('editing the list', () => {
  test('an offline tick survives a later change of the amount, but not a later untick', async () => {
    const manager = await hireManager();
    const line = await owner.put(await owner.add(), 2);
    later();
    await owner.changeLine(line, { amount: 5 });
    await manager.tick(line, madeAt(START));
    expect(await owner.list()).toMatchObject([{ amount: 5, ticked: true, tickedAt: START }]);
    await owner.changeLine(line, { ticked: false });
    await manager.tick(line, madeAt(START));
    expect(await owner.list()).toMatchObject([{ ticked: false }]);
  });

  test('the later of two amounts wins, and the loser is told', async () => {
    const manager = await hireManager();
    const line = await owner.put(await owner.add(), 2);
    later();
    await owner.changeLine(line, { amount: 5 });
    const { headers } = await manager.changeLine(line, { amount: 9 }, madeAt(START));
    expect(headers.get(HEADERS.conflict)).toBe('lost');
    expect(await owner.list()).toMatchObject([{ amount: 5 }]);
  });

  test('clearing books nothing, and Undo brings the lines back as they were', async () => {
    const butter = await owner.add({ quantity: 1 });
    await owner.tick(await owner.put(butter, 2));
    await owner.tick(await owner.call('POST /shopping-list', { body: { text: 'Candles' } }));
    const before = await owner.list();
    await owner.clear();
    expect(await owner.list()).toEqual([]);
    expect(await owner.read(butter)).toMatchObject({ quantity: 1, onShoppingList: false });
    await owner.putLines(...before);
    expect(await owner.list()).toEqual(before);
  });

  test('Undo leaves a cleared line alone once its item is listed anew', async () => {
    const butter = await owner.add();
    const cleared = await owner.put(butter, 2);
    await owner.clear([cleared]);
    await owner.put(butter, 7);
    await owner.putLines(cleared);
    expect(await owner.list()).toMatchObject([{ amount: 7 }]);
  });

  test('a change reaches managers live, and employees hear only of the item', async () => {
    const butter = await owner.add();
    const [manager, employee] = [
      await (await hireManager()).listen(),
      await (await world.hire(owner)).listen(),
    ];
    await owner.put(butter, 2);
    await vi.waitFor(() => {
      expect(manager.events).toContainEqual({ type: 'shopping.changed', id: null });
      expect(employee.events).toContainEqual({ type: 'inventory.changed', id: butter.id });
    });
    expect(employee.events.map(({ type }) => type)).not.toContain('shopping.changed');
    [manager, employee].forEach(({ socket }) => socket.close());
  });
});

describe('finishing shopping', () => {
  let milk, line;
  beforeEach(async () => {
    milk = await owner.add({ name: 'Milk', quantity: 2 });
    line = await owner.put(milk, 24);
    await owner.tick(line);
  });

  test('books the ticked lines and keeps the others', async () => {
    const butter = await owner.add();
    await owner.put(butter, 3);
    expect(await owner.finish()).toEqual({ booked: 1 });
    expect(await owner.read(milk)).toMatchObject({ quantity: 26, onShoppingList: false });
    expect(await owner.list()).toMatchObject([{ itemId: butter.id }]);
  });

  test.each([0, 1])(
    'gives 26, never 50 or 74, when 26 are counted and two phones then finish (%i pauses)',
    async (pauses) => {
      const manager = await hireManager();
      if (pauses) later();
      await owner.book(milk, 'count', 26);
      if (pauses) later();
      await Promise.all([owner.finish([line]), manager.finish([line])]);
      expect(await owner.quantityOf(milk)).toBe(26);
      expect((await owner.historyOf(milk)).map(({ kind }) => kind)).toEqual(['count', 'receive']);
    },
  );

  test('gives 26 also when the count syncs only afterwards', async () => {
    later();
    const countedAt = world.clock.now();
    later();
    await owner.finish();
    await owner.book(milk, 'count', 26, { occurredAt: countedAt });
    expect(await owner.quantityOf(milk)).toBe(26);
  });

  test('adds the goods on top of a count that did not hold them', async () => {
    later();
    await owner.book(milk, 'count', 1);
    await owner.finish([{ ...line, alreadyCounted: false }]);
    expect(await owner.quantityOf(milk)).toBe(25);
  });

  test('a phone that was offline neither books the line again nor touches the next one', async () => {
    const manager = await hireManager();
    await owner.finish();
    await owner.put(milk, 6);
    await manager.tick(line);
    expect(await manager.finish([line])).toEqual({ booked: 0 });
    await manager.putLines(line);
    expect(await owner.quantityOf(milk)).toBe(26);
    expect(await owner.list()).toMatchObject([{ amount: 6, ticked: false }]);
  });

  test('books what was bought even if a colleague cleared the line meanwhile', async () => {
    await (await hireManager()).clear([line]);
    await owner.finish([line]);
    await owner.finish([line]);
    expect(await owner.quantityOf(milk)).toBe(26);
  });

  test('keeps on the list what a colleague added meanwhile', async () => {
    await (await hireManager()).put(milk, 6);
    await owner.finish([line]);
    expect(await owner.quantityOf(milk)).toBe(26);
    expect(await owner.list()).toMatchObject([{ amount: 6, ticked: false }]);
  });
});

test('the demo has a list under way, an order to receive and a low item left to add', async () => {
  const visitor = shoppingOf(await world.demo('de'));
  const list = await visitor.list();
  expect(list.filter(({ ticked }) => ticked)).toHaveLength(2);
  expect(await visitor.orders()).toHaveLength(1);
  expect((await visitor.fill()).length).toBeGreaterThan(list.length);
});

import { randomUUID } from 'node:crypto';
import { addMs, DAY_MS, MINUTE_MS } from '@shift/domain/calendar';
import { outlooksAt } from '@shift/domain/inventory/forecast';
import { STOCK_LIMITS } from '@shift/domain/inventory/limits';
import { shelfOf } from '@shift/domain/inventory/shelves';
import { beforeEach, describe, expect, test } from 'vitest';
import { lockItem, saveItems } from '../src/services/inventory/item-store';
import { tenantTransaction } from '../src/services/transactions';
import { POSTGRES_URL } from './support/database';
import { stockOf } from './support/stock';
import { START, startWorld } from './support/world';

const world = await startWorld();
const hire = async (file) => stockOf(await world.hire(owner, file));
const changes = (cursor) => owner.call('GET /inventory/changes', { query: { cursor } });

let owner;
beforeEach(async () => {
  owner = stockOf(await world.business());
});

describe('items', () => {
  test('needs nothing but a name', async () => {
    expect(await owner.add({ name: ' Salt ' })).toMatchObject({
      name: 'Salt',
      quantity: 0,
      low: false,
      onShoppingList: false,
      placements: [],
    });
  });

  test('leaves alone what a change does not name, and books a new quantity as a count', async () => {
    const fields = { unit: 'g', packSize: 250, packPriceCents: 189, barcode: '0049000028911' };
    const butter = await owner.add({ ...fields, quantity: 500 });
    expect(await owner.change(butter, { name: 'Ghee', quantity: 750 })).toMatchObject({
      ...fields,
      name: 'Ghee',
      quantity: 750,
    });
    expect(await owner.historyOf(butter)).toMatchObject([{ kind: 'count', amount: 750, expected: 500 }]);
  });

  test.each([
    { name: ' ' },
    { quantity: -1 },
    { quantity: 1e12 },
    { minQuantity: '4' },
    { packSize: 0.0001 },
    { packPriceCents: 1.5 },
  ])('refuses %j at its field', async (fields) => {
    const { status, error } = await owner.attempt('POST /inventory/items', {
      body: { name: 'Salt', ...fields },
    });
    expect([status, Object.keys(error.fields)]).toEqual([400, Object.keys(fields)]);
  });

  test('keeps the later of two edits, whichever arrives first', async () => {
    const manager = await hire({ role: 'manager' });
    const butter = await owner.add();
    world.clock.advance(10 * MINUTE_MS);
    await owner.change(butter, { minQuantity: 5 });
    const earlier = { 'x-edited-at': addMs(START, MINUTE_MS), 'x-seen-version': butter.updatedAt };
    expect((await manager.change(butter, { minQuantity: 9 }, earlier)).minQuantity).toBe(5);
  });

  test('takes later use off a quantity that was edited offline', async () => {
    const butter = await owner.add({ quantity: 10 });
    await owner.book(butter, 'use', 2);
    const edited = await owner.change(butter, { quantity: 8 }, { 'x-edited-at': addMs(START, -MINUTE_MS) });
    expect(edited.quantity).toBe(6);
  });

  test('shows an employee the stock without prices, and lets them change no item', async () => {
    const employee = await hire();
    const butter = await owner.add({ quantity: 5, packPriceCents: 189 });
    const seen = [
      ...(await employee.call('GET /inventory/items')),
      ...(await employee.call('GET /inventory/changes')).items,
      (await employee.book(butter, 'use', 1)).item,
    ];
    expect(seen.map((item) => item.packPriceCents)).toEqual([null, null, null]);
    await expect(employee.add()).rejects.toThrow('403');
    await expect(employee.change(butter, { quantity: 9 })).rejects.toThrow('403');
  });

  test("cannot reach another business's items, areas or movements", async () => {
    const other = stockOf(await world.business());
    const [butter, cellar] = [await owner.add({ quantity: 5 }), await owner.addArea('Cellar')];
    const { movement } = await owner.book(butter, 'use', 1);
    await expect(other.historyOf(butter)).rejects.toThrow('404');
    await expect(other.book(butter, 'use', 1)).rejects.toThrow('404');
    await expect(other.undo(movement)).rejects.toThrow('404');
    await expect(other.add({ areaIds: [cellar.id] })).rejects.toThrow('404');
    expect(await other.call('GET /inventory/items')).toEqual([]);
  });
});

describe('areas', () => {
  const namesIn = async (area) =>
    shelfOf(area?.id ?? null, await owner.call('GET /inventory/items')).map(({ name }) => name);

  test('keeps a shelf order for each area, with new items at the end', async () => {
    const [bar, cellar] = [await owner.addArea('Bar'), await owner.addArea('Cellar')];
    const pils = await owner.add({ name: 'Pils', areaIds: [bar.id, cellar.id] });
    const cola = await owner.add({ name: 'Cola', areaIds: [bar.id, cellar.id] });
    const gin = await owner.add({ name: 'Gin' });
    const arrange = (body) => owner.call('PUT /inventory/areas/:id/shelf', { params: bar, body });

    await arrange({ itemIds: [cola.id, gin.id] });
    await owner.change(cola, { areaIds: [cellar.id, bar.id] });
    expect(await namesIn(bar)).toEqual(['Cola', 'Gin', 'Pils']);
    await arrange({ itemIds: [pils.id], removedIds: [cola.id] });
    expect(await namesIn(bar)).toEqual(['Pils', 'Gin']);
    expect(await namesIn(cellar)).toEqual(['Pils', 'Cola']);
  });

  test('keeps the items of an area that is renamed and then removed', async () => {
    const bar = await owner.addArea('Bar');
    await owner.add({ name: 'Gin', areaIds: [bar.id] });
    await owner.call('PATCH /inventory/areas/:id', { params: bar, body: { name: 'Counter' } });
    expect(await owner.call('GET /inventory/areas')).toMatchObject([{ name: 'Counter' }]);
    await owner.call('DELETE /inventory/areas/:id', { params: bar });
    expect(await namesIn(null)).toEqual(['Gin']);
  });

  test('holds the limit when many are added at once', async () => {
    const tries = Array.from({ length: STOCK_LIMITS.areas + 3 }, (_, index) =>
      owner.attempt('POST /inventory/areas', { body: { name: `Shelf ${index}` } }),
    );
    const refused = (await Promise.all(tries)).filter(({ error }) => error?.code === 'too_many_areas');
    expect(refused).toHaveLength(3);
  });
});

describe('low stock', () => {
  test('warns once of an item that is created low, and once of a raised minimum', async () => {
    const created = await owner.add({ quantity: 0, minQuantity: 3 });
    const raised = await owner.change(await owner.add({ quantity: 5, minQuantity: 4 }), { minQuantity: 6 });
    await owner.change(raised, { minQuantity: 7 });
    expect([created.low, raised.low]).toEqual([true, true]);
    expect((await owner.told('low_stock')).map(({ itemId }) => itemId).sort()).toEqual(
      [created.id, raised.id].sort(),
    );
  });

  test('warns twice when the quantity goes 5, 3, 2, 6, 3 around a minimum of 4', async () => {
    const butter = await owner.add({ quantity: 5, minQuantity: 4 });
    for (const amount of [3, 2, 6, 3]) await owner.book(butter, 'count', amount);
    expect(await owner.told('low_stock')).toHaveLength(2);
  });

  test('tells each manager once, and no employee, when twenty uses cross the minimum together', async () => {
    const [manager, employee] = [await hire({ role: 'manager' }), await hire()];
    const butter = await owner.add({ quantity: 25, minQuantity: 15 });
    await Promise.all(Array.from({ length: 20 }, () => employee.book(butter, 'use', 1)));
    expect(await owner.quantityOf(butter)).toBe(5);
    const told = await Promise.all([owner, manager, employee].map((person) => person.told('low_stock')));
    expect(told.map(({ length }) => length)).toEqual([1, 1, 0]);
  });

  test('does not warn of a dip that lies in the past', async () => {
    const butter = await owner.add({ quantity: 5, minQuantity: 4 });
    await owner.book(butter, 'receive', 10);
    await owner.book(butter, 'use', 3, { occurredAt: addMs(START, -MINUTE_MS) });
    expect(await owner.told('low_stock')).toEqual([]);
  });

  test('judges a new minimum together with the count that comes with it', async () => {
    await owner.change(await owner.add({ quantity: 5, minQuantity: 4 }), { quantity: 20, minQuantity: 10 });
    expect(await owner.told('low_stock')).toEqual([]);
  });

  test('never warns of an archived item, until it is restored', async () => {
    const butter = await owner.change(await owner.add({ quantity: 5, minQuantity: 4 }), { archived: true });
    expect((await owner.book(butter, 'use', 3)).item.low).toBe(false);
    expect(await owner.call('GET /inventory/items')).toEqual([]);
    expect((await owner.change(butter, { archived: false })).low).toBe(true);
    expect(await owner.told('low_stock')).toHaveLength(1);
  });

  test("takes an employee's word that an item is running out, lists it and tells the managers, once", async () => {
    const employee = await hire();
    const milk = await owner.add({ quantity: 20, minQuantity: 6, targetQuantity: 24, packSize: 12 });
    const report = { params: milk, body: { id: randomUUID(), left: 2 } };
    await employee.call('POST /inventory/items/:id/running-out', report);
    await employee.call('POST /inventory/items/:id/running-out', report);
    expect(await owner.read(milk)).toMatchObject({ quantity: 2, low: true, onShoppingList: true });
    expect(await owner.call('GET /shopping-list')).toMatchObject([{ itemId: milk.id, amount: 24 }]);
    expect(await owner.told('running_out')).toMatchObject([{ itemId: milk.id, reporterId: employee.id }]);
  });
});

describe('warnings ahead of time', () => {
  async function usingTwoADay(deliveryDays) {
    const supplier = await owner.call('POST /suppliers', {
      body: { name: `Day ${deliveryDays}`, deliveryDays },
    });
    const beans = await owner.add({ name: 'Beans', supplierId: supplier.id });
    await owner.book(beans, 'count', 6, { occurredAt: addMs(START, -7 * DAY_MS) });
    const { movement } = await owner.book(beans, 'count', 4);
    await owner.book(beans, 'receive', 12, { occurredAt: addMs(START, -5 * DAY_MS) });
    return { beans, lastCount: movement };
  }

  test('learns daily use from counts and a delivery that is booked late, and forgets it with an undone count', async () => {
    const { beans, lastCount } = await usingTwoADay([]);
    expect(await owner.read(beans)).toMatchObject({ dailyUse: 2, runsOutAt: addMs(START, 2 * DAY_MS) });
    expect((await owner.book(beans, 'receive', 6)).item.runsOutAt).toBe(addMs(START, 5 * DAY_MS));
    expect((await owner.undo(lastCount)).item).toMatchObject({ dailyUse: null, runsOutAt: null });
  });

  test('warns once on Wednesday of what ends on Friday and comes on Monday, but not if it comes on Thursday', async () => {
    const { beans } = await usingTwoADay([1]);
    await usingTwoADay([4]);
    await world.runJobs();
    world.clock.advance(120 * MINUTE_MS);
    await world.runJobs();
    expect(await owner.told('runs_out_soon')).toMatchObject([{ itemId: beans.id, daysLeft: 2 }]);
  });
});

describe('other devices', () => {
  test('hear of a change, and fetch that item alone', async () => {
    const [butter] = [await owner.add({ quantity: 5 }), await owner.add({ name: 'Salt' })];
    const { events, socket } = await (await hire()).listen();
    const first = await changes();
    await owner.book(butter, 'use', 1);
    await expect.poll(() => events).toContainEqual({ type: 'inventory.changed', id: butter.id });
    socket.close();

    const second = await changes(first.cursor);
    expect(second).toMatchObject({ complete: false, items: [{ id: butter.id, quantity: 4 }] });
    expect((await changes(second.cursor)).items).toEqual([]);
  });

  test.each(['nonsense', 'restored_1', '_'])('get the whole list for the cursor "%s"', async (cursor) => {
    await owner.add();
    expect(await changes(cursor)).toMatchObject({ complete: true, items: [{ name: 'Butter' }] });
  });

  test.runIf(POSTGRES_URL)('miss no write that commits after a later one', async () => {
    const [butter, salt] = [await owner.add(), await owner.add({ name: 'Salt' })];
    const { cursor } = await tenantTransaction(world.server, owner.business.id, async (tenant) => {
      await saveItems(tenant, [{ ...(await lockItem(tenant, butter.id)), name: 'Ghee' }]);
      await owner.book(salt, 'receive', 1);
      return changes();
    });
    expect((await changes(cursor)).items).toMatchObject([{ name: 'Ghee' }]);
  });
});

test.each([0, 4, 5])(
  'fills a demo that opens %d days after a Wednesday with six weeks of believable stock',
  async (days) => {
    world.clock.advance(days * DAY_MS);
    const now = world.clock.now();
    const visitor = stockOf(await world.demo('en'));
    const items = await visitor.call('GET /inventory/items');
    expect(items).toHaveLength(120);
    expect(items.filter(({ low }) => low)).toHaveLength(6);
    expect(items.filter(({ dailyUse, needsCount }) => dailyUse === null || needsCount)).toEqual([]);

    const coffee = items.find(({ name }) => name === 'Filter coffee');
    expect([coffee.low, outlooksAt(now, 'Europe/Berlin')(coffee).runsOutFirst]).toEqual([false, true]);
    const history = await visitor.historyOf(coffee);
    expect(history.filter(({ kind }) => kind === 'count')).toHaveLength(6);
    expect(history[0].quantity).toBe(coffee.quantity);
    expect(history[0].occurredAt < now).toBe(true);
  },
);

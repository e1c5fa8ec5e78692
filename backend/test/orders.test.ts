import { MINUTE_MS } from '@shift/domain/calendar';
import { HEADERS } from '@shift/domain/headers';
import { beforeEach, describe, expect, test } from 'vitest';
import { shoppingOf } from './support/shopping';
import { startWorld } from './support/world';

const world = await startWorld();
const later = () => world.clock.advance(5 * MINUTE_MS);

let owner;
const hireManager = async () =>
  shoppingOf(await world.hire(owner, { role: 'manager', permissions: ['inventory'] }));
beforeEach(async () => void (owner = shoppingOf(await world.business())));

describe('an order', () => {
  let brewery, pils, line, order;
  const arrived = (amount, more) => [{ ...order.lines[0], arrived: amount, ...more }];
  beforeEach(async () => {
    brewery = await owner.addSupplier({ deliveryDays: [5, 2, 5] });
    pils = await owner.add({ name: 'Pils', quantity: 10, packSize: 20, supplierId: brewery.id });
    line = await owner.put(pils, 100);
    order = await owner.order([line], brewery);
    later();
  });

  test('takes its lines off the list and counts them as on order', async () => {
    expect(await owner.list()).toEqual([]);
    expect(await owner.read(pils)).toMatchObject({
      onOrder: 100,
      onShoppingList: false,
      deliveryDays: [2, 5],
    });
    expect(await owner.orders()).toEqual([order]);
  });

  test('cannot be placed twice', async () => {
    expect((await owner.attempt('POST /orders', { body: { lines: [line] } })).error.code).toBe(
      'already_ordered',
    );
    expect(await owner.finish([line])).toEqual({ booked: 0 });
  });

  test('is booked once when two phones say that all arrived', async () => {
    const manager = await hireManager();
    await Promise.all([owner.receive(order), manager.receive(order)]);
    expect(await owner.read(pils)).toMatchObject({ quantity: 110, onOrder: 0 });
    expect(await owner.orders()).toEqual([]);
  });

  test('keeps a shortfall coming, books the short delivery once, and takes the rest later', async () => {
    await owner.receive(order, { lines: arrived(60), shortfall: 'coming' });
    const again = await (await hireManager()).receive(order, { lines: arrived(60), shortfall: 'coming' });
    expect(again.headers.get(HEADERS.conflict)).toBe('lost');
    expect(await owner.read(pils)).toMatchObject({ quantity: 70, onOrder: 40 });
    await owner.receive(order);
    expect(await owner.read(pils)).toMatchObject({ quantity: 110, onOrder: 0 });
  });

  test('puts a shortfall back on the list, on top of what is listed', async () => {
    await owner.put(pils, 20);
    await owner.receive(order, { lines: arrived(60), shortfall: 'relist' });
    expect(await owner.read(pils)).toMatchObject({ quantity: 70, onOrder: 0 });
    expect(await owner.list()).toMatchObject([{ itemId: pils.id, amount: 60 }]);
  });

  test('takes more than was ordered', async () => {
    await owner.receive(order, { lines: arrived(120), shortfall: 'relist' });
    expect(await owner.read(pils)).toMatchObject({ quantity: 130, onOrder: 0, onShoppingList: false });
  });

  test('is cancelled without a movement, and can then be placed again', async () => {
    await owner.receive(order, { lines: arrived(0), shortfall: 'relist' });
    expect(await owner.historyOf(pils)).toEqual([]);
    await owner.order(await owner.list(), brewery);
    expect((await owner.read(pils)).onOrder).toBe(100);
  });

  test.each([
    [true, 108, 108],
    [false, 8, 108],
  ])(
    'with goods already counted: %s, a count of %i ends at %i',
    async (alreadyCounted, counted, quantity) => {
      await owner.book(pils, 'count', counted);
      later();
      await owner.receive(order, { lines: arrived(100, { alreadyCounted }) });
      expect(await owner.quantityOf(pils)).toBe(quantity);
    },
  );

  test('is not added to a running stocktake that already holds it', async () => {
    await owner.countPart(pils, null, 108);
    later();
    await owner.receive(order, { lines: arrived(100, { alreadyCounted: true }) });
    await owner.finishCount();
    expect(await owner.quantityOf(pils)).toBe(108);
  });

  test('keeps its supplier from being deleted until it has arrived', async () => {
    const remove = () => owner.attempt('DELETE /suppliers/:id', { params: { id: brewery.id } });
    expect((await remove()).error.code).toBe('supplier_has_orders');
    await owner.receive(order);
    await owner.call('POST /shopping-list', { body: { text: 'Coasters', supplierId: brewery.id } });
    expect((await remove()).status).toBe(204);
    expect(await owner.read(pils)).toMatchObject({ supplierId: null, deliveryDays: [] });
    expect(await owner.list()).toMatchObject([{ text: 'Coasters', supplierId: null }]);
  });

  test("new delivery days reach the devices that hold the supplier's items", async () => {
    const { cursor } = await owner.call('GET /inventory/changes');
    await owner.call('PATCH /suppliers/:id', { params: { id: brewery.id }, body: { deliveryDays: [1] } });
    const { items } = await owner.call('GET /inventory/changes', { query: { cursor } });
    expect(items).toMatchObject([{ id: pils.id, deliveryDays: [1] }]);
  });

  test('is out of reach for employees and for other businesses', async () => {
    const employee = await world.hire(owner);
    for (const endpoint of [
      'GET /shopping-list',
      'GET /orders',
      'GET /suppliers',
      'POST /shopping-list/finish',
    ]) {
      expect((await employee.attempt(endpoint)).status).toBe(403);
    }
    const rival = shoppingOf(await world.business());
    expect(await rival.orders()).toEqual([]);
    expect((await rival.receive(order)).status).toBe(404);
    expect((await rival.tick(line)).status).toBe(404);
    for (const body of [
      { itemId: pils.id, amount: 1 },
      { text: 'Ice', supplierId: brewery.id },
    ]) {
      expect((await rival.attempt('POST /shopping-list', { body })).status).toBe(404);
    }
  });
});

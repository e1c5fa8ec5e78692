import { item as itemSchema } from '@shift/domain/api/items';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { lockItem, saveItems } from '../src/services/inventory/item-store';
import { findItems } from '../src/services/inventory/item-views';
import { tenantTransaction } from '../src/services/transactions';
import { POSTGRES_URL } from './support/database';
import { shoppingOf } from './support/shopping';
import { startWorld } from './support/world';

const world = await startWorld();
let owner;

beforeEach(async () => {
  owner = shoppingOf(await world.business());
});

const inBusiness = (work) => tenantTransaction(world.server, owner.business.id, work);
const byId = (items) => items.toSorted((one, other) => one.id.localeCompare(other.id));
const namesSeenBy = async (person) => (await person.call('GET /inventory/items')).map(({ name }) => name);

async function expectListsToMatchTheTables() {
  const stored = byId(await inBusiness(findItems));
  const archived = await owner.call('GET /inventory/items', { query: { archived: true } });
  expect(byId([...(await owner.items()), ...archived])).toEqual(stored);
  expect(byId((await owner.call('GET /inventory/changes')).items)).toEqual(stored);
}

test('a kept list shows every kind of write at once', async () => {
  async function seen(write) {
    const answer = await write;
    expect(answer?.error).toBeUndefined();
    await expectListsToMatchTheTables();
    return answer;
  }
  const [bar, brewery] = [await seen(owner.addArea('Bar')), await owner.addSupplier()];
  const pils = await seen(owner.add({ name: 'Pils', quantity: 9, minQuantity: 5, supplierId: brewery.id }));
  await seen(owner.change(pils, { name: 'Helles', packPriceCents: 1800 }));
  await seen(owner.undo((await seen(owner.book(pils, 'use', 6))).movement));
  await seen(owner.countPart(pils, null, 2).then(owner.finishCount));
  await seen(owner.call('PUT /inventory/areas/:id/shelf', { params: bar, body: { itemIds: [pils.id] } }));
  await seen(owner.call('DELETE /inventory/areas/:id', { params: bar }));
  await seen(owner.call('PATCH /suppliers/:id', { params: brewery, body: { deliveryDays: [2, 5] } }));
  await seen(owner.fill());
  await seen(owner.clear(await owner.list()));
  await seen(owner.finish([await seen(owner.put(pils, 3))]));
  await seen(owner.call('POST /inventory/items/:id/running-out', { params: pils, body: { left: 1 } }));
  await seen(owner.receive(await seen(owner.order(await owner.list(), brewery)), {}));
  await seen(owner.call('DELETE /suppliers/:id', { params: brewery }));
  await seen(owner.tryImport('Name;Quantity\nHelles;40\nCola;12'));
  await seen(owner.change(pils, { archived: true }));
  await seen(owner.change(pils, { archived: false }));
});

test('a listed item has the fields of the contract and no others, whatever its texts hold', async () => {
  const name = 'Żur "Ł" \\ 🍺 </script>';
  const added = await owner.add({ name, quantity: 0.125, areaIds: [(await owner.addArea('Bar')).id] });
  const [listed] = await owner.items();
  expect(listed).toStrictEqual(itemSchema.parse(listed));
  expect(listed).toEqual({ ...added, name, quantity: 0.125 });
});

test('prices follow the permission of each call, and no list reaches another business', async () => {
  const manager = await world.hire(owner, { role: 'manager' });
  const priceFor = async (person) => (await person.call('GET /inventory/items'))[0].packPriceCents;
  const allow = (permissions) => owner.call('PATCH /members/:id', { params: manager, body: { permissions } });
  const butter = await owner.add({ packPriceCents: 189 });
  expect(await priceFor(manager)).toBe(189);

  await allow([]);
  expect([await priceFor(manager), await priceFor(owner)]).toEqual([null, 189]);
  await owner.change(butter, { packPriceCents: 199 });
  expect([await priceFor(owner), await priceFor(manager)]).toEqual([199, null]);
  await allow(['inventory']);
  expect(await priceFor(manager)).toBe(199);
  expect(await namesSeenBy(await world.business())).toEqual([]);
});

test("the order is that of each reader's language", async () => {
  const polish = await world.hire(owner, { language: 'pl' });
  for (const name of ['Lody', 'Łata']) await owner.add({ name });
  expect(await namesSeenBy(owner)).toEqual(['Łata', 'Lody']);
  expect(await namesSeenBy(polish)).toEqual(['Lody', 'Łata']);
});

test('the order is by name and then id, after any renames beside reads', async () => {
  const items = await Promise.all(Array.from({ length: 5 }, () => owner.add()));
  const rename = fc.tuple(fc.constantFrom(...items), fc.constantFrom('Ale', 'Butter', 'Cola'));
  const property = fc.asyncProperty(fc.array(rename, { maxLength: 4 }), async (renames) => {
    await Promise.all(renames.flatMap(([item, name]) => [owner.change(item, { name }), owner.items()]));
    const stored = byId(await inBusiness(findItems));
    expect(await owner.items()).toEqual(stored.sort((one, other) => one.name.localeCompare(other.name)));
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test.runIf(POSTGRES_URL)('a write that commits after a later one is not missed', async () => {
  const [butter, cola] = [await owner.add(), await owner.add({ name: 'Cola' })];
  await inBusiness(async (tenant) => {
    await saveItems(tenant, [{ ...(await lockItem(tenant, butter.id)), name: 'Ghee' }]);
    await owner.change(cola, { name: 'Tonic' });
    expect(await namesSeenBy(owner)).toEqual(['Butter', 'Tonic']);
  });
  expect(await namesSeenBy(owner)).toEqual(['Ghee', 'Tonic']);
});

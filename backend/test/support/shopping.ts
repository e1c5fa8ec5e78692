import { randomUUID } from 'node:crypto';
import { stockOf } from './stock';

/** The stock, shopping list and import calls of one person, in few words. */
export function shoppingOf(person) {
  const changeLine = ({ id, itemId }, body, headers) =>
    person.attempt('PATCH /shopping-list/:id', { params: { id }, body: { itemId, ...body }, headers });
  const tryImport = (content, { dryRun, ...options } = {}) =>
    person.attempt('POST /inventory/import', {
      file: { name: 'list', content },
      query: { dryRun },
      body: Object.fromEntries(
        Object.entries(options).map(([name, value]) => [
          name,
          typeof value === 'string' ? value : JSON.stringify(value),
        ]),
      ),
    });
  return {
    ...stockOf(person),
    changeLine,
    tryImport,
    items: () => person.call('GET /inventory/items'),
    list: () => person.call('GET /shopping-list'),
    orders: () => person.call('GET /orders'),
    fill: () => person.call('POST /shopping-list/fill'),
    put: (item, amount) => person.call('POST /shopping-list', { body: { itemId: item.id, amount } }),
    putLines: (...lines) => person.call('POST /shopping-list/lines', { body: { lines } }),
    tick: (line, headers) => changeLine(line, { ticked: true }, headers),
    clear: (lines) => person.call('POST /shopping-list/clear', { body: { lines } }),
    finish: (lines) => person.call('POST /shopping-list/finish', { body: { lines } }),
    addSupplier: (fields) => person.call('POST /suppliers', { body: { name: 'Brewery', ...fields } }),
    order: (lines, supplier) =>
      person.call('POST /orders', { body: { id: randomUUID(), supplierId: supplier?.id, lines } }),
    receive: ({ id }, body) => person.attempt('POST /orders/:id/receive', { params: { id }, body }),
  };
}

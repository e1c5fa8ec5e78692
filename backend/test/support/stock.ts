import { notificationsOf } from './calls';

/** The stock calls of one person, in few words. */
export function stockOf(person) {
  const book = (item, kind, amount, more) =>
    person.call('POST /inventory/movements', { body: { itemId: item.id, kind, amount, ...more } });
  const read = ({ id }) => person.call('GET /inventory/items/:id', { params: { id } });
  return {
    ...person,
    book,
    read,
    add: (fields) => person.call('POST /inventory/items', { body: { name: 'Butter', ...fields } }),
    change: ({ id }, body, headers) =>
      person.call('PATCH /inventory/items/:id', { params: { id }, body, headers }),
    addArea: (name) => person.call('POST /inventory/areas', { body: { name } }),
    quantityOf: async (item) => (await read(item)).quantity,
    historyOf: ({ id }, query) =>
      person.call('GET /inventory/items/:id/movements', { params: { id }, query }),
    undo: ({ id }) => person.call('POST /inventory/movements/:id/undo', { params: { id } }),
    told: (type) => notificationsOf(person, type),
    countPart: (item, area, amount, more) =>
      person.call('PUT /inventory/stocktake/parts', {
        body: { itemId: item.id, areaId: area?.id, amount, ...more },
      }),
    finishCount: async () => (await person.call('POST /inventory/stocktake/finish', { body: {} })).last,
  };
}

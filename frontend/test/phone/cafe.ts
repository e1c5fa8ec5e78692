import { expect, onTestFinished } from 'vitest';
import { stockOf } from '../../../backend/test/support/stock';
import { defineResource } from '../../services/cache/resource';
import { watch } from '../../services/cache/watch';
import { createPhone } from './phone';

export const MOVEMENTS = /^POST \/inventory\/movements/;

const item = defineResource('GET /inventory/items/:id', {
  refreshOn: ['inventory.changed'],
  overlays: {
    'POST /inventory/movements': (shown, { body }) => ({ ...shown, quantity: shown.quantity - body.amount }),
  },
});

/** Waits for the first view. The list then gains every further one that a screen would show. */
export async function viewsOf(app, resource, input, pick = (view) => view) {
  const views = [];
  onTestFinished(
    watch(app, resource, input, (view) => pick(view) !== views.at(-1) && views.push(pick(view))),
  );
  await expect.poll(() => views).not.toEqual([]);
  return views;
}

/** An owner with 10,000 of butter, who is signed in on a phone whose socket is ready. */
export async function openCafe(world, options) {
  const owner = stockOf(await world.business());
  const butter = await owner.add({ quantity: 10_000 });
  const params = { id: butter.id };
  const phone = createPhone(world, options);
  const app = await phone.open();
  const answered = (pattern) => phone.network.answered.filter((call) => pattern.test(call));
  await app.signInAs(owner);
  await expect.poll(() => answered(/^GET \/me/)).toHaveLength(2);

  return {
    owner,
    butter,
    phone,
    app,
    answered,
    network: phone.network,
    quantitiesOn: (someApp) => viewsOf(someApp, item, { params }, ({ quantity }) => quantity),
    takeOut: (someApp, amount, more) =>
      someApp.enqueue(
        'POST /inventory/movements',
        { body: { itemId: butter.id, kind: 'use', amount } },
        { label: `${amount} used`, ...more },
      ),
    rename: (someApp, name) =>
      someApp.submit(
        'PATCH /inventory/items/:id',
        { params, body: { name } },
        { label: name, seenVersion: butter.updatedAt },
      ),
    /** The amounts that the server has booked, oldest first. */
    booked: async () => (await owner.historyOf(butter)).map(({ amount }) => amount).reverse(),
  };
}

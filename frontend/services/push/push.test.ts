import { addMs, MINUTE_MS } from '@shift/domain/calendar';
import { createFormat } from '@shift/domain/i18n/format';
import { createTranslator } from '@shift/domain/i18n/translator';
import { TOPIC_OF } from '@shift/domain/notifications';
import { describe, expect, onTestFinished, test } from 'vitest';
import { START, startWorld } from '../../../backend/test/support/world';
import english from '../../locales/en.json';
import { openCafe } from '../../test/phone/cafe';
import { bundle } from './bundles';
import { createLocalGateway } from './local-gateway';
import { wordBundle } from './wording';

const world = await startWorld();

describe('the local gateway', () => {
  /** A café whose owner listens. `heard` gains the name of each item that a message warns of. */
  async function listeningCafe() {
    const cafe = await openCafe(world);
    const heard = [];
    const runLow = (name) => cafe.owner.add({ name, quantity: 0, minQuantity: 1 });
    const hear = ({ notifications }) => heard.push(...notifications.map(({ itemName }) => itemName));
    const listenOn = (app) => onTestFinished(createLocalGateway(app, app.device, {}).onMessage(hear));
    await runLow('From before the sign-in');
    listenOn(cafe.app);
    await expect.poll(cafe.phone.contents).toContain('seen-notifications');
    return { ...cafe, heard, runLow, listenOn };
  }

  test('passes on each new notification once, also with two tabs open', async () => {
    const { phone, heard, runLow, listenOn } = await listeningCafe();
    listenOn(await phone.open());
    for (const name of ['Limes', 'Flour']) {
      await runLow(name);
      await expect.poll(() => heard).toContain(name);
    }
    expect(heard).toEqual(['Limes', 'Flour']);
  });

  test('passes on what came while the app was closed, unless it was read elsewhere', async () => {
    const { app, owner, phone, heard, runLow, listenOn } = await listeningCafe();
    app.kill();
    await runLow('Flour');
    const ids = (await owner.told('low_stock')).map(({ id }) => id);
    await owner.call('POST /notifications/read', { body: { ids } });
    await runLow('Limes');

    listenOn(await phone.open());
    await expect.poll(() => heard).toEqual(['Limes']);
  });
});

describe('the wording', () => {
  const words = {
    t: createTranslator('en', english),
    format: createFormat('en', 'UTC'),
    nameOf: () => 'Mira',
  };
  const low = (itemName, minutesAgo) => ({
    id: itemName,
    type: 'low_stock',
    itemId: itemName.toLowerCase(),
    itemName,
    createdAt: addMs(START, -minutesAgo * MINUTE_MS),
  });

  test("makes one message of a stocktake's warnings, which opens all low items", () => {
    expect(
      bundle([low('Limes', 0), low('Flour', 1), low('Butter', 2)]).map((one) => wordBundle(one, words)),
    ).toEqual([
      { id: 'Limes', title: 'Below the minimum', body: 'Flour · Limes', href: '/inventory?filter=low' },
      { id: 'Butter', title: 'Below the minimum', body: 'Butter', href: '/inventory/butter' },
    ]);
  });

  test('names at most six', () => {
    const [many] = bundle([...'GFEDCBA'].map((name) => low(name, 0)));
    expect(wordBundle(many, words).body).toBe('A · B · C · D · E · F · …');
  });

  test('gives every kind a title of its own', () => {
    const kinds = Object.keys(TOPIC_OF);
    const titles = kinds.map(
      (type) => wordBundle([{ ...low('Limes', 0), date: '2027-01-08', type }], words).title,
    );
    expect(new Set(titles).size).toBe(kinds.length);
    expect(titles.join()).not.toContain('notifications.');
  });
});

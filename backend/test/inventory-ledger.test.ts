import { randomUUID } from 'node:crypto';
import { addMs, HOUR_MS, MINUTE_MS } from '@shift/domain/calendar';
import { MOVEMENT_KINDS } from '@shift/domain/inventory/ledger';
import { STOCK_LIMITS } from '@shift/domain/inventory/limits';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { stockOf } from './support/stock';
import { START, startWorld } from './support/world';

const world = await startWorld();
const hire = async (file) => stockOf(await world.hire(owner, file));
const minute = (minutes) => addMs(START, minutes * MINUTE_MS);

let owner, butter;
beforeEach(async () => {
  owner = stockOf(await world.business());
  butter = await owner.add({ quantity: 10 });
});

describe('movements', () => {
  test('leaves exactly 0 of 0.3 kg after three uses of 0.1', async () => {
    const yeast = await owner.add({ quantity: 0.3 });
    for (let uses = 0; uses < 3; uses++) await owner.book(yeast, 'use', 0.1);
    expect(await owner.read(yeast)).toMatchObject({ quantity: 0, needsCount: false });
  });

  test('adds up what two offline phones used', async () => {
    await owner.book(butter, 'use', 2, { occurredAt: minute(-5) });
    await (await hire()).book(butter, 'use', 3, { occurredAt: minute(-10) });
    expect(await owner.quantityOf(butter)).toBe(5);
  });

  test('keeps the later of two counts', async () => {
    await owner.book(butter, 'count', 20);
    expect((await owner.book(butter, 'count', 30)).item.quantity).toBe(30);
  });

  test('takes later use off a count that syncs after it, and corrects what the history expected', async () => {
    await owner.book(butter, 'use', 2, { occurredAt: minute(-5) });
    await owner.book(butter, 'count', 8, { occurredAt: minute(-10) });
    expect(await owner.quantityOf(butter)).toBe(6);
    expect(await owner.historyOf(butter)).toMatchObject([
      { kind: 'use', expected: 8, quantity: 6, memberId: owner.id },
      { kind: 'count', expected: 10, quantity: 8 },
    ]);
  });

  test('corrects a phone whose clock is 15 minutes slow', async () => {
    await owner.book(butter, 'count', 8);
    world.clock.set(minute(5));
    const { item, movement } = await owner.book(butter, 'use', 2, {
      occurredAt: minute(-10),
      deviceTime: minute(-10),
    });
    expect([item.quantity, movement.occurredAt]).toEqual([6, minute(5)]);
  });

  test('keeps a correction after the count that it corrects, though that took 12 seconds to arrive', async () => {
    world.clock.set(minute(1.2));
    await owner.book(butter, 'count', 200, { occurredAt: minute(0), deviceTime: minute(1) });
    await owner.book(butter, 'count', 20, { occurredAt: minute(0.1), deviceTime: minute(1.2) });
    expect(await owner.quantityOf(butter)).toBe(20);
  });

  test('dates nothing in the future', async () => {
    expect((await owner.book(butter, 'count', 8, { occurredAt: minute(60) })).movement.occurredAt).toBe(
      START,
    );
  });

  test('stops at zero and asks for a count', async () => {
    expect((await owner.book(butter, 'use', 12)).item).toMatchObject({ quantity: 0, needsCount: true });
    expect((await owner.book(butter, 'count', 1)).item).toMatchObject({ quantity: 1, needsCount: false });
  });

  test('leaves 30 of 10, 20 and 5 received when the last is undone twice', async () => {
    const flour = await owner.add();
    await owner.book(flour, 'receive', 10);
    await owner.book(flour, 'receive', 20);
    const { movement } = await owner.book(flour, 'receive', 5);
    await Promise.all([owner.undo(movement), owner.undo(movement)]);
    expect(await owner.quantityOf(flour)).toBe(30);
  });

  test('replays what came after an undone count', async () => {
    const { movement } = await owner.book(butter, 'count', 100);
    await owner.book(butter, 'use', 3);
    expect((await owner.undo(movement)).item).toMatchObject({ quantity: 7, countedAt: null });
  });

  test('lets an employee book use and waste and undo their own, and nothing more', async () => {
    const employee = await hire();
    const owners = await owner.book(butter, 'use', 1);
    const own = await employee.book(butter, 'waste', 2, { reason: 'expired' });
    expect(own.movement.reason).toBe('expired');
    expect((await employee.undo(own.movement)).item.quantity).toBe(9);
    await expect(employee.undo(owners.movement)).rejects.toThrow('403');
    await expect(employee.book(butter, 'receive', 1)).rejects.toThrow('403');
    await expect(employee.book(butter, 'count', 1)).rejects.toThrow('403');
    await expect(employee.countPart(butter, null, 1)).rejects.toThrow('403');
  });

  test('pages through a history whose movements share one moment', async () => {
    const length = STOCK_LIMITS.historyPage + 2;
    await Promise.all(Array.from({ length }, () => owner.book(butter, 'receive', 1, { occurredAt: START })));
    const first = await owner.historyOf(butter);
    const second = await owner.historyOf(butter, { before: first.at(-1).id });
    expect([first[0].quantity, ...second.map(({ quantity }) => quantity)]).toEqual([10 + length, 12, 11]);
  });

  test('comes to the same balances in any order of arrival, with repeats, ties and undoing', async () => {
    const movement = fc.record({
      minutesAgo: fc.nat(5),
      kind: fc.constantFrom(...MOVEMENT_KINDS),
      grams: fc.integer({ min: 1, max: 9000 }),
      isUndone: fc.nat(4).map((draw) => draw === 0),
    });
    const withArrivals = fc.array(movement, { minLength: 2, maxLength: 7 }).chain((drawn) => {
      const happened = [...drawn].sort((a, b) => b.minutesAgo - a.minutesAgo);
      const twice = [...happened.keys(), ...happened.keys()];
      return fc.tuple(fc.constant(happened), fc.shuffledSubarray(twice, { minLength: twice.length }));
    });

    const property = fc.asyncProperty(withArrivals, async ([happened, arrivals]) => {
      const item = await owner.add({ quantity: 7 });
      const ids = happened.map(() => randomUUID()).sort();
      for (const index of arrivals) {
        const { kind, grams, minutesAgo, isUndone } = happened[index];
        await owner.book(item, kind, grams / 1000, { id: ids[index], occurredAt: minute(-minutesAgo) });
        if (isUndone) await owner.undo({ id: ids[index] });
      }
      let stock = 7000;
      const balances = happened.map(({ kind, grams, isUndone }) => {
        if (!isUndone) stock = { count: grams, receive: stock + grams }[kind] ?? Math.max(0, stock - grams);
        return stock / 1000;
      });
      expect(await owner.quantityOf(item)).toBe(balances.at(-1));
      expect((await owner.historyOf(item)).map(({ quantity }) => quantity).reverse()).toEqual(balances);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('a stocktake', () => {
  let bar, cellar, pils;
  const parts = () => owner.call('GET /inventory/stocktake/parts');
  beforeEach(async () => {
    [bar, cellar] = [await owner.addArea('Bar'), await owner.addArea('Cellar')];
    pils = await owner.add({ name: 'Pils', quantity: 130, areaIds: [bar.id, cellar.id] });
  });

  test('books 100 in the cellar and 24 at the bar as one count of 124, though both people finish', async () => {
    const manager = await hire({ role: 'manager' });
    await Promise.all([owner.countPart(pils, cellar, 100), manager.countPart(pils, bar, 24)]);
    const [result, same] = await Promise.all([owner.finishCount(), manager.finishCount()]);
    expect(result.lines).toEqual([{ itemId: pils.id, counted: 124, expected: 130 }]);
    expect(same).toEqual(result);
    expect(await owner.historyOf(pils)).toMatchObject([{ kind: 'count', quantity: 124 }]);
  });

  test('books nothing for what was skipped, taken back or counted in one of two areas', async () => {
    await owner.countPart(pils, cellar, 100);
    await owner.countPart(butter, null, 3);
    await owner.countPart(butter, null, null);
    expect(await owner.finishCount()).toBeNull();
    expect([await owner.quantityOf(pils), await owner.quantityOf(butter)]).toEqual([130, 10]);

    await owner.countPart(pils, bar, 0);
    await owner.finishCount();
    expect(await owner.quantityOf(pils)).toBe(100);
  });

  test('takes off what was used between counting offline and finishing', async () => {
    await owner.book(butter, 'use', 2, { occurredAt: minute(-5) });
    await owner.countPart(butter, null, 8, { occurredAt: minute(-10), deviceTime: START });
    expect(await parts()).toMatchObject([{ amount: 8, expected: 10 }]);
    expect((await owner.finishCount()).lines).toMatchObject([{ counted: 8, expected: 10 }]);
    expect(await owner.quantityOf(butter)).toBe(6);
  });

  test("lets neither a colleague's older count nor their older discard replace a newer count", async () => {
    const manager = await hire({ role: 'manager' });
    await owner.countPart(butter, null, 8);
    await manager.countPart(butter, null, 9, { occurredAt: minute(-10) });
    await manager.call('DELETE /inventory/stocktake/parts', { headers: { 'x-edited-at': minute(-5) } });
    expect(await parts()).toMatchObject([{ amount: 8 }]);
    await manager.call('DELETE /inventory/stocktake/parts');
    expect(await parts()).toEqual([]);
  });

  test('is finished for whoever leaves it open, so that it does not mix with the next', async () => {
    await owner.countPart(butter, null, 8);
    await owner.countPart(pils, cellar, 100);
    world.clock.advance(37 * HOUR_MS);
    await world.runJobs();
    expect(await parts()).toEqual([]);
    expect([await owner.quantityOf(butter), await owner.quantityOf(pils)]).toEqual([8, 130]);
  });
});

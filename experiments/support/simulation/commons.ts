import { msBetween } from '@shift/domain/calendar';
import { CLOCK_DOUBT_MS } from '@shift/domain/device-time';
import { allArrived } from '@shift/domain/shopping/delivery';
import { expect } from 'vitest';
import { DAYS, shiftFields } from './week';

/** The records that all devices edit at once. */
export async function createCommons(world, owner) {
  const beer = await owner.add({ name: 'Beer, never counted', quantity: 100_000 });
  const milk = await owner.add({ name: 'Milk, fought over', quantity: 10, minQuantity: 5 });
  const worker = await owner.call('POST /members', { body: { name: 'Planned by all' } });
  const [firstDay, ...otherDays] = DAYS;
  await owner.call('POST /shifts', { body: shiftFields(worker, firstDay, '') });
  const notes = [{ note: '', at: world.clock.now() }];
  let beerLeft = beer.quantity;

  const find = ({ items, lines, orders, shifts }) => ({
    flowing: items.find(({ id }) => id === beer.id),
    item: items.find(({ id }) => id === milk.id),
    line: lines.find(({ itemId }) => itemId === milk.id),
    order: orders.find((order) => order.lines[0].itemId === milk.id),
    shiftOn: (day) => shifts.find(({ memberId, date }) => memberId === worker.id && date === day),
  });

  const edits = [
    function tapBeer({ dice, buttons, flowing, amount }) {
      const step = dice.pick([-amount, amount]);
      beerLeft += step;
      buttons.tap(flowing, step);
    },
    function bookMilk({ dice, buttons, item, amount }) {
      if (dice.oneIn(5)) buttons.reportRunningOut(item, amount);
      else buttons.book(item, { kind: dice.pick(['count', 'use', 'waste', 'receive']), amount });
    },
    function shopForMilk({ dice, buttons, item, line, order, amount }) {
      const choices = [
        () => buttons.addItemToList(item, amount),
        line && (() => buttons.changeLine(line, dice.pick([{ amount }, { ticked: !line.ticked }]))),
        line && (() => dice.pick([buttons.clearLines, buttons.finishShopping])([line])),
        line && (() => buttons.placeOrder(null, [line])),
        order && (() => buttons.receiveOrder(order, allArrived(order.lines), 'coming')),
        order && (() => buttons.cancelOrder(order)),
      ];
      dice.pick(choices.filter(Boolean))();
    },
    function rewriteNote({ buttons, shiftOn, note }) {
      notes.push({ note, at: world.clock.now() });
      return buttons.saveShift(shiftFields(worker, firstDay, note), note, shiftOn(firstDay));
    },
    function planOrCancel({ dice, buttons, shiftOn, note }) {
      const day = dice.pick(otherDays);
      if (shiftOn(day) && dice.oneIn(2)) return buttons.deleteShift(shiftOn(day), note);
      return buttons.saveShift(shiftFields(worker, day, note), note, shiftOn(day));
    },
  ];

  return {
    find,
    edits,
    /** What the server may answer to an edit that a colleague's got ahead of. */
    fairRefusals: ['shift_overlap', 'not_found', 'already_ordered'],
    verify(stored) {
      const { flowing, shiftOn } = find(stored);
      const latest = notes.filter(({ at }) => msBetween(at, notes.at(-1).at) <= CLOCK_DOUBT_MS);
      expect(flowing.quantity, 'every tap counts once').toBe(beerLeft);
      expect(
        latest.map(({ note }) => note),
        'the last write wins',
      ).toContain(shiftOn(firstDay).note);
    },
  };
}

import { allArrived } from '@shift/domain/shopping/delivery';
import { DAYS, shiftFields } from './week';

// Each device has a corner of the business that no other touches. So what it must show there is known at every moment.

const OPENING = 100_000;

export async function createCorner(owner, name) {
  const stocked = await owner.add({ name: `Flour of ${name}`, quantity: OPENING });
  const worker = await owner.call('POST /members', { body: { name } });
  const find = ({ items, lines, orders, shifts }) => ({
    item: items.find(({ id }) => id === stocked.id),
    line: lines.find(({ itemId }) => itemId === stocked.id),
    order: orders.find((order) => order.lines[0].itemId === stocked.id),
    shiftOn: (day) => shifts.find(({ memberId, date }) => memberId === worker.id && date === day),
    worker,
  });
  return {
    find,
    factsIn(shown) {
      const { item, line, shiftOn } = find(shown);
      return {
        quantity: item.quantity,
        onOrder: item.onOrder,
        listed: line?.amount ?? 0,
        ticked: line?.ticked ?? false,
        ...Object.fromEntries(DAYS.map((day) => [day, shiftOn(day)?.note ?? null])),
      };
    },
  };
}

const OFF_THE_LIST = { listed: 0, ticked: false };

/** Each gives the edit, and the facts as its author then expects them. Or nothing, if there is no such button now. */
export const CORNER_EDITS = [
  function book({ dice, buttons, item, amount, facts }) {
    const kind = dice.pick(['use', 'waste', 'receive']);
    const quantity = facts.quantity + (kind === 'receive' ? amount : -amount);
    return { make: () => buttons.book(item, { kind, amount }), facts: { quantity }, canUndo: true };
  },
  function count({ buttons, item, amount }) {
    const quantity = OPENING + amount;
    return {
      make: () => buttons.book(item, { kind: 'count', amount: quantity }),
      facts: { quantity },
      canUndo: true,
    };
  },
  function tap({ dice, buttons, item, facts }) {
    const step = dice.pick([-1, 1]);
    return { make: () => buttons.tap(item, step), facts: { quantity: facts.quantity + step } };
  },
  function list({ buttons, item, amount, facts }) {
    return {
      make: () => buttons.addItemToList(item, amount),
      facts: { listed: facts.listed + amount, ticked: false },
    };
  },
  function tick({ buttons, line, facts }) {
    const ticked = !facts.ticked;
    return line && { make: () => buttons.changeLine(line, { ticked }), facts: { ticked } };
  },
  function changeAmount({ buttons, line, amount }) {
    return line && { make: () => buttons.changeLine(line, { amount }), facts: { listed: amount } };
  },
  function clear({ buttons, line }) {
    return line && { make: () => buttons.clearLines([line]), facts: OFF_THE_LIST, canUndo: true };
  },
  function buy({ buttons, item, line, facts }) {
    const after = { ...OFF_THE_LIST, quantity: facts.quantity + facts.listed };
    return facts.ticked && { make: () => buttons.finishShopping([line], { [item.id]: false }), facts: after };
  },
  function order({ buttons, line, facts }) {
    const after = { ...OFF_THE_LIST, onOrder: facts.onOrder + facts.listed };
    return line && { make: () => buttons.placeOrder(null, [line]), facts: after };
  },
  function takeDelivery({ dice, buttons, order, facts }) {
    if (!order) return undefined;
    const [line] = allArrived(order.lines);
    const arrived = dice.between(1, line.outstanding);
    return {
      make: () => buttons.receiveOrder(order, [{ ...line, arrived }], 'coming'),
      facts: { quantity: facts.quantity + arrived, onOrder: facts.onOrder - arrived },
    };
  },
  function plan({ buttons, worker, shiftOn, day, note }) {
    return {
      make: () => buttons.saveShift(shiftFields(worker, day, note), note, shiftOn(day)),
      facts: { [day]: note },
    };
  },
  function cancelShift({ buttons, shiftOn, day, note }) {
    return shiftOn(day) && { make: () => buttons.deleteShift(shiftOn(day), note), facts: { [day]: null } };
  },
];

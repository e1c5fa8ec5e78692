import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMs } from '../calendar';
import { createFormat } from '../i18n/format';
import { openingBalance, replay } from '../inventory/ledger';
import { sum } from '../inventory/quantity';
import { amountOf, partsOf } from './amount';
import { arrivalTime } from './arrival';
import { afterDelivery, dueDate, relistedLines } from './delivery';
import { describeLines, estimatedCents, groupBySupplier } from './groups';
import { withAmounts, withLines, withoutLines } from './list';
import { mailLink, orderText } from './order-text';

const NOON = '2027-01-04T11:00:00.000Z';
const SEEDED = { seed: 1, numRuns: 300 };
const amounts = fc.integer({ min: 1, max: 5_000_000 }).map((thousandths) => thousandths / 1000);

describe('an amount in a form', () => {
  test('1 pack of 250 g is still 250 g when it is saved again', () => {
    expect(partsOf(250, 250)).toEqual({ packs: 1, loose: null });
    expect(amountOf(partsOf(250, 250), 250)).toBe(250);
  });

  test('no amount changes by being opened and saved', () => {
    fc.assert(
      fc.property(
        amounts,
        fc.option(amounts),
        (amount, pack) => amountOf(partsOf(amount, pack), pack) === amount,
      ),
      SEEDED,
    );
  });
});

describe('queued edits of the list', () => {
  const butter = { id: 'theirs', itemId: 'butter', amount: 2, ticked: true };
  const mine = { ...butter, id: 'mine', amount: 1 };

  test("address the item, whichever phone's line it is", () => {
    expect(withLines([butter], [mine])).toEqual([butter]);
    expect(withAmounts([butter], [mine])).toMatchObject([{ id: 'theirs', amount: 3, ticked: false }]);
    expect(withoutLines([butter], [mine])).toEqual([]);
  });

  test('keep two notes apart', () => {
    expect(withLines([{ id: 'a', itemId: null }], [{ id: 'b', itemId: null }])).toHaveLength(2);
  });
});

test("lines are grouped by their own supplier, else their item's, and the rest comes last", () => {
  const items = new Map(
    ['Zucker', 'Äpfel', 'Öl'].map((name) => [
      name,
      { name, supplierId: 'z', packSize: 2, packPriceCents: 100 },
    ]),
  );
  const lines = [
    { text: 'Eis' },
    { itemId: 'Zucker' },
    { itemId: 'Äpfel' },
    { itemId: 'Öl', supplierId: 'a' },
  ].map((line) => ({ ...line, amount: 4 }));
  const groups = groupBySupplier(
    describeLines(lines, items, 'de'),
    [
      { id: 'z', name: 'Zentrale' },
      { id: 'a', name: 'Alnatur' },
    ],
    'de',
  );
  expect(groups.map((group) => group.lines.map(({ name }) => name))).toEqual([
    ['Öl'],
    ['Äpfel', 'Zucker'],
    ['Eis'],
  ]);
  expect(groups.map((group) => estimatedCents(group.lines))).toEqual([200, 400, 0]);
});

describe('a delivery', () => {
  test('adds to a count made since ordering only if it was not in it, even within one millisecond', () => {
    fc.assert(
      fc.property(
        fc.nat(2),
        fc.nat(2),
        fc.boolean(),
        fc.constantFrom('a', 'z'),
        (untilCount, untilBooking, alreadyCounted, id) => {
          const countedAt = addMs(NOON, untilCount);
          const occurredAt = arrivalTime(
            { awaitedSince: NOON, alreadyCounted },
            countedAt,
            addMs(countedAt, untilBooking),
          );
          const { balance } = replay(openingBalance(2), [
            { id: 'm', kind: 'count', amount: 26, occurredAt: countedAt },
            { id, kind: 'receive', amount: 24, occurredAt },
          ]);
          expect(balance.quantity).toBe(alreadyCounted ? 26 : 50);
        },
      ),
      SEEDED,
    );
  });

  test('loses nothing: what did not arrive is still coming or back on the list', () => {
    fc.assert(
      fc.property(
        amounts,
        amounts,
        fc.constantFrom('coming', 'relist'),
        (outstanding, arrived, shortfall) => {
          const line = { id: 'line', itemId: 'pils', outstanding, arrived };
          const coming = afterDelivery({ lines: [line] }, [line], shortfall, NOON).lines.map(
            (rest) => rest.outstanding,
          );
          const relisted =
            shortfall === 'relist' ? relistedLines([line], null).map(({ amount }) => amount) : [];
          expect(sum([arrived, ...coming, ...relisted])).toBe(Math.max(outstanding, arrived));
        },
      ),
      SEEDED,
    );
  });

  test("is due on the supplier's first day after the business's date of ordering", () => {
    const pastMidnight = { sentAt: '2027-01-04T23:30:00.000Z', deliveredAt: null };
    expect(dueDate(pastMidnight, [2, 5], 'Europe/Berlin')).toBe('2027-01-08');
    expect(dueDate(pastMidnight, [], 'Europe/Berlin')).toBeNull();
  });
});

describe("an order's text", () => {
  test('names the day, whole packs and notes, and leaves out what is unknown', () => {
    const t = (key, { date } = {}) => [key.split('.')[1], date].filter(Boolean).join(' ');
    const draft = {
      supplier: { customerNumber: '', deliveryDays: [2] },
      lines: [
        { name: 'Pils', amount: 40, item: { unit: 'bottle', packSize: 20, packUnit: 'crate' } },
        { name: 'Mehl', amount: 2.5, item: { unit: 'kg', packSize: null } },
        { name: '3 kg Eis', amount: 1 },
      ],
      business: { name: 'Café Linde', address: '' },
      senderName: 'Lena',
      today: '2027-01-04',
    };
    expect(orderText(draft, t, createFormat('de', 'UTC')).body.split('\n\n')).toEqual([
      'greeting',
      'requestOn Dienstag, 5. Januar',
      '- Pils: 2 crate (40 bottle)\n- Mehl: 2,5 kg\n- 3 kg Eis',
      'closing\nLena\nCafé Linde',
    ]);
  });

  test('stays text in a mail link, which finds the address in the contact', () => {
    const text = { subject: 'A&B', body: 'Gin &bcc=x\n100%' };
    expect(mailLink('Mr Huber <huber@example.com>, 089 1234', text)).toBe(
      'mailto:huber@example.com?subject=A%26B&body=Gin%20%26bcc%3Dx%0D%0A100%25',
    );
    expect(mailLink('089 1234', text)).toMatch(/^mailto:\?subject=/);
  });
});

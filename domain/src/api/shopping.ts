import { z } from 'zod';
import { SHOPPING_LIMITS } from '../shopping/limits';
import type { Endpoints } from './endpoint';
import { byId, id, name } from './fields';
import { positiveQuantity } from './items';

const shoppingLine = z.object({
  id: z.string(),
  /** A line is either an item or a note with a `text`. */
  itemId: z.string().nullable(),
  text: z.string().nullable(),
  /** In the item's unit. */
  amount: z.number(),
  /** Where to get it this time. Null means the item's own supplier. */
  supplierId: z.string().nullable(),
  ticked: z.boolean(),
  tickedAt: z.string().nullable(),
  reportedBy: z.string().nullable(),
  updatedAt: z.string(),
});
export type ShoppingLine = z.output<typeof shoppingLine>;

const itemId = id.nullable().default(null);

/** The item finds the line when the id is unknown, because two phones added it and their lines merged. */
export const lineRef = z.object({ id, itemId });
export type LineRef = z.output<typeof lineRef>;

const lineFields = z.object({ text: name, amount: positiveQuantity, supplierId: id.nullable() });

const wanted = lineRef.extend({
  text: name.nullable().default(null),
  amount: positiveQuantity,
  supplierId: id.nullable().default(null),
});

const itemOrText = z.refine<{ itemId: string | null; text: string | null }>(
  (line) => (line.itemId === null) !== (line.text === null),
  { path: ['text'], error: 'invalid' },
);

export const wantedLine = wanted.check(itemOrText);
export type WantedLine = z.output<typeof wantedLine>;

export const manyLines = <Line extends z.ZodType<{ id: string }>>(line: Line): z.ZodArray<Line> =>
  z
    .array(line)
    .max(SHOPPING_LIMITS.linesPerCall)
    .refine((lines) => new Set(lines.map((each) => each.id)).size === lines.length, 'invalid');

const purchase = lineRef.extend({
  amount: positiveQuantity,
  /** Whether a count that was made after the tick already holds the goods. */
  alreadyCounted: z.boolean().default(true),
});
export type Purchase = z.output<typeof purchase>;

export const shoppingEndpoints = {
  'GET /shopping-list': { summary: 'The open lines', answer: z.array(shoppingLine) },
  'POST /shopping-list': {
    summary: 'Add an item or a note. An `amount` is added to what is listed; without one it is suggested',
    body: wanted.partial({ id: true, amount: true }).check(itemOrText),
    answer: shoppingLine,
    status: 201,
  },
  'POST /shopping-list/lines': {
    summary: 'Add the lines whose items are not listed yet. The id of a cleared line brings that line back',
    body: z.object({
      lines: manyLines(wanted.extend({ ticked: z.boolean().default(false) }).check(itemOrText)),
    }),
  },
  'POST /shopping-list/fill': {
    summary: 'Add each low item that has no open line, with its suggested amount',
    answer: z.array(shoppingLine),
  },
  'PATCH /shopping-list/:id': {
    summary: 'Tick a line or change it',
    params: byId,
    body: lineFields.extend({ ticked: z.boolean() }).partial().extend({ itemId }),
  },
  'POST /shopping-list/clear': {
    summary: 'Take lines off the list without booking them; by default the ticked ones',
    body: z.object({ lines: manyLines(lineRef).optional() }),
  },
  'POST /shopping-list/finish': {
    summary: 'Book lines into stock, each at most once; by default the ticked ones',
    body: z.object({ lines: manyLines(purchase).optional() }),
    answer: z.object({ booked: z.number() }),
  },
} satisfies Endpoints;

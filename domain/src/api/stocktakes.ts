import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { id } from './fields';
import { deviceTimes, quantity } from './items';

// A business has one running stocktake, which needs no start and no id: phones that count offline merge by themselves.

const countedPart = z.object({
  itemId: z.string(),
  /** Null for an item that stands in no area. */
  areaId: z.string().nullable(),
  amount: z.number(),
  /** The item's whole quantity in the books when the part was counted. */
  expected: z.number(),
  countedAt: z.string(),
  memberId: z.string().nullable(),
});
export type CountedPart = z.output<typeof countedPart>;

const finishedStocktake = z.object({
  id: z.string(),
  finishedAt: z.string(),
  memberId: z.string().nullable(),
  lines: z.array(z.object({ itemId: z.string(), counted: z.number(), expected: z.number() })),
});
export type FinishedStocktake = z.output<typeof finishedStocktake>;

const result = z.object({ last: finishedStocktake.nullable() });

export const stocktakeEndpoints = {
  'GET /inventory/stocktake/parts': {
    summary: 'What has been counted and not yet booked',
    answer: z.array(countedPart),
  },
  'PUT /inventory/stocktake/parts': {
    summary: 'Note how much of an item stands in one area; a null `amount` makes it uncounted again',
    body: deviceTimes.extend({
      itemId: id,
      areaId: id.nullable().default(null),
      amount: quantity.nullable(),
    }),
  },
  'DELETE /inventory/stocktake/parts': { summary: 'Throw away what has been counted and not yet booked' },
  'POST /inventory/stocktake/finish': {
    summary: 'Book one count for each item that is counted in all its areas. The other parts go on waiting',
    body: z.object({ id: id.optional() }),
    answer: result,
  },
  'GET /inventory/stocktake/result': { summary: 'What the last stocktake booked', answer: result },
} satisfies Endpoints;

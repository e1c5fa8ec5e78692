import { z } from 'zod';
import { SHOPPING_LIMITS } from '../shopping/limits';
import type { Endpoints } from './endpoint';
import { byId, id, language, name, text } from './fields';
import { positiveQuantity, quantity } from './items';
import { lineRef, manyLines, wantedLine } from './shopping';

const supplierFields = z.object({
  name,
  contact: text(SHOPPING_LIMITS.contactLength),
  customerNumber: text(SHOPPING_LIMITS.customerNumberLength),
  /** Weekdays, where 1 is Monday. */
  deliveryDays: z
    .array(z.int().min(1).max(7))
    .max(7)
    .overwrite((days) => [...new Set(days)].sort()),
  language,
});
export type SupplierFields = z.output<typeof supplierFields>;

const supplier = supplierFields.extend({ id: z.string(), updatedAt: z.string() });
export type Supplier = z.output<typeof supplier>;

const orderLine = z.object({
  id: z.string(),
  itemId: z.string().nullable(),
  text: z.string().nullable(),
  amount: z.number(),
  /** What is still coming. */
  outstanding: z.number(),
});
export type OrderLine = z.output<typeof orderLine>;

const order = z.object({
  id: z.string(),
  supplierId: z.string().nullable(),
  sentAt: z.string(),
  /** When a part of the order last arrived. */
  deliveredAt: z.string().nullable(),
  /** Those of which something is still coming. */
  lines: z.array(orderLine),
});
export type Order = z.output<typeof order>;

/** An order's line as the receiver saw it. It is booked only while that much is still outstanding. */
const deliveredLine = lineRef.extend({
  text: name.nullable().default(null),
  outstanding: positiveQuantity,
  arrived: quantity,
  /** Whether a count that was made after ordering already holds the goods. */
  alreadyCounted: z.boolean().default(false),
  /** The id for the shortfall's line on the shopping list. */
  relistId: id.optional(),
});
export type DeliveredLine = z.output<typeof deliveredLine>;

const shortfall = z.enum(['coming', 'relist']);
export type Shortfall = z.output<typeof shortfall>;

export const orderEndpoints = {
  'GET /suppliers': { summary: 'The suppliers', answer: z.array(supplier) },
  'POST /suppliers': {
    summary: 'Add a supplier',
    body: supplierFields.partial().extend({ id: id.optional(), name }),
    answer: supplier,
    status: 201,
  },
  'PATCH /suppliers/:id': {
    summary: 'Change a supplier',
    params: byId,
    body: supplierFields.partial(),
    answer: supplier,
  },
  'DELETE /suppliers/:id': {
    summary: 'Remove a supplier who has no open order; the items stay',
    params: byId,
  },
  'GET /orders': { summary: 'The orders of which something is still coming', answer: z.array(order) },
  'POST /orders': {
    summary: 'Note that lines of the shopping list were sent to a supplier',
    body: z.object({
      id: id.optional(),
      supplierId: id.nullable().default(null),
      lines: manyLines(wantedLine).min(1),
    }),
    answer: order,
    status: 201,
  },
  'POST /orders/:id/receive': {
    summary:
      'Book a delivery, once; without `lines`, all has arrived. Relisting everything cancels the order',
    params: byId,
    body: z.object({ lines: manyLines(deliveredLine).optional(), shortfall: shortfall.default('coming') }),
    answer: order,
  },
} satisfies Endpoints;

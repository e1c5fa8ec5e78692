import { z } from 'zod';
import { MOVEMENT_KINDS, WASTE_REASONS } from '../inventory/ledger';
import { STOCK_LIMITS } from '../inventory/limits';
import { MAX_QUANTITY, roundQuantity } from '../inventory/quantity';
import type { Endpoints } from './endpoint';
import { byId, cents, id, instant, name, text } from './fields';

/** An amount of an item in its own unit. Decimals beyond the third are rounded. */
export const quantity = z.number().min(0).max(MAX_QUANTITY).overwrite(roundQuantity);
export const positiveQuantity = quantity.positive();

const unit = text(STOCK_LIMITS.unitLength);

const itemFields = z.object({
  name,
  unit,
  minQuantity: quantity,
  targetQuantity: quantity.nullable(),
  packSize: positiveQuantity.nullable(),
  packUnit: unit,
  packPriceCents: cents.nullable(),
  barcode: text(STOCK_LIMITS.barcodeLength).nullable(),
  supplierId: id.nullable(),
  areaIds: z.array(id).max(STOCK_LIMITS.areas),
  archived: z.boolean(),
});
export type ItemFields = z.output<typeof itemFields>;

export const newItem = itemFields
  .partial()
  .extend({ id: id.optional(), name, quantity: quantity.optional() });
export type NewItem = z.output<typeof newItem>;

export const item = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  /** One of `UNITS`, free text, or empty. */
  unit: z.string(),
  quantity: z.number(),
  minQuantity: z.number(),
  targetQuantity: z.number().nullable(),
  packSize: z.number().nullable(),
  packUnit: z.string(),
  /** Null when unset, and without the `inventory` permission. */
  packPriceCents: z.number().nullable(),
  barcode: z.string().nullable(),
  supplierId: z.string().nullable(),
  /** The supplier's weekdays, where 1 is Monday. */
  deliveryDays: z.array(z.number()),
  placements: z.array(z.object({ areaId: z.string(), position: z.number() })),
  archived: z.boolean(),
  low: z.boolean(),
  needsCount: z.boolean(),
  countedAt: z.string().nullable(),
  onShoppingList: z.boolean(),
  onOrder: z.number(),
  /** Both are null until there is enough history. */
  dailyUse: z.number().nullable(),
  runsOutAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Item = z.output<typeof item>;

const itemChanges = z.object({
  cursor: z.string(),
  /** The items are the whole list, not just those that changed. */
  complete: z.boolean(),
  items: z.array(item),
});
export type ItemChanges = z.output<typeof itemChanges>;

const movement = z.object({
  id: z.string(),
  itemId: z.string(),
  kind: z.enum(MOVEMENT_KINDS),
  amount: z.number(),
  reason: z.enum(WASTE_REASONS).nullable(),
  occurredAt: z.string(),
  memberId: z.string().nullable(),
  /** The item's quantity before and after the movement. */
  expected: z.number(),
  quantity: z.number(),
  undoneAt: z.string().nullable(),
});
export type Movement = z.output<typeof movement>;

/** When something happened by the device's clock, and what that clock showed at sending. */
export const deviceTimes = z.object({ occurredAt: instant.optional(), deviceTime: instant.optional() });

const newMovement = deviceTimes
  .extend({
    id: id.optional(),
    itemId: id,
    kind: z.enum(MOVEMENT_KINDS),
    amount: quantity,
    reason: z.enum(WASTE_REASONS).optional(),
  })
  .refine(({ kind, amount }) => kind === 'count' || amount > 0, { path: ['amount'], error: 'amount_needed' });

const area = z.object({ id: z.string(), name: z.string(), updatedAt: z.string() });
export type Area = z.output<typeof area>;

const areaFields = z.object({ name });

export const itemEndpoints = {
  'GET /inventory/items': {
    summary: 'The items in use, or the archived ones',
    query: z.object({ archived: z.stringbool().default(false) }),
    answer: z.array(item),
  },
  'GET /inventory/changes': {
    summary: 'The items that changed since a cursor, archived ones included; all of them without one',
    query: z.object({ cursor: text(8000).optional() }),
    answer: itemChanges,
  },
  'GET /inventory/items/:id': { summary: 'One item', params: byId, answer: item },
  'POST /inventory/items': { summary: 'Add an item', body: newItem, answer: item, status: 201 },
  'PATCH /inventory/items/:id': {
    summary: 'Change, archive or restore an item. A `quantity` is booked as a count',
    params: byId,
    body: itemFields.extend({ quantity }).partial(),
    answer: item,
  },
  'GET /inventory/items/:id/movements': {
    summary: "An item's history, newest first, in pages: `before` is the id of the last movement seen",
    params: byId,
    query: z.object({ before: id.optional() }),
    answer: z.array(movement),
  },
  'POST /inventory/items/:id/running-out': {
    summary: 'Say what is left of an item, put it on the shopping list and tell the managers',
    params: byId,
    body: deviceTimes.extend({ id: id.optional(), left: quantity }),
    answer: z.object({ item }),
  },
  'POST /inventory/movements': {
    summary: 'Book a count, use, waste or a delivery',
    body: newMovement,
    answer: z.object({ movement, item }),
    status: 201,
  },
  'POST /inventory/movements/:id/undo': {
    summary: 'Take a movement back',
    params: byId,
    answer: z.object({ item }),
  },
  'GET /inventory/areas': { summary: 'The storage areas', answer: z.array(area) },
  'POST /inventory/areas': {
    summary: 'Add a storage area',
    body: areaFields.extend({ id: id.optional() }),
    answer: area,
    status: 201,
  },
  'PATCH /inventory/areas/:id': {
    summary: 'Rename a storage area',
    params: byId,
    body: areaFields,
    answer: area,
  },
  'DELETE /inventory/areas/:id': { summary: 'Remove a storage area; its items stay', params: byId },
  'PUT /inventory/areas/:id/shelf': {
    summary:
      'Put items into an area, first and in this order, and take others out. The rest follow as they stood',
    params: byId,
    body: z.object({
      itemIds: z.array(id).max(STOCK_LIMITS.items),
      removedIds: z.array(id).max(STOCK_LIMITS.items).default([]),
    }),
  },
} satisfies Endpoints;

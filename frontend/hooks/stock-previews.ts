import type { Input } from '@shift/domain/api/catalogue';
import type { Instant } from '@shift/domain/calendar';
import { onServerClock } from '@shift/domain/device-time';
import { deviceNow, serverNow } from '@/services/client';

// These calls say too little for an overlay, so what it needs waits in the queue beside them. It is never sent.

export type QueuedUndo = Input<'POST /inventory/movements/:id/undo'> & {
  effect?: { itemId: string; change: number };
};

export type QueuedPart = Input<'PUT /inventory/stocktake/parts'> & { expected?: number };

export type QueuedFinish = Input<'POST /inventory/stocktake/finish'> & {
  effect?: { itemId: string; counted: number; expected: number; leftNow: number; countedAt: Instant }[];
};

/** For a body. The queue renews `deviceTime` when it sends. */
export const happeningNow = (): { occurredAt: Instant; deviceTime: Instant } => ({
  occurredAt: deviceNow(),
  deviceTime: deviceNow(),
});

/** The time that the server will give to a queued edit. */
export const asServerTime = (madeAt: Instant): Instant => onServerClock(madeAt, deviceNow(), serverNow());

import { addMs, MINUTE_MS, msBetween, type Instant } from './calendar';

/** How far a queued edit's time can be off: the server cannot tell a slow request from a slow clock. */
export const CLOCK_DOUBT_MS = MINUTE_MS;

/**
 * When something happened by the server's clock, given when it happened and when it was sent by the
 * device's. A wrong phone clock cancels out, and the result is never in the future.
 */
export function onServerClock(
  happenedAt: Instant | undefined,
  deviceTime: Instant | undefined,
  now: Instant,
): Instant {
  if (happenedAt === undefined) return now;
  return addMs(now, -Math.max(0, msBetween(happenedAt, deviceTime ?? now)));
}

/** A slow request dates its edit late. The device's next edit must come after it all the same. */
export function inTurn(dated: Instant, previous: Instant | undefined, now: Instant): Instant {
  if (previous === undefined || previous < dated) return dated;
  return previous < now ? addMs(previous, 1) : now;
}

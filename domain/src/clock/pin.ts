import { addMs, DAY_MS, MINUTE_MS, msBetween, type Instant } from '../calendar';

export const PIN_LENGTH = 4;
export const WRONG_PINS_TO_LOCK = 5;
const PIN_LOCK_MS = 5 * MINUTE_MS;

export interface PinLock {
  /** In a row, since the last right PIN or the last lock. */
  wrongPins: number;
  /** Stays once it has passed, so that the next lock can be told to be a repeated one. */
  lockedUntil: Instant | null;
}

export function isPin(typed: string): boolean {
  return typed.length === PIN_LENGTH && /^\d+$/.test(typed);
}

/** 0 when there is no lock. */
export function lockMinutesLeft(lockedUntil: Instant | null, now: Instant): number {
  if (lockedUntil === null || lockedUntil <= now) return 0;
  // A tablet whose clock is a second behind must not announce six minutes.
  return Math.ceil(Math.min(msBetween(now, lockedUntil), PIN_LOCK_MS) / MINUTE_MS);
}

export function afterWrongPin(before: PinLock, now: Instant): PinLock & { isRepeatedLock: boolean } {
  const wrongPins = before.wrongPins + 1;
  if (wrongPins < WRONG_PINS_TO_LOCK)
    return { wrongPins, lockedUntil: before.lockedUntil, isRepeatedLock: false };
  return {
    wrongPins: 0,
    lockedUntil: addMs(now, PIN_LOCK_MS),
    isRepeatedLock: before.lockedUntil !== null && msBetween(before.lockedUntil, now) < DAY_MS,
  };
}

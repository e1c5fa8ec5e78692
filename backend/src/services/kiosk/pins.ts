import { afterWrongPin, lockMinutesLeft, WRONG_PINS_TO_LOCK, type PinLock } from '@shift/domain/clock/pin';
import { outranks } from '@shift/domain/permissions';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../data/queries';
import { pinLocks } from '../../data/tables/kiosks';
import { members } from '../../data/tables/members';
import { isSameSecret } from '../accounts/keys';
import { announce } from '../announcements';
import { notify } from '../notifications';
import { found, notAllowed, Refusal } from '../refusal';
import type { Caller, Tenant } from '../scope';

/** Four digits fall to any unkeyed hash at once. The id keeps equal PINs from looking equal. */
const hashPin = ({ server }: Tenant, memberId: string, pin: string): string =>
  server.keys.digest('pin', `${memberId}:${pin}`);

/** Also lifts the member's lock. Who may do it is the caller's to check. */
export async function setPin(tenant: Tenant, memberId: string, pin: string): Promise<void> {
  await tenant.db
    .update(members)
    .set({ pinHash: hashPin(tenant, memberId, pin) })
    .where(eq(members.id, memberId));
  await tenant.db
    .insert(pinLocks)
    .values({ memberId })
    .onConflictDoUpdate({
      target: [pinLocks.businessId, pinLocks.memberId],
      set: { wrongPins: 0, lockedUntil: null },
    });
  announce(tenant, 'member.changed', memberId, { permission: 'staff', memberId });
}

export async function resetPin(caller: Caller, memberId: string, pin: string): Promise<void> {
  const member = found(await caller.db.select().from(members).where(eq(members.id, memberId)));
  if (member.id !== caller.member.id && !outranks(caller.member, member)) throw notAllowed();
  await setPin(caller, memberId, pin);
}

const lockQuery = prepared((db) => {
  const lock = db
    .select()
    .from(pinLocks)
    .where(eq(pinLocks.memberId, sql.placeholder('memberId')))
    .for('update')
    .as('lock');
  return db
    .select({ pinHash: members.pinHash, wrongPins: lock.wrongPins, lockedUntil: lock.lockedUntil })
    .from(members)
    .leftJoin(lock, eq(lock.memberId, members.id))
    .where(and(eq(members.id, sql.placeholder('memberId')), eq(members.status, 'active')))
    .prepare('lock_pin');
});

function refusalFor({ now }: Tenant, { wrongPins, lockedUntil }: PinLock): Refusal {
  const minutes = lockMinutesLeft(lockedUntil, now);
  return minutes > 0
    ? new Refusal(429, 'pin_locked', `Too many wrong PINs. Try again in ${minutes} min.`, {
        minutes,
        lockedUntil,
      })
    : new Refusal(422, 'wrong_pin', 'That PIN is wrong.', { triesLeft: WRONG_PINS_TO_LOCK - wrongPins });
}

/** Refuses unless the PIN is the member's and they are not locked. Call it before any other write. */
export async function checkPin(tenant: Tenant, memberId: string, pin: string): Promise<void> {
  const { pinHash, wrongPins, lockedUntil } = found(await lockQuery(tenant.db).execute({ memberId }));
  if (pinHash === null || wrongPins === null) throw new Refusal(422, 'no_pin', 'This member has no PIN yet.');
  const before = { wrongPins, lockedUntil };
  if (lockMinutesLeft(lockedUntil, tenant.now) > 0) throw refusalFor(tenant, before);

  const store = async (lock: Partial<PinLock>): Promise<void> => {
    await tenant.db.update(pinLocks).set(lock).where(eq(pinLocks.memberId, memberId));
  };
  if (isSameSecret(pinHash, hashPin(tenant, memberId, pin))) {
    if (wrongPins > 0) await store({ wrongPins: 0 });
    return;
  }
  const { isRepeatedLock, ...after } = afterWrongPin(before, tenant.now);
  await store(after);
  if (isRepeatedLock) await notify(tenant, { permission: 'time' }, { type: 'pin_locked', memberId });
  throw refusalFor(tenant, after).keepingWrites();
}

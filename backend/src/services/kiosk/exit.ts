import type { Answer } from '@shift/domain/api/catalogue';
import { DEMO_PASSWORD } from '@shift/domain/demo';
import { and, eq, or } from 'drizzle-orm';
import { users, type UserRow } from '../../data/tables/accounts';
import { members } from '../../data/tables/members';
import { asSystem } from '../../data/transaction';
import { isPasswordOf } from '../accounts/passwords';
import { startSession } from '../accounts/sessions';
import { Refusal } from '../refusal';
import type { Server, Transact } from '../scope';
import { limitGuesses } from '../throttle';
import { removeKiosk, type KioskCaller } from './devices';

/** The owner, and whoever enabled the kiosk. */
function keyHoldersOf({ db, kiosk }: KioskCaller): Promise<{ user: UserRow }[]> {
  return asSystem(db, async () =>
    db
      .select({ user: users })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(
        and(
          eq(members.businessId, kiosk.businessId),
          eq(members.status, 'active'),
          or(eq(members.role, 'owner'), eq(members.id, kiosk.enabledBy)),
        ),
      ),
  );
}

export interface KioskStages {
  server: Server;
  transact: Transact<KioskCaller>;
}

export async function exitKiosk(
  { server, transact }: KioskStages,
  password: string,
): Promise<Answer<'POST /kiosk/exit'>> {
  const { kiosk, business, holders } = await transact(async (caller) => ({
    ...caller,
    holders: await keyHoldersOf(caller),
  }));

  const holder = await limitGuesses(
    server,
    [{ key: ['kiosk-exit', kiosk.id], attempts: 5, minutes: 15 }],
    async () => {
      for (const { user } of holders) {
        if (business.isDemo ? password === DEMO_PASSWORD : await isPasswordOf(user, password)) return user;
      }
      throw new Refusal(422, 'wrong_password', 'That password is wrong.').at('password');
    },
  );

  return transact(async (caller) => {
    await removeKiosk(caller, kiosk.id);
    return { demoTokens: business.isDemo ? await startSession(caller, holder.id) : null };
  });
}

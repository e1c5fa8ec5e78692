import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Tokens } from '@shift/domain/api/tokens';
import { eq } from 'drizzle-orm';
import { users } from '../../data/tables/accounts';
import { found, Refusal, refuseOn } from '../refusal';
import type { Server } from '../scope';
import { countAttempt, limitGuesses } from '../throttle';
import { systemTransaction } from '../transactions';
import { codeGuesses, joinBusiness } from './joining';
import { hashPassword, isPasswordOf } from './passwords';
import { startSession } from './sessions';

const emailTaken = (): Refusal =>
  new Refusal(409, 'email_taken', 'That email address has an account.').at('email');

export async function register(
  server: Server,
  address: string,
  body: BodyOf<'POST /auth/register'>,
): Promise<Tokens> {
  const { email, name, language } = body;
  await systemTransaction(server, (scope) =>
    countAttempt(scope, { key: ['register', address], attempts: 1000, minutes: 60 }),
  );
  const passwordHash = await hashPassword(body.password);
  const isJoining = Boolean(body.companyCode || body.inviteToken);

  return limitGuesses(server, isJoining ? [codeGuesses(address)] : [], () =>
    systemTransaction(server, async (scope) => {
      const user = found(
        await scope.db
          .insert(users)
          .values({ email, name, language, passwordHash, createdAt: scope.now })
          .returning()
          .catch(refuseOn('users_email', emailTaken)),
      );
      if (isJoining) await joinBusiness(scope, user, body);
      return startSession(scope, user.id);
    }),
  );
}

export async function signIn(
  server: Server,
  address: string,
  { email, password }: BodyOf<'POST /auth/login'>,
): Promise<Tokens> {
  // The tight limit is per address too, so that a stranger cannot lock someone out with a few guesses.
  const limits = [
    { key: ['sign-in', email, address], attempts: 10, minutes: 15 },
    { key: ['sign-in', email], attempts: 100, minutes: 15 },
    { key: ['sign-in from', address], attempts: 300, minutes: 15 },
  ];
  return limitGuesses(server, limits, async () => {
    const [user] = await systemTransaction(server, ({ db }) =>
      db.select().from(users).where(eq(users.email, email)),
    );
    if (!(await isPasswordOf(user, password)) || !user) {
      throw new Refusal(401, 'wrong_credentials', 'The email address or the password is wrong.');
    }
    return systemTransaction(server, (scope) => startSession(scope, user.id));
  });
}

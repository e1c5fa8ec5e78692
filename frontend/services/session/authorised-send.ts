import type { AccessClaims } from '@shift/domain/api/accounts';
import type { Tokens } from '@shift/domain/api/tokens';
import { jwtDecode } from 'jwt-decode';
import { ApiError, offlineError } from '../api/api-error';
import type { Send } from '../api/http';
import type { ServerClock } from '../api/server-clock';
import type { Device } from '../device/device';
import { NOTHING_HELD, type Account, type Credentials } from './credentials';

/** A 401 from these is about what was typed, not about the session. */
const WITHOUT_SESSION = [
  'POST /auth/login',
  'POST /auth/register',
  'POST /auth/reset-password',
  'POST /demo',
];
/** Any other call would refuse a kiosk's token, as if the kiosk had been removed. */
const KIOSK_CALL = /^\w+ \/kiosk(\/|$)/;
const RENEW_AHEAD_MS = 10_000;

export interface AuthorisedSend {
  send: Send;
  /** The access token, renewed first if it has run out. */
  accessToken(): Promise<string>;
  /** Gets a successor for an access token that the server no longer takes. */
  renew(staleToken: string): Promise<string>;
}

const isUnauthorised = (error: unknown): boolean => error instanceof ApiError && error.status === 401;
const signedOutError = (): ApiError => new ApiError({ status: 401, code: 'signed_out' });
const claimsOf = (token: string): AccessClaims => jwtDecode<AccessClaims>(token);

export function createAuthorisedSend(
  device: Device,
  sendPlain: Send,
  credentials: Credentials,
  clock: ServerClock,
): AuthorisedSend {
  const renewals = new Map<string, Promise<string>>();

  async function refresh({ tokens: spent, me }: Account): Promise<void> {
    const stillHolds = (account: Account | null): account is Account =>
      account?.tokens.refreshToken === spent.refreshToken;
    try {
      const reply = await sendPlain('POST /auth/refresh', { body: { refreshToken: spent.refreshToken } });
      const tokens = reply.data as Tokens;
      await credentials.update((held) =>
        stillHolds(held.account) ? { ...held, account: { ...held.account, tokens } } : held,
      );
    } catch (error) {
      if (!isUnauthorised(error)) throw offlineError();
      const reason = me.business?.isDemo ? 'demoExpired' : 'expired';
      await credentials.update((held) => (stillHolds(held.account) ? NOTHING_HELD : held), reason);
    }
  }

  async function successorOf(staleToken: string): Promise<string> {
    await credentials.reload();
    const before = credentials.held().account;
    if (before?.tokens.accessToken === staleToken) await refresh(before);
    const after = credentials.held().account;
    // A call that one person started must never be finished in the name of the next.
    if (after?.me.user.id !== claimsOf(staleToken).sub) throw signedOutError();
    return after.tokens.accessToken;
  }

  function renew(staleToken: string): Promise<string> {
    const renewal =
      renewals.get(staleToken) ??
      device
        .withLock('token-refresh', () => successorOf(staleToken))
        .finally(() => renewals.delete(staleToken));
    renewals.set(staleToken, renewal);
    return renewal;
  }

  async function accessToken(): Promise<string> {
    const token = credentials.held().account?.tokens.accessToken;
    if (!token) throw signedOutError();
    return claimsOf(token).exp * 1000 - Date.parse(clock.now()) > RENEW_AHEAD_MS ? token : renew(token);
  }

  const send: Send = async (endpoint, input, options = {}) => {
    const sendAs = (bearer?: string | null): ReturnType<Send> =>
      sendPlain(endpoint, input, { ...options, bearer });
    if (options.bearer !== undefined || WITHOUT_SESSION.includes(endpoint)) return sendAs(options.bearer);
    const kioskToken = KIOSK_CALL.test(endpoint) ? credentials.held().kioskToken : null;
    const token = kioskToken ?? credentials.held().account?.tokens.accessToken;
    try {
      return await sendAs(token);
    } catch (error) {
      if (!token || !isUnauthorised(error)) throw error;
      if (!kioskToken) return sendAs(await renew(token));
      await credentials.update((held) => (held.kioskToken === token ? NOTHING_HELD : held), 'kioskRemoved');
      throw error;
    }
  };

  return { send, accessToken, renew };
}

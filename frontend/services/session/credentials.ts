import type { Me } from '@shift/domain/api/accounts';
import type { Tokens } from '@shift/domain/api/tokens';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { sessionOf, type Session, type SignOutReason } from './session-state';

const ACCOUNT_KEY = 'session.account';
const KIOSK_KEY = 'session.kiosk';

export interface Account {
  tokens: Tokens;
  me: Me;
}

export interface Held {
  account: Account | null;
  kioskToken: string | null;
}

export interface Credentials {
  session: StoreApi<Session>;
  held(): Held;
  /** Takes over what is in storage: at the start, and when another tab changed it. */
  reload(): Promise<void>;
  /** Changes what is stored, starting from its latest state. Nobody else changes it meanwhile. */
  update(change: (held: Held) => Held, reason?: SignOutReason): Promise<void>;
}

export const NOTHING_HELD: Held = { account: null, kioskToken: null };

export const isCredentialKey = (key: string): boolean => key === ACCOUNT_KEY || key === KIOSK_KEY;

/** Keeps the tokens with the last known `GET /me`, so that the app opens without the network. */
export function createCredentials({ storage, secrets, withLock }: Device): Credentials {
  const session = createStore<Session>(() => ({ status: 'loading' }));
  let held = NOTHING_HELD;

  async function read(): Promise<Held> {
    const [account, kioskToken] = await Promise.all([
      storage.getItem(ACCOUNT_KEY),
      secrets.getItem(KIOSK_KEY),
    ]);
    return { account: kioskToken || !account ? null : (JSON.parse(account) as Account), kioskToken };
  }

  async function write(before: Held, { account, kioskToken }: Held): Promise<void> {
    if (kioskToken !== before.kioskToken) {
      await (kioskToken ? secrets.setItem(KIOSK_KEY, kioskToken) : secrets.removeItem(KIOSK_KEY));
    }
    await (account ? storage.setItem(ACCOUNT_KEY, JSON.stringify(account)) : storage.removeItem(ACCOUNT_KEY));
  }

  function adopt(next: Held, reason?: SignOutReason): void {
    held = next;
    const shown = session.getState();
    if (next.kioskToken) session.setState(replaceEqualDeep(shown, { status: 'kiosk' } as const), true);
    else if (next.account) session.setState(replaceEqualDeep(shown, sessionOf(next.account.me)), true);
    else if (shown.status !== 'signedOut')
      session.setState({ status: 'signedOut', reason: reason ?? null }, true);
  }

  // A locked keychain cannot be read, which is no reason to sign anyone out.
  const latest = (): Promise<Held> => read().catch(() => held);

  return {
    session,
    held: () => held,
    reload: () => withLock('credentials', async () => adopt(await latest())),
    update: (change, reason) =>
      withLock('credentials', async () => {
        const before = await latest();
        const after = change(before);
        if (after !== before) await write(before, after);
        adopt(after, reason);
      }),
  };
}

import type { Tokens } from '@shift/domain/api/tokens';
import type { Api } from '../api/typed-calls';
import type { Device } from '../device/device';
import { NOTHING_HELD, type Credentials } from './credentials';

const DEVICE_ID_KEY = 'device-id';

export interface SessionActions {
  /** Also takes the new tokens after joining or creating a business. */
  signIn(tokens: Tokens): Promise<void>;
  /** Forgets the person and all that they left on the device, unsent edits included. */
  signOut(): Promise<void>;
  refreshMe(): Promise<void>;
  /** Signs the person out. Their unsent edits wait for their next sign-in. */
  enterKiosk(kioskToken: string): Promise<void>;
  leaveKiosk(): Promise<void>;
  deviceId(): Promise<string>;
}

export function createSessionActions(
  device: Device,
  api: Api,
  credentials: Credentials,
  eraseEdits: () => Promise<void>,
): SessionActions {
  let latestMeRead = 0;

  async function endSignIn(kioskToken: string | null): Promise<void> {
    const tokens = credentials.held().account?.tokens;
    await credentials.update(() => ({ account: null, kioskToken }));
    if (tokens) revoke(tokens).catch(() => undefined);
  }

  async function revoke({ accessToken, refreshToken }: Tokens): Promise<void> {
    await api('POST /auth/logout', {}, { bearer: accessToken }).catch(async () => {
      const renewed = await api('POST /auth/refresh', { body: { refreshToken } }, { bearer: null });
      await api('POST /auth/logout', {}, { bearer: renewed.accessToken });
    });
  }

  return {
    async signIn({ accessToken, refreshToken }) {
      const me = await api('GET /me', {}, { bearer: accessToken });
      latestMeRead += 1;
      await credentials.update(() => ({
        account: { tokens: { accessToken, refreshToken }, me },
        kioskToken: null,
      }));
    },
    async signOut() {
      await eraseEdits();
      await endSignIn(null);
    },
    async refreshMe() {
      if (!credentials.held().account) return;
      const thisRead = ++latestMeRead;
      const me = await api('GET /me');
      await credentials.update((held) =>
        thisRead === latestMeRead && held.account?.me.user.id === me.user.id
          ? { ...held, account: { ...held.account, me } }
          : held,
      );
    },
    enterKiosk: endSignIn,
    leaveKiosk: () => credentials.update(() => NOTHING_HELD),
    deviceId: () =>
      device.withLock(DEVICE_ID_KEY, async () => {
        const id = (await device.secrets.getItem(DEVICE_ID_KEY)) ?? device.newId();
        await device.secrets.setItem(DEVICE_ID_KEY, id);
        return id;
      }),
  };
}

import { accountRoute, openRoute } from '../http/guards';
import { deleteAccount } from '../services/accounts/deletion';
import { joinWithAccount } from '../services/accounts/joining';
import { changePassword, resetPassword } from '../services/accounts/passwords';
import { changePreferences, describeAccount } from '../services/accounts/profile';
import { endSession, refreshSession } from '../services/accounts/sessions';
import { register, signIn } from '../services/accounts/sign-in';
import { systemTransaction } from '../services/transactions';

export const accountRoutes = [
  openRoute('GET /health', ({ server }) =>
    systemTransaction(server, async () => ({ status: 'ok' as const })),
  ),
  openRoute('GET /config', ({ server: { settings } }) => ({
    publicUrl: settings.PUBLIC_URL,
    mapTileUrl: settings.MAP_TILE_URL ?? null,
    assistantUsesModel: settings.ASSISTANT_URL !== undefined,
  })),

  openRoute('POST /auth/register', ({ server, address }, { body }) => register(server, address, body)),
  openRoute('POST /auth/login', ({ server, address }, { body }) => signIn(server, address, body)),
  openRoute('POST /auth/refresh', ({ server }, { body }) =>
    systemTransaction(server, (scope) => refreshSession(scope, body.refreshToken)),
  ),
  openRoute('POST /auth/reset-password', ({ server }, { body }) => resetPassword(server, body)),
  accountRoute('POST /auth/logout', ({ server, account }) =>
    systemTransaction(server, (scope) => endSession(scope, account)),
  ),

  accountRoute('GET /me', ({ server, account }) => describeAccount(server, account)),
  accountRoute('PATCH /me', ({ server, account }, { body }) =>
    systemTransaction(server, (scope) => changePreferences(scope, account, body)),
  ),
  accountRoute('POST /me/join', ({ server, address, account }, { body }) =>
    joinWithAccount(server, address, account, body),
  ),
  accountRoute('PUT /me/password', ({ server, account }, { body }) => changePassword(server, account, body)),
  accountRoute('DELETE /me', ({ server, account }, { body }) =>
    deleteAccount(server, account, body.password),
  ),
];

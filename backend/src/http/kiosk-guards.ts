import type { EndpointName } from '@shift/domain/api/catalogue';
import { enterKiosk, type KioskCaller } from '../services/kiosk/devices';
import type { KioskStages } from '../services/kiosk/exit';
import type { Identify } from '../services/scope';
import { identifiedTransaction } from '../services/transactions';
import { route, type Handler, type Route } from './route';
import { tenantCall } from './tenant-call';

function kioskCheck(token: string): Identify<KioskCaller> {
  return (scope) => enterKiosk(scope, token);
}

/** Like `memberRoute`, for the holder of a kiosk's token. */
export function kioskRoute<Name extends EndpointName>(
  name: Name,
  handler: Handler<KioskCaller, Name>,
): Route {
  return route(name, 'kiosk', (call) =>
    tenantCall(name, call, { identify: kioskCheck(call.bearer), idOf: ({ kiosk }) => kiosk.id }, handler),
  );
}

/** For checking a password, which is too slow to hold a connection. */
export function stagedKioskRoute<Name extends EndpointName>(
  name: Name,
  handler: Handler<KioskStages, Name>,
): Route {
  return route(name, 'kiosk', async (call) => {
    const { server, bearer } = call;
    const transact: KioskStages['transact'] = (work) =>
      identifiedTransaction(server, kioskCheck(bearer), work);
    const input = await transact(async () => call.input());
    return call.reply(await handler({ server, transact }, input));
  });
}

import type { EndpointName } from '@shift/domain/api/catalogue';
import { enterKiosk, type KioskCaller } from '../services/kiosk/devices';
import type { KioskStages } from '../services/kiosk/exit';
import { systemTransaction } from '../services/transactions';
import { route, type Handler, type Route } from './route';
import { tenantCall, type Identify } from './tenant-call';

/** Like `memberRoute`, for the holder of a kiosk's token. */
export function kioskRoute<Name extends EndpointName>(
  name: Name,
  handler: Handler<KioskCaller, Name>,
): Route {
  return route(name, 'kiosk', (call) => {
    const identify: Identify<KioskCaller> = async (scope) => {
      const caller = await enterKiosk(scope, call.bearer);
      return { context: caller, senderId: caller.kiosk.id };
    };
    return tenantCall(name, call, identify, handler);
  });
}

/** For checking a password, which is too slow to hold a connection. */
export function stagedKioskRoute<Name extends EndpointName>(
  name: Name,
  handler: Handler<KioskStages, Name>,
): Route {
  return route(name, 'kiosk', async (call) => {
    const { server, bearer } = call;
    const transact: KioskStages['transact'] = (work) =>
      systemTransaction(server, async (scope) => work(await enterKiosk(scope, bearer)));
    const input = await transact(async () => call.input());
    return call.reply(await handler({ server, transact }, input));
  });
}

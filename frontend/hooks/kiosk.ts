import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Kiosk, KioskBoard } from '@shift/domain/api/kiosk';
import { clockStateOf, STATE_AFTER, type ClockAction } from '@shift/domain/clock/state';
import { defineResource } from '@/services/cache/resource';
import { api, client, enterKiosk, leaveKiosk, newId, serverNow, signIn } from '@/services/client';
import { deliver } from '@/services/clock/deliver';
import type { Stamps } from '@/services/clock/receipt';
import { useResource, type ResourceOptions, type ResourceState } from './use-resource';

const kiosks = defineResource('GET /kiosks', { refreshOn: ['kiosk.changed'] });

// A kiosk's token opens no socket, so it asks for what happened elsewhere.
const board = defineResource('GET /kiosk', { refreshOn: ['timeentry.changed'], refreshEveryMs: 5000 });

export function useKiosks(options: ResourceOptions): ResourceState<Kiosk[]> {
  return useResource(kiosks, undefined, options);
}

export function useKioskBoard(): ResourceState<KioskBoard> {
  return useResource(board);
}

export async function becomeKiosk(body: BodyOf<'POST /kiosks'>): Promise<void> {
  const { kioskToken } = await api('POST /kiosks', { body });
  await enterKiosk(kioskToken);
}

export async function exitKiosk(password: string): Promise<void> {
  const { demoTokens } = await api('POST /kiosk/exit', { body: { password } });
  await (demoTokens ? signIn(demoTokens) : leaveKiosk());
}

interface Identity {
  memberId: string;
  pin: string;
}

function send(identity: Identity, action: ClockAction): Promise<Stamps> {
  const who = { ...identity, id: newId() };
  switch (action.type) {
    case 'in':
    case 'out':
      return api('POST /kiosk/clock', {
        body: { ...who, direction: action.type, breakMin: action.breakMin },
      });
    case 'startBreak':
    case 'endBreak':
      return api('POST /kiosk/break', { body: { ...who, action: action.type } });
    case 'settle':
      return api('POST /kiosk/settle', {
        body: { ...who, clockOut: action.clockOut, breakMin: action.breakMin },
      });
  }
}

export function punchAtKiosk(
  identity: Identity,
  action: ClockAction,
  onUnanswered: () => void,
): Promise<Stamps> {
  return deliver({
    hasNetwork: client.connection.getState().hasNetwork,
    send: () => send(identity, action),
    async lookUp() {
      const member = (await api('GET /kiosk')).staff.find(({ id }) => id === identity.memberId);
      return member && clockStateOf(member.open, serverNow()) === STATE_AFTER[action.type]
        ? (member.open ?? {})
        : null;
    },
    onUnanswered,
  });
}

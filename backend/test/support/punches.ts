import { randomUUID } from 'node:crypto';
import { movedBy } from '@shift/domain/clock/places';
import { DOOR } from './people';

/** Sends what a phone would, from the door unless told otherwise. Answers like `attempt`. */
export function punchByPhone(world, person, direction, { metresNorth = 0, ...fields } = {}) {
  const position = movedBy(DOOR, { east: 0, north: metresNorth });
  return person.attempt('POST /timeentries/clock', {
    body: { id: randomUUID(), direction, ...position, accuracy: 10, fixTime: world.clock.now(), ...fields },
  });
}

/** A client with a new kiosk's token, its `id`, and `punch(person, pin, direction)`. */
export async function setUpKiosk(world, manager, deviceId = randomUUID()) {
  const { id, kioskToken } = await manager.call('POST /kiosks', { body: { deviceId, label: 'Back door' } });
  const kiosk = world.clientFor({ accessToken: kioskToken });
  const punch = (person, pin, direction, fields) =>
    kiosk.attempt('POST /kiosk/clock', {
      body: { id: randomUUID(), memberId: person.id, pin, direction, ...fields },
    });
  return { ...kiosk, id, punch };
}

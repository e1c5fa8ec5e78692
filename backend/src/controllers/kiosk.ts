import { memberRoute, stagedRoute } from '../http/guards';
import { kioskRoute, stagedKioskRoute } from '../http/kiosk-guards';
import { describeBoard } from '../services/kiosk/board';
import { enableKiosk, listKiosks, removeKiosk } from '../services/kiosk/devices';
import { exitKiosk } from '../services/kiosk/exit';
import { resetPin, setPin } from '../services/kiosk/pins';
import { breakAtKiosk, punchAtKiosk, settleAtKiosk } from '../services/kiosk/punches';

export const kioskRoutes = [
  memberRoute('PUT /me/pin', 'member', (caller, { body }) => setPin(caller, caller.member.id, body.pin)),
  memberRoute('PUT /members/:id/pin', 'staff', (caller, { params, body }) =>
    resetPin(caller, params.id, body.pin),
  ),

  memberRoute('GET /kiosks', 'time', listKiosks),
  // Staged, because the usual route keeps answers for resends, and this one holds a token.
  stagedRoute('POST /kiosks', 'time', ({ transact }, { body }) =>
    transact((caller) => enableKiosk(caller, body)),
  ),
  memberRoute('DELETE /kiosks/:id', 'time', (caller, { params }) => removeKiosk(caller, params.id)),

  kioskRoute('GET /kiosk', describeBoard),
  kioskRoute('POST /kiosk/clock', (caller, { body }) => punchAtKiosk(caller, body)),
  kioskRoute('POST /kiosk/break', (caller, { body }) => breakAtKiosk(caller, body)),
  kioskRoute('POST /kiosk/settle', (caller, { body }) => settleAtKiosk(caller, body)),
  stagedKioskRoute('POST /kiosk/exit', (stages, { body }) => exitKiosk(stages, body.password)),
];

import { memberRoute } from '../http/guards';
import { enterBreak, punchBreak } from '../services/clock/breaks';
import { settleForgotten } from '../services/clock/forgotten';
import { placeOfPhone } from '../services/clock/places';
import { punch } from '../services/clock/punches';
import { recentEntries } from '../services/clock/recent-entries';
import { presentEntry } from '../services/time/present';

export const clockRoutes = [
  memberRoute('GET /timeentries/clock', 'member', recentEntries),
  memberRoute('POST /timeentries/clock', 'member', (caller, { body }) =>
    punch(caller, caller.member.id, placeOfPhone(caller, body), body),
  ),
  memberRoute('POST /timeentries/break', 'member', async (caller, { body }) =>
    presentEntry(caller, await punchBreak(caller, caller.member.id, body), caller.member),
  ),
  memberRoute('POST /timeentries/settle', 'member', async (caller, { body }) =>
    presentEntry(caller, await settleForgotten(caller, caller.member.id, body), caller.member),
  ),
  memberRoute('PUT /timeentries/:id/break', 'member', async (caller, { params, body }) =>
    presentEntry(caller, await enterBreak(caller, params.id, body.breakMin), caller.member),
  ),
];

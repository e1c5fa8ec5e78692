import { batchedRoute, memberRoute } from '../http/guards';
import { confirmEntries, reopenEntries } from '../services/time/confirming';
import {
  askForCorrection,
  decideCorrection,
  listCorrections,
  withdrawCorrection,
} from '../services/time/corrections';
import { addEntry, editEntry, voidEntry } from '../services/time/editing';
import { describeEntry, listEntries } from '../services/time/entries';
import { reviewEntries } from '../services/time/review';
import { countReopenedBy } from '../services/time/wages';

export const timeEntryRoutes = [
  memberRoute('GET /timeentries', 'member', (caller, { query }) => listEntries(caller, query)),
  batchedRoute('GET /timeentries/review', 'time', (transact, { query }) => reviewEntries(transact, query)),
  memberRoute('GET /timeentries/:id', 'member', (caller, { params }) => describeEntry(caller, params.id)),
  memberRoute('POST /timeentries', 'time', (caller, { body }) => addEntry(caller, body)),
  memberRoute('PATCH /timeentries/:id', 'time', (caller, { params, body }) =>
    editEntry(caller, params.id, body),
  ),
  memberRoute('POST /timeentries/:id/void', 'time', (caller, { params, body }) =>
    voidEntry(caller, params.id, body.editNote),
  ),
  memberRoute('POST /timeentries/confirm', 'time', (caller, { body }) => confirmEntries(caller, body)),
  memberRoute('POST /timeentries/reopen', 'time', (caller, { body }) => reopenEntries(caller, body.ids)),
  memberRoute('GET /wages/effect', 'wages', async (caller, { query }) => ({
    reopenedCount: await countReopenedBy(caller, query.memberId, query),
  })),
  memberRoute('GET /corrections', 'member', listCorrections),
  memberRoute('POST /corrections', 'member', (caller, { body }) => askForCorrection(caller, body)),
  memberRoute('POST /corrections/:id/decide', 'time', (caller, { params, body }) =>
    decideCorrection(caller, params.id, body),
  ),
  memberRoute('POST /corrections/:id/withdraw', 'member', (caller, { params }) =>
    withdrawCorrection(caller, params.id),
  ),
];

import { accountRoute, memberRoute, stagedRoute } from '../http/guards';
import { confirmPassword } from '../services/accounts/passwords';
import { exportBusiness } from '../services/backups/business-export';
import { changeBusiness, createBusiness, renewCompanyCode } from '../services/businesses';
import { createInvite } from '../services/invites';
import { closeBusiness, handOver } from '../services/staff/ownership';

export const businessRoutes = [
  accountRoute('POST /businesses', ({ server, address, account }, { body }) =>
    createBusiness(server, address, account, body),
  ),
  memberRoute('PATCH /business', 'settings', (caller, { body }) => changeBusiness(caller, body)),
  memberRoute('POST /business/company-code', 'staff', renewCompanyCode),
  memberRoute('POST /business/handover', 'owner', (caller, { body }) => handOver(caller, body.memberId)),
  stagedRoute('GET /business/export', 'owner', ({ transact }) => exportBusiness(transact)),
  stagedRoute('DELETE /business', 'owner', async ({ server, user, transact }, { body }) => {
    await confirmPassword(server, user, body.password);
    await transact(closeBusiness);
  }),
  memberRoute('POST /invites', 'staff', (caller, { body }) => createInvite(caller, body.memberId)),
];

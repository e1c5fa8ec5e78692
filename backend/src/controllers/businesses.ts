import { accountRoute, memberRoute } from '../http/guards';
import { changeBusiness, createBusiness, renewCompanyCode } from '../services/businesses';
import { createInvite } from '../services/invites';

export const businessRoutes = [
  accountRoute('POST /businesses', ({ server, address, account }, { body }) =>
    createBusiness(server, address, account, body),
  ),
  memberRoute('PATCH /business', 'settings', (caller, { body }) => changeBusiness(caller, body)),
  memberRoute('POST /business/company-code', 'staff', renewCompanyCode),
  memberRoute('POST /invites', 'staff', (caller, { body }) => createInvite(caller, body.memberId)),
];

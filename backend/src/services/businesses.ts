import type { Business } from '@shift/domain/api/businesses';
import type { Answer, BodyOf } from '@shift/domain/api/catalogue';
import { COMPANY_CODE_LENGTH } from '@shift/domain/business';
import { can, type Authority } from '@shift/domain/permissions';
import { businesses, type BusinessRow } from '../data/tables/businesses';
import { spendAccessCode } from './access-codes';
import { addMember, codeGuesses } from './accounts/joining';
import { randomCode } from './accounts/keys';
import { renewTokens } from './accounts/sessions';
import { announce } from './announcements';
import { editStamp, editWins } from './last-write';
import { found } from './refusal';
import type { Account, Caller, Scope, Server, Tenant } from './scope';
import { limitGuesses } from './throttle';
import { enterBusiness, systemTransaction } from './transactions';

type NewBusiness = Omit<typeof businesses.$inferInsert, 'companyCode' | 'createdAt' | 'updatedAt'>;

export function presentBusiness(business: BusinessRow, viewer: Authority): Business {
  return { ...business, companyCode: can(viewer, 'staff') ? business.companyCode : null };
}

/** Stores the business and confines the transaction to it. */
export async function foundBusiness(scope: Scope, fields: NewBusiness): Promise<Tenant> {
  const [business] = await scope.db
    .insert(businesses)
    .values({
      ...fields,
      companyCode: randomCode(COMPANY_CODE_LENGTH),
      createdAt: scope.now,
      updatedAt: scope.now,
    })
    .onConflictDoNothing({ target: businesses.companyCode })
    .returning();
  return business ? enterBusiness(scope, business) : foundBusiness(scope, fields);
}

export function createBusiness(
  server: Server,
  address: string,
  account: Account,
  { accessCode, ...fields }: BodyOf<'POST /businesses'>,
): Promise<Answer<'POST /businesses'>> {
  return limitGuesses(server, [codeGuesses(address)], () =>
    systemTransaction(server, async (scope) => {
      await spendAccessCode(scope, accessCode);
      const tenant = await foundBusiness(scope, fields);
      const owner = await addMember(tenant, account.user, 'owner', 'active');
      return {
        business: presentBusiness(tenant.business, owner),
        ...(await renewTokens(scope, account.sessionId)),
      };
    }),
  );
}

export async function lockBusiness({ db }: Tenant): Promise<BusinessRow> {
  return found(await db.select().from(businesses).for('no key update'));
}

export async function changeBusiness(caller: Caller, changes: Partial<BusinessRow>): Promise<Business> {
  const current = await lockBusiness(caller);
  if (!editWins(caller, current)) return presentBusiness(current, caller.member);
  const changed = found(
    await caller.db
      .update(businesses)
      .set({ ...changes, ...editStamp(caller, current) })
      .returning(),
  );
  announce(caller, 'business.changed', changed.id);
  return presentBusiness(changed, caller.member);
}

export function renewCompanyCode(caller: Caller): Promise<Business> {
  return changeBusiness(caller, { companyCode: randomCode(COMPANY_CODE_LENGTH) });
}

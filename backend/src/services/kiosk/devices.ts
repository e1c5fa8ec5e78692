import type { Answer, BodyOf } from '@shift/domain/api/catalogue';
import type { Kiosk } from '@shift/domain/api/kiosk';
import { can, type Authority } from '@shift/domain/permissions';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../data/queries';
import { businesses } from '../../data/tables/businesses';
import { kiosks, type KioskRow } from '../../data/tables/kiosks';
import type { MemberRow } from '../../data/tables/members';
import { confinementTo } from '../../data/transaction';
import { hashToken, randomToken } from '../accounts/keys';
import { announce } from '../announcements';
import { notify } from '../notifications';
import { found, notAllowed, notSignedIn } from '../refusal';
import type { Caller, Scope, Tenant } from '../scope';
import { lockMember } from '../staff/directory';

/** A transaction on behalf of a shared tablet. */
export interface KioskCaller extends Tenant {
  kiosk: KioskRow;
}

const kioskQuery = prepared((db) =>
  db
    .select({ kiosk: kiosks, business: businesses, confined: confinementTo(kiosks.businessId) })
    .from(kiosks)
    .innerJoin(businesses, eq(businesses.id, kiosks.businessId))
    .where(eq(kiosks.tokenHash, sql.placeholder('tokenHash')))
    .prepare('enter_kiosk'),
);

/** Reads which kiosk holds the token, and confines the transaction to its business. */
export async function enterKiosk(scope: Scope, token: string): Promise<KioskCaller> {
  const [known] = await kioskQuery(scope.db).execute({ tokenHash: hashToken(token) });
  if (!known) throw notSignedIn();
  return { ...scope, kiosk: known.kiosk, business: known.business };
}

export function listKiosks({ db }: Tenant): Promise<Kiosk[]> {
  return db.select().from(kiosks).orderBy(kiosks.enabledAt, kiosks.id);
}

export function mayKeepKiosks(member: Authority & Pick<MemberRow, 'status'>): boolean {
  return member.status === 'active' && can(member, 'time');
}

export async function enableKiosk(
  caller: Caller,
  device: BodyOf<'POST /kiosks'>,
): Promise<Answer<'POST /kiosks'>> {
  // The lock keeps a kiosk from slipping past a deactivation that is under way.
  if (!mayKeepKiosks(await lockMember(caller, caller.member.id))) throw notAllowed();
  const kioskToken = randomToken();
  const fields = {
    ...device,
    tokenHash: hashToken(kioskToken),
    enabledBy: caller.member.id,
    enabledAt: caller.now,
  };
  const kiosk = found(
    await caller.db
      .insert(kiosks)
      .values(fields)
      .onConflictDoUpdate({ target: [kiosks.businessId, kiosks.deviceId], set: fields })
      .returning(),
  );
  announce(caller, 'kiosk.changed', kiosk.id, { permission: 'time' });
  return { ...kiosk, kioskToken };
}

export async function removeKiosk(tenant: Tenant, id: string): Promise<void> {
  found(await tenant.db.delete(kiosks).where(eq(kiosks.id, id)).returning());
  announce(tenant, 'kiosk.changed', id, { permission: 'time' });
}

/** A kiosk checks no position, so it must not stay with someone who is no longer trusted with one. */
export async function endKiosksOf(tenant: Tenant, memberId: string): Promise<void> {
  const ended = await tenant.db.delete(kiosks).where(eq(kiosks.enabledBy, memberId)).returning();
  for (const { id } of ended) announce(tenant, 'kiosk.changed', id, { permission: 'time' });
  const news = ended.map(({ label }) => ({ type: 'kiosk_ended' as const, label }));
  await notify(tenant, { permission: 'time', except: memberId }, ...news);
}

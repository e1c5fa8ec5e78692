import type { Answer, BodyOf } from '@shift/domain/api/catalogue';
import type { Kiosk } from '@shift/domain/api/kiosk';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../data/queries';
import { businesses } from '../../data/tables/businesses';
import { kiosks, type KioskRow } from '../../data/tables/kiosks';
import { confinementTo } from '../../data/transaction';
import { hashToken, randomToken } from '../accounts/keys';
import { announce } from '../announcements';
import { found, notSignedIn } from '../refusal';
import type { Caller, Scope, Tenant } from '../scope';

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

export async function enableKiosk(
  caller: Caller,
  device: BodyOf<'POST /kiosks'>,
): Promise<Answer<'POST /kiosks'>> {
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

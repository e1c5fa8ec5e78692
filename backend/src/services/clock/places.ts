import { judgeFix, type ReportedFix } from '@shift/domain/clock/geofence';
import type { Fence } from '@shift/domain/clock/places';
import { Refusal } from '../refusal';
import type { Tenant } from '../scope';

/** Where a punch was made, as its entry keeps it. */
export interface Place {
  source: 'phone' | 'kiosk';
  fence: Fence;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  mocked: boolean;
}

const fenceOf = ({ business: { lat, lng, radiusM } }: Tenant): Fence => ({ lat, lng, radiusM });

/** Refuses a fix that is poor or outside the fence, before anything is written. */
export function placeOfPhone(tenant: Tenant, fix: ReportedFix & { mocked: boolean }): Place {
  const fence = fenceOf(tenant);
  const judged = judgeFix(fix, fence, tenant.now);
  if (judged.verdict === 'poor') throw new Refusal(422, 'poor_fix', 'Move outside and try again.');

  const { distanceM } = judged;
  if (judged.verdict === 'outside') {
    const { radiusM } = fence;
    const message = `You are ${distanceM} m from the business. Come within ${radiusM} m.`;
    throw new Refusal(422, 'outside_geofence', message, { distanceM, radiusM });
  }
  const { lat, lng, accuracy = null, mocked } = fix;
  return { source: 'phone', fence, lat, lng, accuracyM: accuracy, distanceM, mocked };
}

/** A kiosk takes no fix: it is registered to the business's location. */
export function placeOfKiosk(tenant: Tenant): Place {
  return {
    source: 'kiosk',
    fence: fenceOf(tenant),
    lat: null,
    lng: null,
    accuracyM: null,
    distanceM: null,
    mocked: false,
  };
}

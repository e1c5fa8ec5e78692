import type { BodyOf } from '@shift/domain/api/catalogue';
import type { TimeEntry } from '@shift/domain/api/time-entries';
import { punchBreak } from '../clock/breaks';
import { settleForgotten } from '../clock/forgotten';
import { placeOfKiosk } from '../clock/places';
import { punch } from '../clock/punches';
import type { Tenant } from '../scope';
import { presentEntry } from '../time/present';
import { checkPin } from './pins';

/** A shared tablet learns the times, and neither pay nor notes nor where a phone was. */
function timesOnly(entry: TimeEntry): TimeEntry {
  return {
    ...entry,
    hourlyWageCents: null,
    earningsCents: null,
    editNote: '',
    mocked: false,
    inLat: null,
    inLng: null,
    inAccuracyM: null,
    inDistanceM: null,
  };
}

export async function punchAtKiosk(tenant: Tenant, body: BodyOf<'POST /kiosk/clock'>): Promise<TimeEntry> {
  await checkPin(tenant, body.memberId, body.pin);
  return timesOnly(await punch(tenant, body.memberId, placeOfKiosk(tenant), body));
}

export async function breakAtKiosk(tenant: Tenant, body: BodyOf<'POST /kiosk/break'>): Promise<TimeEntry> {
  await checkPin(tenant, body.memberId, body.pin);
  return timesOnly(await presentEntry(tenant, await punchBreak(tenant, body.memberId, body), null));
}

export async function settleAtKiosk(tenant: Tenant, body: BodyOf<'POST /kiosk/settle'>): Promise<TimeEntry> {
  await checkPin(tenant, body.memberId, body.pin);
  return timesOnly(await presentEntry(tenant, await settleForgotten(tenant, body.memberId, body), null));
}

import { toInstant, type Instant } from '@shift/domain/calendar';
import type { Device } from '../device/device';
import type { Http } from './http';

const SKEW_KEY = 'clock-skew';
/** The Date header counts whole seconds, so a smaller difference says nothing. */
const TOLERANCE_MS = 2000;
const HALF_SECOND_MS = 500;

export interface ServerClock {
  now(): Instant;
  restore(): Promise<void>;
}

/** The device's time, corrected by the Date header of the server's answers. */
export function createServerClock(device: Device, http: Http): ServerClock {
  let skewMs = 0;

  http.heard.on((answer) => {
    if (!answer) return;
    const measuredMs = Date.parse(answer.reply.header('date') ?? '') + HALF_SECOND_MS - device.now();
    if (Math.abs(measuredMs - skewMs) > TOLERANCE_MS + answer.tookMs) {
      skewMs = Math.abs(measuredMs) > TOLERANCE_MS ? measuredMs : 0;
      device.storage.setItem(SKEW_KEY, String(skewMs)).catch(() => undefined);
    }
  });

  return {
    now: () => toInstant(device.now() + skewMs),
    async restore() {
      skewMs = Number(await device.storage.getItem(SKEW_KEY));
    },
  };
}

import type { Point } from '@shift/domain/clock/places';

export interface Fix extends Point {
  /** In metres, and null if the device does not say. */
  accuracy: number | null;
  /** When the position was taken, and when it was handed over, both by the device's clock. */
  fixTime: string;
  deviceTime: string;
  mocked: boolean;
}

/** `insecure` is a web app that was opened without HTTPS, where browsers give no position. */
export type LocationFailure = 'denied' | 'approximate' | 'servicesOff' | 'timeout' | 'insecure';
export type FixResult = { fix: Fix } | { failure: LocationFailure };

export const FIX_TIMEOUT_MS = 15_000;

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
  mocked?: boolean;
}

export function fixOf({ coords, timestamp, mocked = false }: Position): FixResult {
  return {
    fix: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracy: coords.accuracy,
      fixTime: new Date(timestamp).toISOString(),
      deviceTime: new Date().toISOString(),
      mocked,
    },
  };
}

/** A fix that comes later than the timeout is dropped. */
export function inTime(pending: Promise<FixResult>): Promise<FixResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ failure: 'timeout' }), FIX_TIMEOUT_MS);
    void pending.then(resolve).finally(() => clearTimeout(timer));
  });
}

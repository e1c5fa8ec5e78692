import haversine from 'haversine-distance';
import { msBetween, type Instant } from '../calendar';
import type { Fence, Point } from './places';

const MAX_FIX_AGE_MS = 30_000;
const WORST_ACCURACY_M = 150;
/** A fix gets the benefit of its own inaccuracy, up to this. */
const MAX_ALLOWANCE_M = 50;

export interface ReportedFix extends Point {
  accuracy?: number | null;
  fixTime: Instant;
  /** The device's clock at sending. The age is measured against it, so that a wrong clock cancels out. */
  deviceTime?: Instant;
}

export type FixVerdict = { verdict: 'poor' } | { verdict: 'inside' | 'outside'; distanceM: number };

export function judgeFix(fix: ReportedFix, fence: Fence, now: Instant): FixVerdict {
  const accuracyM = fix.accuracy ?? Infinity;
  const ageMs = msBetween(fix.fixTime, fix.deviceTime ?? now);
  if (accuracyM > WORST_ACCURACY_M || ageMs > MAX_FIX_AGE_MS) return { verdict: 'poor' };

  const distanceM = haversine(fix, fence);
  const isInside = distanceM <= fence.radiusM + Math.min(accuracyM, MAX_ALLOWANCE_M);
  return { verdict: isInside ? 'inside' : 'outside', distanceM: Math.round(distanceM) };
}

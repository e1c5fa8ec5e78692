import { boundsAround, type Bounds, type Fence, type Point } from '@shift/domain/clock/places';
import type { Colors } from '@/constants/theme';

export interface MapFix extends Point {
  accuracyM?: number | null;
  label?: string;
  /** Drawn in red. */
  refused?: boolean;
}

/** What each of the three maps draws. */
export interface Scene {
  fence: Fence;
  fixes: readonly MapFix[];
  /** Lets the pin be dragged, or placed by a tap. Without it the map holds still, so that the page scrolls. */
  onMovePin?: (point: Point) => void;
}

export const MARGIN_PX = 32;
export const GRID_PX = 28;
export const DOT_RADIUS_PX = 7;
export const FILL_OPACITY = 0.2;

/** The outline of the pin in a box of 24, with its tip at (12, 22). */
export const PIN_PATH =
  'M12 11.5a2.5 2.5 0 1 1 0-5 2.5 2.5 0 0 1 0 5M12 2a7 7 0 0 0-7 7c0 5.25 7 13 7 13s7-7.75 7-13a7 7 0 0 0-7-7Z';

export function boundsOf({ fence, fixes }: Scene): Bounds {
  return boundsAround([fence, ...fixes.map((fix) => ({ ...fix, radiusM: fix.accuracyM ?? 0 }))]);
}

export function colorOf(fix: MapFix, colors: Colors): string {
  return fix.refused ? colors.danger : colors.success;
}

/** Labels point away from each other, and a single one away from the pin. */
export function isLabelOnLeft(fix: MapFix, { fence, fixes }: Scene): boolean {
  if (fixes.length === 1) return fix.lng < fence.lng;
  return fix === fixes.reduce((westmost, other) => (other.lng < westmost.lng ? other : westmost));
}

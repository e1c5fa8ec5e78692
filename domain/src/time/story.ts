import type { EntryChange, EntryDetail } from '../api/time-entries';
import { msBetween, type Instant } from '../calendar';
import type { EntrySource } from './entry';

export interface Punch {
  action: 'clocked_in' | 'clocked_out';
  at: Instant;
  source: EntrySource;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
}

/** The punches as they were stamped, whatever edits made of them later. */
export function punchesOf(entry: EntryDetail): Punch[] {
  const versions = [...entry.history.flatMap((change) => change.before ?? []), entry];
  const punches: Punch[] = [];
  if (entry.source !== 'manual') {
    const { source, inLat: lat, inLng: lng, inAccuracyM: accuracyM, inDistanceM: distanceM } = entry;
    punches.push({
      action: 'clocked_in',
      at: (versions[0] ?? entry).clockIn,
      source,
      lat,
      lng,
      accuracyM,
      distanceM,
    });
  }
  const firstEnd = versions.find((version) => version.clockOut !== null)?.clockOut;
  if (entry.outSource && firstEnd) {
    const { outLat: lat, outLng: lng, outAccuracyM: accuracyM, outDistanceM: distanceM } = entry;
    punches.push({
      action: 'clocked_out',
      at: firstEnd,
      source: entry.outSource,
      lat,
      lng,
      accuracyM,
      distanceM,
    });
  }
  return punches;
}

/** Everything that happened to the entry, oldest first. */
export function storyOf(entry: EntryDetail): (Punch | EntryChange)[] {
  return [...punchesOf(entry), ...entry.history].sort((a, b) => msBetween(b.at, a.at));
}

import type { TimeEntry } from '@shift/domain/api/time-entries';
import { clockStateOf, STATE_AFTER, type ClockAction } from '@shift/domain/clock/state';
import { defineResource } from '@/services/cache/resource';
import { patchRow, withoutRow } from '@/services/cache/rows';
import type { Snapshot } from '@/services/cache/snapshot';
import { api, client, serverNow } from '@/services/client';
import type { Stamps } from '@/services/clock/receipt';
import { viewerOf } from '@/services/session/session-state';
import { useResource, type ResourceState } from './use-resource';

export const recentEntries = defineResource('GET /timeentries/clock', { refreshOn: ['timeentry.changed'] });

/** One's own open entry, and those of today and yesterday, newest first. */
export function useRecentEntries(): ResourceState<TimeEntry[]> {
  return useResource(recentEntries);
}

export function openEntryIn(entries: TimeEntry[] | undefined): TimeEntry | undefined {
  return entries?.find(({ status }) => status === 'open');
}

/** Shows what the server just said. On a weak signal, the read that follows can take seconds. */
function showAtOnce(change: (entries: TimeEntry[]) => TimeEntry[]): void {
  const { cache, session } = client;
  const { queryKey } = cache.queryOf(viewerOf(session.getState()), recentEntries, undefined);
  cache.queries.setQueryData<Snapshot<TimeEntry[]>>(
    queryKey,
    (known) => known && { ...known, data: change(known.data) },
  );
}

export function showEntry(entry: TimeEntry): TimeEntry {
  showAtOnce((entries) => [entry, ...withoutRow(entries, entry.id)]);
  return entry;
}

export async function lookUpOwnPunch(
  action: ClockAction['type'],
  entryId: string | undefined,
): Promise<Stamps | null> {
  const entries = await api('GET /timeentries/clock');
  showAtOnce(() => entries);
  const open = openEntryIn(entries);
  if (clockStateOf(open, serverNow()) !== STATE_AFTER[action]) return null;
  return open ?? entries.find(({ id }) => id === entryId) ?? {};
}

export async function enterBreak(id: string, breakMin: number): Promise<void> {
  const entry = await api('PUT /timeentries/:id/break', { params: { id }, body: { breakMin } });
  showAtOnce((entries) => patchRow(entries, id, entry));
}

import type { Member } from '@shift/domain/api/members';
import type { Shift } from '@shift/domain/api/shifts';
import { addDays, weekOf, type LocalDate } from '@shift/domain/calendar';
import { byName } from '@shift/domain/i18n/search';
import { rosterEntries, type RosterEntry } from '@shift/domain/roster/entries';
import { rangeAround, shownRange, type RosterView } from '@shift/domain/roster/period';
import { copyWeek, type WeekCopy } from '@shift/domain/roster/week-copy';
import { useMemo } from 'react';
import { useLanguage } from './i18n';
import { useMembers } from './members';
import { useRequests, useUnavailableDays } from './requests';
import { useMe } from './session';
import { useShifts } from './shifts';
import type { ResourceOptions, ResourceState } from './use-resource';

export interface Roster {
  entries: RosterEntry[];
  /** By name: everyone who is active, and former members for as long as they have an entry. */
  people: Member[];
  /** The shifts on screen and, in the week's view, those of the weeks before and after. */
  nearbyShifts: Shift[];
}

function derivedFrom<Data>(parts: ResourceState<unknown>[], data: Data | undefined): ResourceState<Data> {
  return {
    data,
    error: parts.find(({ error }) => error)?.error ?? null,
    isLoading: parts.some(({ isLoading }) => isLoading),
    refetch: async () => void (await Promise.all(parts.map(({ refetch }) => refetch()))),
  };
}

function useWeek(date: LocalDate, weeksLater: number, options?: ResourceOptions): ResourceState<Shift[]> {
  return useShifts(weekOf(addDays(date, 7 * weeksLater)), options);
}

/** A week also loads its neighbours, so that they open at once and without a signal. */
export function useRoster(view: RosterView, date: LocalDate): ResourceState<Roster> {
  const { timezone } = useMe().business;
  const language = useLanguage();
  const { from, to } = shownRange(view, date);
  const members = useMembers();
  const shifts = useShifts({ from, to });
  const before = useWeek(date, -1, { enabled: view === 'week' }).data;
  const after = useWeek(date, 1, { enabled: view === 'week' }).data;
  const unavailable = useUnavailableDays(rangeAround(date)).data;
  const requests = useRequests(rangeAround(date)).data;

  const roster = useMemo(() => {
    if (!shifts.data || !members.data) return undefined;
    const sources = { shifts: shifts.data, unavailable: unavailable ?? [], requests: requests ?? [] };
    const entries = rosterEntries(sources, { from, to }, timezone);
    const listed = new Set(entries.map(({ memberId }) => memberId));
    return {
      entries,
      people: members.data
        .filter(({ id, status }) => status === 'active' || listed.has(id))
        .sort(byName(language)),
      nearbyShifts: view === 'week' ? [...(before ?? []), ...shifts.data, ...(after ?? [])] : shifts.data,
    };
  }, [shifts.data, members.data, unavailable, requests, before, after, view, from, to, timezone, language]);

  return derivedFrom([shifts, members], roster);
}

/** What copying last week into the date's week would do. */
export function useWeekCopy(date: LocalDate): ResourceState<WeekCopy<Shift>> {
  const { timezone } = useMe().business;
  const members = useMembers();
  const lastWeek = useWeek(date, -1);
  const thisWeek = useWeek(date, 0);
  const nextWeek = useWeek(date, 1).data ?? [];
  const unavailable = useUnavailableDays(rangeAround(date));

  const copy =
    members.data &&
    lastWeek.data &&
    thisWeek.data &&
    unavailable.data &&
    copyWeek(lastWeek.data, {
      planned: [...thisWeek.data, ...nextWeek],
      unavailable: unavailable.data,
      teamIds: new Set(members.data.filter(({ status }) => status === 'active').map(({ id }) => id)),
      timezone,
    });
  return derivedFrom([members, lastWeek, thisWeek, unavailable], copy);
}

import type { Instant } from '../calendar';
import { ranTooLong, type DatedEntry, type EntryFlag } from './entry';
import { compareWithPlan, type PlannedShift } from './plan';
import { REMARKS, type Remark } from './remark-kinds';
import { workingTimeRemarks } from './working-time';

export interface JudgedEntry extends DatedEntry {
  flag: EntryFlag | null;
  selfReported: boolean;
  /** It was added or edited by hand, and its own member had the last word. */
  selfEdited: boolean;
  mocked: boolean;
}

/** One member's entries that are not voided, with the days around them, and what else bears on them. */
export interface MemberRecord {
  entries: readonly JudgedEntry[];
  shifts: readonly PlannedShift[];
  hasWage: boolean;
  /** The entries that have a pending correction. */
  disputedIds: ReadonlySet<string>;
}

export interface Verdict {
  remarks: Remark[];
  planned: PlannedShift | null;
}

export function judgeEntries(
  { entries, shifts, hasWage, disputedIds }: MemberRecord,
  now: Instant,
): { verdicts: Map<string, Verdict>; missed: PlannedShift[] } {
  const { matches, missed } = compareWithPlan(entries, shifts, now);
  const overLimits = workingTimeRemarks(entries);

  const verdictOn = (entry: JudgedEntry): Verdict => {
    const match = matches.get(entry.id);
    const applies: Partial<Record<Remark, boolean>> = {
      open_too_long: ranTooLong(entry, now),
      deactivated: entry.flag === 'deactivated',
      self_reported: entry.selfReported,
      self_edited: entry.selfEdited,
      mocked_location: entry.mocked,
      correction_asked: disputedIds.has(entry.id),
      no_wage: !hasWage,
      far_from_plan: match?.farFromPlan,
    };
    return {
      remarks: REMARKS.filter((remark) => applies[remark] ?? overLimits.get(entry.id)?.includes(remark)),
      planned: match?.planned ?? null,
    };
  };
  return { verdicts: new Map(entries.map((entry) => [entry.id, verdictOn(entry)])), missed };
}

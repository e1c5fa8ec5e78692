import type { Shift } from '@shift/domain/api/shifts';
import type { LocalDate } from '@shift/domain/calendar';
import type { RosterView } from '@shift/domain/roster/period';
import { createContext, use } from 'react';
import type { BlockColors } from '@/constants/role-colors';

export interface RosterPage {
  view: RosterView;
  /** The day at which the week opens, or the chosen day of the month. */
  date: LocalDate;
  onlyMine: boolean;
}

/** What was tapped: a shift, or the place for a new one. */
export interface Slot {
  date: LocalDate;
  memberId?: string;
  shift?: Shift;
}

export interface RosterTools {
  canPlan: boolean;
  myId: string;
  today: LocalDate;
  nameOf(memberId: string): string;
  colorsOf(roleLabel: string): BlockColors;
  open(slot: Slot): void;
}

export const RosterContext = createContext<RosterTools | null>(null);

export function useRosterTools(): RosterTools {
  const tools = use(RosterContext);
  if (!tools) throw new Error('The parts of the roster belong inside RosterBoard.');
  return tools;
}

import type { StaffRequest } from '../api/requests';
import type { Shift } from '../api/shifts';
import { addDays, type DateRange, type Instant, type LocalDate } from '../calendar';

const REACH_DAYS = 30;

// Notes, comments and replies stay out: they can name a colleague or an illness.
export type OwnShift = Pick<Shift, 'date' | 'start' | 'end' | 'breakMin' | 'roleLabel'>;
export type OwnRequest = Pick<StaffRequest, 'type' | 'from' | 'to' | 'halfDay' | 'status'>;

/** All that the assistant knows. Shifts and requests are sorted, earliest first. */
export interface AssistantContext {
  now: Instant;
  today: LocalDate;
  timezone: string;
  shifts: OwnShift[];
  requests: OwnRequest[];
}

export function reachFrom(today: LocalDate): DateRange {
  return { from: addDays(today, -REACH_DAYS), to: addDays(today, REACH_DAYS) };
}

export function toOwnShift({ date, start, end, breakMin, roleLabel }: Shift): OwnShift {
  return { date, start, end, breakMin, roleLabel };
}

export function toOwnRequest({ type, from, to, halfDay, status }: StaffRequest): OwnRequest {
  return { type, from, to, halfDay, status };
}

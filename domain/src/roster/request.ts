import { daysBetween, type DateRange } from '../calendar';
import { can, type Actor } from '../permissions';

export const REQUEST_TYPES = ['preferredDay', 'leave', 'sick'] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

export const REQUEST_STATUSES = ['pending', 'approved', 'declined', 'withdrawn'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const MAX_REQUEST_DAYS = 366;

export const SICK_NOTE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
  'application/pdf',
];

export type RequestProblem =
  | { field: 'to'; code: 'request_reversed' | 'request_too_long' }
  | { field: 'halfDay'; code: 'half_day_range' };

export function requestProblem({
  from,
  to,
  halfDay,
}: DateRange & { halfDay: boolean }): RequestProblem | null {
  if (to < from) return { field: 'to', code: 'request_reversed' };
  if (daysBetween(from, to) >= MAX_REQUEST_DAYS) return { field: 'to', code: 'request_too_long' };
  if (halfDay && from !== to) return { field: 'halfDay', code: 'half_day_range' };
  return null;
}

interface RequestState {
  memberId: string;
  type: RequestType;
  status: RequestStatus;
}

/** Nobody but the owner decides their own request. */
export function decidesFor(actor: Actor, memberId: string): boolean {
  return can(actor, 'requests') && (actor.id !== memberId || actor.role === 'owner');
}

/** A decision can be changed later. A withdrawal is final. */
export function mayDecide(actor: Actor, request: RequestState): boolean {
  return decidesFor(actor, request.memberId) && request.status !== 'withdrawn';
}

export function mayWithdraw(actor: Actor, request: RequestState): boolean {
  return actor.id === request.memberId && request.status === 'pending';
}

/** The doctor's note often follows days later, so an answered report still takes one. */
export function takesSickNote({ type, status }: RequestState): boolean {
  return type === 'sick' && status !== 'withdrawn';
}

/** Approved leave or sickness, which makes its days unavailable. */
export function isAbsence({ type, status }: RequestState): boolean {
  return status === 'approved' && type !== 'preferredDay';
}

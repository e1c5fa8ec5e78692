import { datesIn } from '@shift/domain/calendar';
import { spanAt } from '@shift/domain/roster/shift';

export const WEEK = { from: '2027-06-07', to: '2027-06-09' };

export const DAYS = datesIn(WEEK);

export function shiftFields(member, date, note) {
  const span = spanAt({ date, start: '09:00', end: '17:00' }, 'Europe/Berlin');
  return { memberId: member.id, ...span, breakMin: 0, roleLabel: '', templateIds: [], note };
}

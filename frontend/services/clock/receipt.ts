import type { TimeEntry } from '@shift/domain/api/time-entries';
import type { ClockAction, OpenEntry } from '@shift/domain/clock/state';
import type { Format } from '@shift/domain/i18n/format';
import { t } from '../i18n';

/** What is known of the entry after a punch. A kiosk whose answer was lost knows little. */
export type Stamps = Partial<OpenEntry & Pick<TimeEntry, 'clockOut' | 'workedMin'>>;

export function receiptText(action: ClockAction['type'], stamps: Stamps, format: Format): string {
  const { clockIn, clockOut, breakStartedAt, breakMin = 0 } = stamps;
  if (action === 'endBreak') return t('clock.breakEnded', { duration: format.duration(breakMin) });
  if (breakStartedAt) return t('clock.breakStartedAt', { time: format.time(breakStartedAt) });
  if (clockOut) return t('clock.clockedOutAt', { time: format.time(clockOut) });
  return clockIn ? t('clock.clockedInAt', { time: format.time(clockIn) }) : t('clock.clockedOut');
}

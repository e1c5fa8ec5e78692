import { localDate } from '@shift/domain/calendar';
import { clockStateOf, type ClockState, type OpenEntry } from '@shift/domain/clock/state';
import { Tag } from '@/components/ui/Tag';
import type { StatusTone } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useNow } from '@/hooks/now';

export const STATE_TONES: Record<ClockState, StatusTone> = {
  out: 'neutral',
  in: 'success',
  onBreak: 'info',
  forgotten: 'warning',
};

export function ClockStatus({ open, timezone }: { open: OpenEntry | null | undefined; timezone?: string }) {
  const t = useT();
  const format = useFormat(timezone);
  const now = useNow();
  const state = clockStateOf(open, now);
  if (!open) return <Tag label={t('clock.states.out')} />;

  const since = (state === 'onBreak' && open.breakStartedAt) || open.clockIn;
  const isToday = localDate(since, format.timezone) >= localDate(now, format.timezone);
  const time = isToday ? format.time(since) : format.dateTime(since, 'day');
  return (
    <Tag
      tone={STATE_TONES[state]}
      label={t(state === 'onBreak' ? 'clock.onBreakSince' : 'clock.inSince', { time })}
    />
  );
}

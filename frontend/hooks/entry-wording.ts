import type { LocalDate } from '@shift/domain/calendar';
import type { EntryTimes } from '@shift/domain/time/entry';
import { useFormat, useT } from './i18n';
import { useMemberName } from './members';

type Span = Omit<EntryTimes, 'breakMin'>;

interface EntryWording {
  /** 09:00 – 17:00 */
  span(times: Span): string;
  /** 09:00 – 17:00 · 30 min break */
  spanWithBreak(times: Span & { breakMin: number | null }): string;
}

export function useEntryWording(): EntryWording {
  const t = useT();
  const format = useFormat();
  const span = ({ clockIn, clockOut }: Span): string =>
    clockOut ? format.timeRange(clockIn, clockOut) : `${format.time(clockIn)} – …`;
  return {
    span,
    spanWithBreak: (times) =>
      times.breakMin
        ? `${span(times)} · ${t('clock.breakOf', { duration: format.duration(times.breakMin) })}`
        : span(times),
  };
}

/** Fills the texts that say whose entry of which day is meant. */
export function useEntrySubject(): (entry: { memberId: string; date: LocalDate }) => {
  name: string;
  date: string;
} {
  const format = useFormat();
  const nameOf = useMemberName();
  return ({ memberId, date }) => ({ name: nameOf(memberId), date: format.date(date, 'day') });
}

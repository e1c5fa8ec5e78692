import { datesIn, weekday, weekOf } from '@shift/domain/calendar';
import type { Option } from '@/components/ui/Chip';
import { useFormat } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';

/** From Monday, which is 1. */
export function useWeekdays(): Option<number>[] {
  const format = useFormat();
  return datesIn(weekOf(useToday())).map((date) => ({ value: weekday(date), label: format.weekday(date) }));
}

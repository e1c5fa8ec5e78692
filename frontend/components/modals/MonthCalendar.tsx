import type { LocalDate } from '@shift/domain/calendar';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import {
  Calendar,
  de,
  enGB,
  es,
  fr,
  it,
  pl,
  pt,
  registerTranslation,
  ro,
  tr,
} from 'react-native-paper-dates';
import { useLanguage } from '@/hooks/i18n';

for (const [language, texts] of Object.entries({ de, en: enGB, pt, es, tr, pl, ro, it, fr }))
  registerTranslation(language, texts);

export default function MonthCalendar({
  value,
  onChange,
}: {
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
}) {
  return (
    <Calendar
      mode="single"
      locale={useLanguage()}
      startWeekOnMonday
      startYear={1920}
      endYear={2100}
      date={value ? parseISO(value) : undefined}
      onChange={({ date }) => date && onChange(lightFormat(date, 'yyyy-MM-dd'))}
    />
  );
}

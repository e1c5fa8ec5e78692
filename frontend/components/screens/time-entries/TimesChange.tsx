import type { EntryTimes } from '@shift/domain/time/entry';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEntryWording } from '@/hooks/entry-wording';
import { useFormat, useT } from '@/hooks/i18n';

/** New times above those that they replace, with the days if those differ too. */
export function TimesChange({ before, after }: { before: EntryTimes | null; after: EntryTimes }) {
  const t = useT();
  const format = useFormat();
  const { spanWithBreak } = useEntryWording();
  const dayOf = ({ clockIn }: EntryTimes): string => format.date(clockIn, 'day');
  const movesDay = before !== null && dayOf(before) !== dayOf(after);
  const worded = (times: EntryTimes): string =>
    movesDay ? `${dayOf(times)}, ${spanWithBreak(times)}` : spanWithBreak(times);

  return (
    <Stack gap="none">
      <Text variant="label">{worded(after)}</Text>
      {before && worded(before) !== worded(after) && (
        <Text variant="caption">{t('corrections.before', { times: worded(before) })}</Text>
      )}
    </Stack>
  );
}

import type { EntryDetail } from '@shift/domain/api/time-entries';
import { maySeePayOf } from '@shift/domain/time/access';
import { earnedSoFar } from '@shift/domain/time/earnings';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEntryWording } from '@/hooks/entry-wording';
import { useFormat, useT } from '@/hooks/i18n';
import { useNow } from '@/hooks/now';
import { useCan, useMe } from '@/hooks/session';
import { RemarkTags, StatusTag } from './EntryTags';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Stack gap="none">
      <Text variant="caption">{label}</Text>
      <Text variant="strong">{value}</Text>
    </Stack>
  );
}

export function EntrySummary({ entry }: { entry: EntryDetail }) {
  const t = useT();
  const format = useFormat();
  const can = useCan();
  const { span } = useEntryWording();
  const seesPay = maySeePayOf(useMe().member, entry.memberId);
  const { workedMin, breakMin, earningsCents } = earnedSoFar(entry, useNow());

  return (
    <Card>
      <Stack gap="none">
        <Inline wrap justify="space-between">
          <Text variant="heading">{span(entry)}</Text>
          <StatusTag status={entry.status} />
        </Inline>
        {entry.planned && (
          <Text variant="caption">
            {t('time.plannedTimes', { times: format.timeRange(entry.planned.start, entry.planned.end) })}
          </Text>
        )}
      </Stack>
      <Inline wrap gap="m" justify={seesPay ? 'space-between' : undefined}>
        <Figure label={t('payrollFile.hours')} value={format.shortDuration(workedMin)} />
        <Figure label={t('time.break')} value={format.duration(breakMin)} />
        {seesPay && <Figure label={t('time.wage')} value={format.money(entry.hourlyWageCents)} />}
        {seesPay && <Figure label={t('time.earnings')} value={format.money(earningsCents)} />}
      </Inline>
      {can('time') && entry.remarks.length > 0 && (
        <Inline wrap gap="xs">
          <RemarkTags remarks={entry.remarks} />
        </Inline>
      )}
    </Card>
  );
}

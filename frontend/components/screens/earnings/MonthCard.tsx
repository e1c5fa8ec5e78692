import type { LocalDate } from '@shift/domain/calendar';
import type { Earnings } from '@shift/domain/time/earnings';
import type { Totals } from '@shift/domain/time/pay';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Columns, Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';

interface Props {
  month: LocalDate;
  /** Undefined until the month is loaded. */
  earnings: Earnings | undefined;
  isLatest: boolean;
  onStep: (months: number) => void;
}

function Sum({ label, totals }: { label: string; totals: Totals | undefined }) {
  const format = useFormat();
  return (
    <Stack role="group" aria-label={label} gap="none">
      <Text variant="label" color="onBrand">
        {label}
      </Text>
      <Text variant="heading" color="onBrand">
        {format.money(totals?.earningsCents ?? null)}
      </Text>
      <Text color="onBrand">{totals ? format.duration(totals.workedMin) : '–'}</Text>
    </Stack>
  );
}

export function MonthCard({ month, earnings, isLatest, onStep }: Props) {
  const t = useT();
  const format = useFormat();
  return (
    <Card brand>
      <Inline style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          color="onBrand"
          label={t('earnings.previousMonth')}
          onPress={() => onStep(-1)}
        />
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          color="onBrand"
          align="center"
          style={styles.month}
        >
          {format.month(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          color="onBrand"
          label={t('earnings.nextMonth')}
          disabled={isLatest}
          onPress={() => onStep(1)}
        />
      </Inline>
      <Columns minWidth={130}>
        <Sum label={t('time.status.confirmed')} totals={earnings?.confirmed} />
        <Sum label={t('time.status.closed')} totals={earnings?.pending} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { margin: -SPACE.s, marginBottom: -SPACE.xs },
  month: { flex: 1 },
});

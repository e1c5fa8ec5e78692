import type { Totals } from '@shift/domain/time/pay';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/i18n';

export function HoursAndPay({ totals }: { totals: Totals }) {
  const format = useFormat();
  return (
    <>
      <Text variant="strong">{format.shortDuration(totals.workedMin)}</Text>
      <Text variant="caption">{format.money(totals.earningsCents)}</Text>
    </>
  );
}

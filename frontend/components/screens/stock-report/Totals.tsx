import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Columns, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';

const NAMED_UNPRICED = 12;

interface Props {
  figures: { label: string; cents: number }[];
  note: string;
  unpriced: { name: string }[];
}

/** A report's sums, and the items that they leave out. */
export function Totals({ figures, note, unpriced }: Props) {
  const t = useT();
  const format = useFormat();
  const names = unpriced.slice(0, NAMED_UNPRICED).map(({ name }) => name);
  return (
    <>
      <Card brand>
        <Columns minWidth={130}>
          {figures.map(({ label, cents }) => (
            <Stack key={label} gap="none">
              <Text variant="label" color="onBrand">
                {label}
              </Text>
              <Text variant="heading" color="onBrand">
                {format.money(cents)}
              </Text>
            </Stack>
          ))}
        </Columns>
        <Text variant="caption" color="onBrand">
          {note}
        </Text>
      </Card>
      {unpriced.length > 0 && (
        <Banner
          tone="warning"
          title={t('stockReport.unpriced', { count: unpriced.length })}
          text={names.join(', ') + (unpriced.length > names.length ? ' …' : '')}
        />
      )}
    </>
  );
}

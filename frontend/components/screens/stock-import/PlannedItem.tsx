import type { ItemValues, PlannedRow } from '@shift/domain/api/stock-files';
import type { ReactNode } from 'react';
import { Row } from '@/components/lists/Row';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';

export function PlannedItem({ planned, actions }: { planned: PlannedRow; actions: ReactNode }) {
  const t = useT();
  const format = useFormat();
  const wording = useStockWording();
  const { name, unit, values, before, doubts, status } = planned;
  const isNew = status === 'created';

  function shown(field: keyof ItemValues, source: ItemValues): string {
    const value = source[field];
    if (Array.isArray(value)) return value.join(', ') || '–';
    if (typeof value === 'number')
      return field === 'packPriceCents' ? format.money(value) : wording.amount(value, source.unit ?? unit);
    if (!value) return '–';
    return field === 'unit' || field === 'packUnit' ? wording.unit(value, 1) : value;
  }

  const isTold = (field: keyof ItemValues): boolean =>
    isNew && (field === 'name' || (field === 'unit' && 'quantity' in values));
  const facts = (Object.keys(values) as (keyof ItemValues)[])
    .filter((field) => !isTold(field))
    .map(
      (field) =>
        `${t(`stockFiles.fields.${field}`)}: ${isNew ? '' : `${shown(field, before)} → `}${shown(field, values)}`,
    );

  return (
    <Row title={name} subtitle={facts.join(isNew ? ' · ' : '\n')} actions={actions}>
      {doubts.map((doubt) => (
        <Text key={doubt} variant="label" color="warning">
          {t(`stockFiles.doubts.${doubt}`)}
        </Text>
      ))}
    </Row>
  );
}

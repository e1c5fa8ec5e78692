import { dotted } from '@shift/domain/i18n/dotted';
import { unbroken } from '@shift/domain/i18n/format';
import { nextDelivery } from '@shift/domain/inventory/forecast';
import { estimatedCents, type SupplierGroup } from '@shift/domain/shopping/groups';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import { Row } from '@/components/lists/Row';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';

interface Props {
  group: SupplierGroup;
  /** Gets the lines that are not ticked, since those are bought already. */
  onOrder: (group: SupplierGroup) => void;
}

const isSame = ({ group: { supplier, lines }, onOrder }: Props, other: Props): boolean =>
  onOrder === other.onOrder &&
  supplier === other.group.supplier &&
  lines.length === other.group.lines.length &&
  lines.every((line, index) => shallow(line, other.group.lines[index]));

export const GroupHeader = memo(function GroupHeader({ group: { supplier, lines }, onOrder }: Props) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const name = supplier?.name ?? t('suppliers.none');
  const wanted = lines.filter((line) => !line.ticked);
  const delivery = nextDelivery(supplier?.deliveryDays ?? [], today);
  const cents = estimatedCents(lines);
  const facts = dotted(
    wanted.length < lines.length
      ? t('shopping.tickedOf', { ticked: lines.length - wanted.length, total: lines.length })
      : delivery && t('shopping.delivers', { day: format.relativeDay(delivery, today) }),
    cents > 0 && unbroken(t('shopping.about', { price: format.money(cents) })),
  );

  return (
    <Row
      actions={
        wanted.length > 0 && (
          <Button
            kind="tonal"
            size="small"
            icon="share-variant"
            label={t('orders.order')}
            accessibilityLabel={`${t('orders.order')}: ${name}`}
            onPress={() => onOrder({ supplier, lines: wanted })}
          />
        )
      }
    >
      <Text role="heading" aria-level={2} variant="title" color="primary">
        {name}
      </Text>
      {facts ? <Text variant="caption">{facts}</Text> : null}
    </Row>
  );
}, isSame);

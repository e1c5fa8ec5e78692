import type { Order } from '@shift/domain/api/orders';
import { dotted } from '@shift/domain/i18n/dotted';
import { dueDate } from '@shift/domain/shopping/delivery';
import { router } from 'expo-router';
import { Row } from '@/components/lists/Row';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useSupplier } from '@/hooks/suppliers';

export function OrderRow({ order }: { order: Order }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const supplier = useSupplier(order.supplierId);
  const name = supplier?.name ?? t('suppliers.none');
  const due = dueDate(order, supplier?.deliveryDays ?? [], format.timezone);

  return (
    <Row
      icon="truck-outline"
      iconColor="muted"
      title={name}
      tag={due !== null && due < today && <Tag tone="warning" label={t('orders.late')} />}
      subtitle={dotted(
        t('orders.lines', { count: order.lines.length }),
        due
          ? t('orders.due', { day: format.relativeDay(due, today) })
          : t('orders.sent', { day: format.relativeDay(order.sentAt, today) }),
      )}
      actions={
        <Button
          kind="outlined"
          size="small"
          label={t('orders.receive')}
          accessibilityLabel={`${t('orders.receive')}: ${name}`}
          onPress={() => router.push(`/shopping/orders/${order.id}`)}
        />
      }
    />
  );
}

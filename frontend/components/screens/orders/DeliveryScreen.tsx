import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layouts/Screen';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { useOrders } from '@/hooks/orders';
import { goBack } from '@/services/navigation';
import { Delivery } from './Delivery';

export function DeliveryScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const orders = useOrders();
  const order = orders.data?.find((each) => each.id === id);
  // Amounts that were entered before a colleague booked a part of the order no longer hold.
  if (order) return <Delivery key={order.deliveredAt} order={order} />;

  return (
    <Screen title={t('orders.delivery')} permission="inventory">
      <Loaded query={orders}>
        {() => (
          <EmptyState
            icon="truck-check-outline"
            title={t('orders.nothingComing')}
            action={{ label: t('nav.shopping'), onPress: () => goBack('/shopping') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

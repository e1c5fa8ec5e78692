import type { SupplierGroup } from '@shift/domain/shopping/groups';
import type { OrderText } from '@shift/domain/shopping/order-text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog } from '@/components/modals/Dialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Stack';
import { LoadingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { placeOrder } from '@/hooks/orders';
import { useTheme } from '@/hooks/theme';
import { useAction } from '@/hooks/use-action';
import { useOrderText } from './use-order-text';
import { waysToSend, type WayToSend } from './ways-to-send';

/** Hands the order's text over, and then asks whether it went out: no share sheet tells that reliably. */
export function OrderDialog({ supplier, lines, onClose }: SupplierGroup & { onClose: () => void }) {
  const t = useT();
  const { colors } = useTheme();
  const text = useOrderText({ supplier, lines });
  const [isHandedOver, setHandedOver] = useState(false);
  const handOver = useAction(async (way: WayToSend, ready: OrderText) =>
    setHandedOver((await way.send(ready, supplier?.contact ?? '')) !== false),
  );

  function confirmSent(): void {
    placeOrder(supplier?.id ?? null, lines);
    onClose();
  }

  if (isHandedOver) {
    return (
      <Dialog
        title={t('orders.sentQuestion')}
        onClose={() => setHandedOver(false)}
        actions={[
          { label: t('orders.notYet'), onPress: () => setHandedOver(false) },
          { label: t('orders.yesSent'), onPress: confirmSent },
        ]}
      >
        <Text>{t('orders.sentHint')}</Text>
      </Dialog>
    );
  }

  return (
    <Dialog
      title={supplier ? t('orders.orderFrom', { name: supplier.name }) : t('orders.order')}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: t('orders.markSent'), kind: 'text', onPress: confirmSent },
      ]}
      notice={
        text && (
          <Inline wrap>
            {waysToSend().map((way, index) => (
              <Button
                key={way.label}
                kind={index === 0 ? 'primary' : 'tonal'}
                icon={way.icon}
                label={t(way.label)}
                style={index === 0 ? styles.mainWay : styles.way}
                onPress={() => handOver.run(way, text)}
              />
            ))}
          </Inline>
        )
      }
    >
      {supplier?.contact ? (
        <Text variant="caption" selectable>
          {supplier.contact}
        </Text>
      ) : null}
      {text && supplier && text.language !== supplier.language && (
        <Banner tone="warning" text={t('orders.languageOffline')} />
      )}
      {text ? (
        <Text selectable style={[styles.letter, { backgroundColor: colors.background }]}>
          {text.body}
        </Text>
      ) : (
        <LoadingState />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  letter: { padding: SPACE.m, borderRadius: RADIUS.m },
  mainWay: { width: '100%' },
  way: { flexGrow: 1 },
});

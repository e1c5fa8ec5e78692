import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconCircle } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useIsWide } from '@/hooks/layout';
import { useNow } from '@/hooks/now';
import { useTheme } from '@/hooks/theme';
import type { Receipt } from '@/hooks/use-kiosk-turn';
import { receiptText } from '@/services/clock/receipt';

/** The blue side of the kiosk, which on a phone takes the whole screen. */
export function Panel({ onClose, children }: { onClose?: () => void; children: ReactNode }) {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View style={[useIsWide() ? styles.side : styles.whole, { backgroundColor: colors.brand }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {onClose && (
        <View style={styles.close}>
          <IconButton icon="close" color="onBrand" label={t('common.close')} onPress={onClose} />
        </View>
      )}
    </View>
  );
}

export function IdlePanel({ timezone }: { timezone: string }) {
  const t = useT();
  const format = useFormat(timezone);
  const now = useNow();
  return (
    <Panel>
      <Stack align="center">
        <Icon name="gesture-tap" size={72} color="onBrand" />
        <Text variant="heading" color="onBrand" align="center">
          {format.date(now, 'long')}
        </Text>
        <Text color="onBrand" align="center">
          {t('kiosk.howTo')}
        </Text>
      </Stack>
    </Panel>
  );
}

interface ReceiptProps extends Receipt {
  name: string;
  timezone: string;
  onClose: () => void;
}

export function ReceiptPanel({ name, action, stamps, timezone, onClose }: ReceiptProps) {
  const t = useT();
  const format = useFormat(timezone);
  return (
    <Panel onClose={onClose}>
      <Stack role="alert" align="center">
        <IconCircle icon="check-bold" color="success" size={104} />
        <Text variant="title" color="onBrand" align="center">
          {name}
        </Text>
        <Text variant="heading" color="onBrand" align="center">
          {receiptText(action, stamps, format)}
        </Text>
        {stamps.workedMin ? (
          <Text color="onBrand">{t('clock.worked', { duration: format.duration(stamps.workedMin) })}</Text>
        ) : null}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  side: { width: 380, borderTopLeftRadius: RADIUS.panel, borderBottomLeftRadius: RADIUS.panel },
  whole: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: SPACE.m,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.m,
  },
  close: { position: 'absolute', top: SPACE.s, right: SPACE.s },
});

import type { KioskBoard } from '@shift/domain/api/kiosk';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TabTitle } from '@/components/navigation/TabTitle';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { LanguageChip } from '@/components/ui/LanguageChip';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useNow } from '@/hooks/now';
import { useIsOnline } from '@/hooks/sync';
import { DemoSecrets } from './DemoSecrets';
import { ExitDialog } from './ExitDialog';

type Props = Pick<KioskBoard, 'business'>;

export function KioskHeader({ business }: Props) {
  const t = useT();
  const format = useFormat(business.timezone);
  const now = useNow();
  const isOnline = useIsOnline();
  return (
    <Stack style={styles.header}>
      <TabTitle title={t('kiosk.title')} />
      <Inline gap="l">
        <Stack gap="none" grow>
          <Text role="heading" variant="heading" color="primary" numberOfLines={2}>
            {business.name}
          </Text>
          <Text color="muted">{t('kiosk.tapName')}</Text>
        </Stack>
        <Text role="timer" variant="display" maxFontSizeMultiplier={1.2}>
          {format.time(now)}
        </Text>
      </Inline>
      {!isOnline && <Banner tone="warning" icon="cloud-off-outline" text={t('kiosk.offline')} />}
      {business.isDemo && <DemoSecrets />}
    </Stack>
  );
}

export function KioskFooter({ business }: Props) {
  const t = useT();
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Inline wrap justify="space-between" style={styles.footer}>
      <LanguageChip />
      <Chip icon="lock-outline" label={t('kiosk.exit')} onPress={() => setLeaving(true)} />
      {isLeaving && <ExitDialog isDemo={business.isDemo} onClose={() => setLeaving(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.xl, paddingBottom: SPACE.m },
  footer: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.s },
});

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QrCode } from '@/components/charts/Chart';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Stack';
import { LoadingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import type { OneTimeLink } from '@/hooks/invites';
import { useMe } from '@/hooks/session';
import { useAction } from '@/hooks/use-action';
import { copyText } from '@/services/clipboard';
import { shareText } from '@/services/share';

const QR_SIZE = 208;

/** Creates a one-time link as it appears, and offers it to scan, copy and share. */
export function LinkPanel({ create }: { create: () => Promise<OneTimeLink> }) {
  const t = useT();
  const format = useFormat();
  const { business } = useMe();
  const [link, setLink] = useState<OneTimeLink | null>(null);
  const creation = useAction(async () => setLink(await create()), { showsErrorInline: true });
  const [createFirst] = useState(() => creation.run);
  useEffect(() => void createFirst(), [createFirst]);

  if (creation.errorMessage) {
    const retry = creation.error?.isPassing ? { label: t('common.retry'), onPress: creation.run } : undefined;
    return <Banner tone="danger" text={creation.errorMessage} action={retry} />;
  }
  if (!link) return <LoadingState />;
  return (
    <Stack>
      <View style={styles.code}>
        <QrCode value={link.url} size={QR_SIZE} label={t('invite.qrCode')} />
      </View>
      <Stack gap="xs">
        <Text selectable variant="label" align="center">
          {link.url}
        </Text>
        <Text variant="caption" align="center">
          {t('invite.validUntil', { time: format.dateTime(link.expiresAt) })}
        </Text>
      </Stack>
      <Inline wrap justify="center">
        <Button
          kind="tonal"
          icon="content-copy"
          label={t('common.copy')}
          onPress={() => copyText(link.url)}
        />
        <Button
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => shareText(link.url, business.name)}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', width: QR_SIZE, height: QR_SIZE, borderRadius: RADIUS.m, overflow: 'hidden' },
});

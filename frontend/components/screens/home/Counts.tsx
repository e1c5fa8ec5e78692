import type { Dashboard } from '@shift/domain/api/dashboard';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconCircle } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useLowItems } from '@/hooks/items';
import { useHasColumns } from '@/hooks/layout';
import { useCan } from '@/hooks/session';

interface TileProps {
  label: string;
  icon: IconName;
  href: string;
  count: number | undefined;
  warns?: boolean;
}

const Tile = memo(function Tile({ label, icon, href, count, warns }: TileProps) {
  const format = useFormat();
  const isRoomy = useHasColumns();
  const color = warns && count ? 'danger' : 'primary';
  const caption = <Text variant="caption">{label}</Text>;
  return (
    <Card onPress={() => router.push(href)} style={isRoomy ? styles.inOneRow : styles.inPairs}>
      <Inline gap="m">
        <IconCircle icon={icon} color={color} size={isRoomy ? 44 : 36} />
        <Stack gap="none" grow>
          <Text variant="heading" color={count ? color : 'muted'}>
            {count === undefined ? '–' : format.number(count)}
          </Text>
          {isRoomy && caption}
        </Stack>
      </Inline>
      {!isRoomy && caption}
    </Card>
  );
});

/** The tiles are there before their numbers, so that nothing moves under a thumb. */
export function Counts({ dashboard }: { dashboard: Dashboard | undefined }) {
  const t = useT();
  const can = useCan();
  const lowStockCount = useLowItems()?.length ?? dashboard?.lowStockCount;
  return (
    <Inline wrap gap={useHasColumns() ? 'l' : 'm'} align="stretch">
      <Tile
        warns
        label={t('home.counts.lowStock')}
        icon="alert-outline"
        href="/inventory?filter=low"
        count={lowStockCount}
      />
      {can('requests') && (
        <Tile
          label={t('home.counts.requests')}
          icon="check-circle-outline"
          href="/requests"
          count={dashboard?.pendingRequestCount}
        />
      )}
      <Tile
        label={t('home.counts.checklists')}
        icon="format-list-checks"
        href="/checklists"
        count={dashboard?.dueChecklistCount}
      />
      {can('time') && (
        <Tile
          label={t('home.counts.time')}
          icon="clock-check-outline"
          href="/time-report"
          count={dashboard?.timeToConfirmCount}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  inOneRow: { flex: 1 },
  inPairs: { flexGrow: 1, flexBasis: '40%', padding: SPACE.m, gap: SPACE.xs },
});

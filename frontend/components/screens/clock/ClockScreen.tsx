import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Screen } from '@/components/layouts/Screen';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { usePunch } from '@/hooks/use-punch';
import { ClockStatus } from './ClockStatus';
import { DemoPosition } from './DemoPosition';
import { PunchButtons } from './PunchButtons';
import { PunchMap, refusedFixOf } from './PunchMap';
import { PunchNotice } from './PunchNotice';
import { TodayEntries } from './TodayEntries';
import { WallClock } from './WallClock';

const MAP_SHARE_OF_HEIGHT = 0.24;

export function ClockScreen() {
  const t = useT();
  const clock = usePunch();
  const mapHeight = Math.max(140, Math.round(useWindowDimensions().height * MAP_SHARE_OF_HEIGHT));

  return (
    <Screen
      title={t('nav.clock')}
      top={<PunchMap refusedFix={refusedFixOf(clock.problem)} height={mapHeight} />}
    >
      <Loaded query={clock.entries}>
        {(entries) => (
          <Stack gap="l" style={styles.column}>
            <PunchNotice clock={clock} />
            <Stack gap="none" align="center">
              <ClockStatus open={clock.open} />
              <WallClock />
            </Stack>
            <Stack gap="s">
              <PunchButtons clock={clock} />
            </Stack>
            <DemoPosition />
            <TodayEntries entries={entries} />
            <Stack gap="xs">
              <Text variant="caption" align="center">
                {t('clock.privacy')}
              </Text>
              <Button
                kind="text"
                label={t('clock.askCorrection')}
                onPress={() => router.push('/corrections/new')}
              />
            </Stack>
          </Stack>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 520, alignSelf: 'center' },
});

import type { Shift } from '@shift/domain/api/shifts';
import { dotted } from '@shift/domain/i18n/dotted';
import { minutesSoFar } from '@shift/domain/time/pay';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useNow, useToday } from '@/hooks/now';
import { usePunch } from '@/hooks/use-punch';
import { ClockStatus } from './ClockStatus';
import { DemoPosition } from './DemoPosition';
import { PunchButtons } from './PunchButtons';
import { PunchMap, refusedFixOf } from './PunchMap';
import { PunchNotice } from './PunchNotice';

interface Props {
  /** The shift at hand. Null when there is none today, and left out while that is not known. */
  shift?: Pick<Shift, 'start' | 'end' | 'roleLabel'> | null;
}

/** Clocking in and out with one tap, from the first page. */
export function ClockCard({ shift }: Props) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const clock = usePunch();
  const refusedFix = refusedFixOf(clock.problem);

  return (
    <Stack>
      <Card brand>
        <Stack gap="none">
          <Text variant="label" color="onBrand">
            {dotted(format.relativeDay(shift?.start ?? today, today), shift?.roleLabel).toLocaleUpperCase(
              format.language,
            )}
          </Text>
          <Text variant="heading" color="onBrand">
            {shift
              ? format.timeRange(shift.start, shift.end)
              : t(shift === null ? 'clock.noShift' : 'nav.clock')}
          </Text>
        </Stack>
        {clock.open && (
          <Inline wrap justify="space-between">
            <ClockStatus open={clock.open} />
            {clock.state !== 'forgotten' && (
              <Text variant="label" color="onBrand">
                {t('clock.worked', { duration: format.duration(minutesSoFar(clock.open, now)) })}
              </Text>
            )}
          </Inline>
        )}
        <PunchButtons clock={clock} onBrand />
      </Card>
      <PunchNotice clock={clock} />
      {refusedFix && (
        <View style={styles.map}>
          <PunchMap refusedFix={refusedFix} height={160} />
        </View>
      )}
      <DemoPosition />
    </Stack>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: RADIUS.m, overflow: 'hidden' },
});

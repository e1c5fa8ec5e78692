import type { TimeReport } from '@shift/domain/api/time-reports';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
import { HoursChart } from './HoursChart';
import { MissingWages } from './MissingWages';

export function ReportSummary({ report }: { report: TimeReport }) {
  const t = useT();
  const format = useFormat();
  const hasColumns = useHasColumns();
  const { workedMin, breakMin, earningsCents } = report.totals;
  const figure = hasColumns ? 'heading' : 'title';
  return (
    <>
      <View style={[styles.summary, hasColumns && styles.sideBySide]}>
        <Card brand style={hasColumns ? styles.tallTotals : styles.flatTotals}>
          <Stack gap="none">
            <Text variant="label" color="onBrand">
              {t('time.status.confirmed')}
            </Text>
            <Text variant={figure} color="onBrand">
              {format.duration(workedMin)}
            </Text>
            <Text variant="caption" color="onBrand">
              {t('timeReport.afterBreaks', { duration: format.duration(breakMin) })}
            </Text>
          </Stack>
          {earningsCents !== null && (
            <Stack gap="none">
              <Text variant={figure} color="onBrand">
                {format.money(earningsCents)}
              </Text>
              <Text variant="caption" color="onBrand">
                {t('timeReport.grossEarnings')}
              </Text>
            </Stack>
          )}
        </Card>
        {(hasColumns || workedMin > 0) && (
          <Card style={hasColumns && styles.chart}>
            <HoursChart report={report} barHeight={hasColumns ? 120 : 72} />
          </Card>
        )}
      </View>
      <MissingWages withLink report={report} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.m },
  sideBySide: { flexDirection: 'row' },
  tallTotals: { width: 260, justifyContent: 'space-between' },
  flatTotals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  chart: { flex: 1 },
});

import type { TimeReport } from '@shift/domain/api/time-reports';
import { soFar } from '@shift/domain/time/periods';
import { barsOf, type Bar } from '@shift/domain/time/report';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, ChartFrame } from '@/components/charts/Chart';
import { Text } from '@/components/ui/Text';
import { FONTS } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useTheme } from '@/hooks/theme';

const LABEL_HEIGHT = 16;
const AXIS_HEIGHT = 32;
const MAX_BAR_WIDTH = 68;
/** The room that a figure such as "31" needs, and one such as "Wed 6". */
const LABEL_WIDTH = { short: 21, long: 46 };

export const HoursChart = memo(function HoursChart({
  report,
  barHeight,
}: {
  report: TimeReport;
  barHeight: number;
}) {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const { unit, bars } = barsOf(report.rows, soFar(report, useToday()));
  const tallest = Math.max(1, ...bars.map((bar) => bar.workedMin));
  const peak = bars.find((bar) => bar.workedMin === tallest);
  const periodOf = ({ date }: Bar): string =>
    unit === 'day' ? format.date(date, 'day') : format.month(date);
  const spoken = bars
    .filter((bar) => bar.workedMin > 0)
    .map((bar) => `${periodOf(bar)}: ${format.duration(bar.workedMin)}`);

  function chartOf(width: number) {
    const slot = width / bars.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.72);
    const isRoomy = slot >= LABEL_WIDTH.long;
    const labelEvery = Math.ceil(LABEL_WIDTH.short / slot);

    function nameOf({ date }: Bar): string {
      if (unit === 'month') return format.date(date, 'monthShort');
      const day = String(Number(date.slice(8)));
      return isRoomy ? `${format.weekday(date)} ${day}` : day;
    }
    const data = bars.map((bar, index) => ({
      value: bar.workedMin,
      labelComponent: () =>
        index % labelEvery === Math.floor(labelEvery / 2) && <ChartLabel text={nameOf(bar)} />,
      topLabelComponent: () =>
        (labelEvery === 1 || bar === peak) &&
        bar.workedMin > 0 && <ChartLabel text={format.number(bar.workedMin / 60, isRoomy ? 1 : 0)} />,
    }));

    return (
      <View style={{ marginLeft: (slot - barWidth) / 2 }}>
        <BarChart
          data={data}
          width={width}
          height={barHeight}
          maxValue={(tallest * barHeight) / (barHeight - LABEL_HEIGHT)}
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={0}
          endSpacing={0}
          frontColor={colors.accent}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          xAxisColor={colors.divider}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          hideYAxisText
          hideRules
          disableScroll
          disablePress
        />
      </View>
    );
  }

  return (
    <ChartFrame
      label={[t(`timeReport.chart.${unit}`), ...spoken].join('. ')}
      height={barHeight + AXIS_HEIGHT}
    >
      {chartOf}
    </ChartFrame>
  );
});

function ChartLabel({ text }: { text: string }) {
  return (
    <Text variant="small" color="muted" align="center" allowFontScaling={false} style={styles.label}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { width: MAX_BAR_WIDTH, alignSelf: 'center', fontFamily: FONTS.regular },
});

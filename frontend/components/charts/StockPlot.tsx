import type { Item } from '@shift/domain/api/items';
import { addMs, DAY_MS } from '@shift/domain/calendar';
import type { CurvePoint } from '@shift/domain/inventory/history';
import Svg, { Circle, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { FONTS } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useNow } from '@/hooks/now';
import { useTheme } from '@/hooks/theme';

const MARGIN = { top: 8, bottom: 20, right: 6 };
const FORECAST_DAYS = 7;
const LABEL = { fontFamily: FONTS.regular, fontSize: 12 };
const DIGIT_WIDTH = 7.5;
const DATE_WIDTH = 70;

function forecastEnd(quantity: number, daysLeft: number | undefined): CurvePoint {
  if (!daysLeft) return { days: 0, quantity };
  const days = Math.min(daysLeft, FORECAST_DAYS);
  return { days, quantity: quantity * (1 - days / daysLeft) };
}

interface Props {
  item: Item;
  curve: CurvePoint[];
  daysLeft: number | undefined;
  width: number;
  height: number;
}

/** Drawn here, because the chart library has no time axis. */
export function StockPlot({ item, curve, daysLeft, width, height }: Props) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { colors } = useTheme();

  const firstDay = curve[0]?.days ?? 0;
  const bottom = height - MARGIN.bottom;
  const { quantity, minQuantity } = item;
  const end = forecastEnd(quantity, daysLeft);
  const highest = Math.max(minQuantity, ...curve.map((point) => point.quantity)) || 1;
  const left = format.number(highest, 1).length * DIGIT_WIDTH + 6;
  const y = (level: number): number => bottom - (level / highest) * (bottom - MARGIN.top);
  const x = (days: number): number =>
    left + ((days - firstDay) / (end.days - firstDay)) * (width - left - MARGIN.right);
  const trace = (points: CurvePoint[]): string =>
    points.map((point) => `${x(point.days)},${y(point.quantity)}`).join(' ');
  const level = (amount: number) => ({ x1: left, x2: width, y1: y(amount), y2: y(amount) });
  return (
    <Svg width={width} height={height}>
      <Polygon
        points={trace([{ days: firstDay, quantity: 0 }, ...curve, { days: 0, quantity: 0 }])}
        fill={colors.accent}
        opacity={0.1}
      />
      <Line {...level(0)} stroke={colors.border} />
      {minQuantity > 0 && <Line {...level(minQuantity)} stroke={colors.danger} strokeDasharray="4 4" />}
      <Polyline
        points={trace(curve)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Polyline
        points={trace([{ days: 0, quantity }, end])}
        stroke={colors.accent}
        strokeWidth={2}
        strokeDasharray="2 4"
      />
      <Circle cx={x(0)} cy={y(quantity)} r={4} fill={colors.accent} />
      <Text {...LABEL} x={left - 6} y={MARGIN.top + 4} textAnchor="end" fill={colors.muted}>
        {format.number(highest, 1)}
      </Text>
      <Text {...LABEL} x={left - 6} y={bottom + 4} textAnchor="end" fill={colors.muted}>
        0
      </Text>
      {minQuantity > 0 && (
        <Text
          {...LABEL}
          x={left + 4}
          y={y(minQuantity) + (y(minQuantity) < bottom - 16 ? 13 : -4)}
          fill={colors.danger}
        >
          {t('inventory.minimum')}
        </Text>
      )}
      {x(0) > left + DATE_WIDTH && (
        <Text {...LABEL} x={left} y={height - 3} fill={colors.muted}>
          {format.date(addMs(now, firstDay * DAY_MS), 'short')}
        </Text>
      )}
      <Text
        {...LABEL}
        x={x(0)}
        y={height - 3}
        textAnchor={width - x(0) < DATE_WIDTH / 2 ? 'end' : 'middle'}
        fill={colors.muted}
      >
        {t('common.today')}
      </Text>
    </Svg>
  );
}

import type { Item } from '@shift/domain/api/items';
import { addMs, DAY_MS } from '@shift/domain/calendar';
import { stockCurve, type CurvePoint } from '@shift/domain/inventory/history';
import Svg, { Circle, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { ChartFrame } from '@/components/charts/Chart';
import { FONTS } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useItemHistory } from '@/hooks/item-history';
import { useNow } from '@/hooks/now';
import { useTheme } from '@/hooks/theme';

const HEIGHT = 132;
const PLOT = { top: 8, bottom: HEIGHT - 20, right: 6 };
const FORECAST_DAYS = 7;
/** Less than this would be a single stroke. */
const MIN_DAYS = 0.5;
const LABEL = { fontFamily: FONTS.regular, fontSize: 12 };
const DIGIT_WIDTH = 7.5;
const DATE_WIDTH = 70;

function forecastEnd(quantity: number, daysLeft: number | undefined): CurvePoint {
  if (!daysLeft) return { days: 0, quantity };
  const days = Math.min(daysLeft, FORECAST_DAYS);
  return { days, quantity: quantity * (1 - days / daysLeft) };
}

/** Drawn here, because the chart library has no time axis. */
export function StockChart({ item, daysLeft }: { item: Item; daysLeft: number | undefined }) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { colors } = useTheme();
  const { data: history, isLoading } = useItemHistory(item.id);
  const curve = history ? stockCurve(history, now) : [];
  const firstDay = curve[0]?.days ?? 0;
  const label = t('inventory.chart');
  if (isLoading && item.countedAt)
    return (
      <ChartFrame label={label} height={HEIGHT}>
        {() => null}
      </ChartFrame>
    );
  if (firstDay > -MIN_DAYS) return null;

  const { quantity, minQuantity } = item;
  const end = forecastEnd(quantity, daysLeft);
  const highest = Math.max(minQuantity, ...curve.map((point) => point.quantity)) || 1;
  const left = format.number(highest, 1).length * DIGIT_WIDTH + 6;
  const y = (level: number): number => PLOT.bottom - (level / highest) * (PLOT.bottom - PLOT.top);

  return (
    <ChartFrame label={label} height={HEIGHT}>
      {(width) => {
        const x = (days: number): number =>
          left + ((days - firstDay) / (end.days - firstDay)) * (width - left - PLOT.right);
        const trace = (points: CurvePoint[]): string =>
          points.map((point) => `${x(point.days)},${y(point.quantity)}`).join(' ');
        const level = (height: number) => ({ x1: left, x2: width, y1: y(height), y2: y(height) });
        return (
          <Svg width={width} height={HEIGHT}>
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
            <Text {...LABEL} x={left - 6} y={PLOT.top + 4} textAnchor="end" fill={colors.muted}>
              {format.number(highest, 1)}
            </Text>
            <Text {...LABEL} x={left - 6} y={PLOT.bottom + 4} textAnchor="end" fill={colors.muted}>
              0
            </Text>
            {minQuantity > 0 && (
              <Text
                {...LABEL}
                x={left + 4}
                y={y(minQuantity) + (y(minQuantity) < PLOT.bottom - 16 ? 13 : -4)}
                fill={colors.danger}
              >
                {t('inventory.minimum')}
              </Text>
            )}
            {x(0) > left + DATE_WIDTH && (
              <Text {...LABEL} x={left} y={HEIGHT - 3} fill={colors.muted}>
                {format.date(addMs(now, firstDay * DAY_MS), 'short')}
              </Text>
            )}
            <Text
              {...LABEL}
              x={x(0)}
              y={HEIGHT - 3}
              textAnchor={width - x(0) < DATE_WIDTH / 2 ? 'end' : 'middle'}
              fill={colors.muted}
            >
              {t('common.today')}
            </Text>
          </Svg>
        );
      }}
    </ChartFrame>
  );
}

import type { Item } from '@shift/domain/api/items';
import { stockCurve } from '@shift/domain/inventory/history';
import { ChartFrame, StockPlot } from '@/components/charts/Chart';
import { useT } from '@/hooks/i18n';
import { useItemHistory } from '@/hooks/item-history';
import { useNow } from '@/hooks/now';

const HEIGHT = 132;
/** Less than this would be a single stroke. */
const MIN_DAYS = 0.5;

export function StockChart({ item, daysLeft }: { item: Item; daysLeft: number | undefined }) {
  const t = useT();
  const now = useNow();
  const { data: history, isLoading } = useItemHistory(item.id);
  const curve = history && stockCurve(history, now);
  const isExpected = isLoading && item.countedAt;
  if (!isExpected && (curve?.[0]?.days ?? 0) > -MIN_DAYS) return null;

  return (
    <ChartFrame label={t('inventory.chart')} height={HEIGHT}>
      {(width) =>
        curve && <StockPlot item={item} curve={curve} daysLeft={daysLeft} width={width} height={HEIGHT} />
      }
    </ChartFrame>
  );
}

import type { Item } from '@shift/domain/api/items';
import { HOUR_MS, msBetween } from '@shift/domain/calendar';
import { Row } from '@/components/lists/Row';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { useNow } from '@/hooks/now';
import { useStockWording } from '@/hooks/stock-wording';
import type { Place } from './places';

/** A colleague who finishes first books everybody's counts so far, and those should not look forgotten. */
const SAME_EVENING_MS = 4 * HOUR_MS;

export function PartRow({
  item,
  place,
  onPress,
}: {
  item: Item;
  place: Place;
  onPress: (item: Item) => void;
}) {
  const t = useT();
  const wording = useStockWording();
  const format = useFormat();
  const now = useNow(HOUR_MS);
  const bookedAt = item.countedAt && msBetween(item.countedAt, now) < SAME_EVENING_MS ? item.countedAt : null;
  const part = place.counted.get(item.id);
  return (
    <Row
      icon={part ? 'check-circle' : 'circle-outline'}
      iconColor={part ? 'success' : 'muted'}
      title={item.name}
      right={
        part ? (
          <Text>{wording.amount(part.amount, item.unit)}</Text>
        ) : (
          <Text variant="caption">
            {bookedAt ? t('count.bookedAt', { time: format.time(bookedAt) }) : t('count.notCounted')}
          </Text>
        )
      }
      onPress={() => onPress(item)}
    />
  );
}

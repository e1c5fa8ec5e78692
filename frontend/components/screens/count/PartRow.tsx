import type { Item } from '@shift/domain/api/items';
import { Row } from '@/components/lists/Row';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';
import type { Place } from './places';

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
          <Text variant="caption">{t('count.notCounted')}</Text>
        )
      }
      onPress={() => onPress(item)}
    />
  );
}

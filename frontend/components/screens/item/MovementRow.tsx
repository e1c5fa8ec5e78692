import type { Item, Movement } from '@shift/domain/api/items';
import { dotted } from '@shift/domain/i18n/dotted';
import type { MovementKind } from '@shift/domain/inventory/ledger';
import { valueCents } from '@shift/domain/inventory/quantity';
import { Row } from '@/components/lists/Row';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useStockWording } from '@/hooks/stock-wording';

const ICONS: Record<MovementKind, IconName> = {
  count: 'clipboard-check-outline',
  use: 'minus-circle-outline',
  waste: 'trash-can-outline',
  receive: 'truck-outline',
};

interface Props {
  item: Item;
  movement: Movement;
  author: string;
  onUndo: (() => void) | undefined;
}

export function MovementRow({ item, movement, author, onUndo }: Props) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { kind, amount, expected, reason, occurredAt, undoneAt } = movement;
  const title = t(`inventory.booked.${kind}`, { amount: useStockWording().amount(amount, item.unit) });
  const value = kind === 'waste' || kind === 'receive' ? valueCents(amount, item) : null;
  const remark = dotted(
    kind === 'count' &&
      (amount === expected ? t('count.asExpected') : t('count.expected', { amount: expected })),
    reason && t(`inventory.reasons.${reason}`),
    value !== null && format.money(value),
  );
  return (
    <Row
      icon={ICONS[kind]}
      iconColor="muted"
      title={title}
      struck={undoneAt !== null}
      tag={
        undoneAt ? (
          <Tag label={t('inventory.undone')} />
        ) : (
          remark !== '' && <Text variant="caption">{remark}</Text>
        )
      }
      subtitle={dotted(author, `${format.relativeDay(occurredAt, today)} ${format.time(occurredAt)}`)}
      actions={
        onUndo &&
        !undoneAt && (
          <IconButton icon="undo" color="primary" label={`${t('common.undo')}: ${title}`} onPress={onUndo} />
        )
      }
    />
  );
}

import type { Item } from '@shift/domain/api/items';
import { mayUndo } from '@shift/domain/inventory/ledger';
import { useState } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Loaded } from '@/components/ui/States';
import { useFormat, useT } from '@/hooks/i18n';
import { useItemHistory } from '@/hooks/item-history';
import { useMemberName } from '@/hooks/members';
import { useMovements } from '@/hooks/movements';
import { useMe } from '@/hooks/session';
import { useStockWording } from '@/hooks/stock-wording';
import { MovementRow } from './MovementRow';

const ROWS = { first: 10, more: 30 };

export function ItemHistory({ item }: { item: Item }) {
  const t = useT();
  const format = useFormat();
  const wording = useStockWording();
  const { member } = useMe();
  const nameOf = useMemberName();
  const { undo } = useMovements();
  const [length, setLength] = useState(ROWS.first);
  const query = useItemHistory(item.id, length);

  return (
    <Section title={t('inventory.history')}>
      <Loaded query={query}>
        {(history) => (
          <Rows>
            {history.movements.slice(0, length).map((movement) => (
              <MovementRow
                key={movement.id}
                item={item}
                movement={movement}
                author={nameOf(movement.memberId)}
                onUndo={mayUndo(member, movement) ? () => undo(item, movement, history) : undefined}
              />
            ))}
            {history.isWhole && history.movements.length <= length ? (
              <Row
                icon="flag-outline"
                iconColor="muted"
                title={t('inventory.startedWith', { amount: wording.amount(history.opening, item.unit) })}
                subtitle={format.date(item.createdAt)}
              />
            ) : (
              <Button
                kind="text"
                label={t('inventory.older')}
                onPress={() => setLength(length + ROWS.more)}
              />
            )}
          </Rows>
        )}
      </Loaded>
    </Section>
  );
}

import type { DeliveredLine } from '@shift/domain/api/orders';
import { add } from '@shift/domain/inventory/quantity';
import { missingOf } from '@shift/domain/shopping/delivery';
import type { Described } from '@shift/domain/shopping/groups';
import { Row } from '@/components/lists/Row';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { useT } from '@/hooks/i18n';
import { AmountButton } from '../shopping/AmountButton';
import { useLineWording } from '../shopping/use-line-wording';

interface Props {
  line: Described<DeliveredLine>;
  onChange: (arrived: number) => void;
  onEdit: () => void;
}

export function DeliveryRow({ line, onChange, onEdit }: Props) {
  const t = useT();
  const wording = useLineWording();
  const { name, item, arrived, outstanding } = line;
  const missing = missingOf(line);
  const pack = item?.packSize ?? 1;

  return (
    <Row
      title={name}
      subtitle={t('orders.expected', { amount: wording.amount(outstanding, item) })}
      actions={
        <>
          <IconButton
            tinted
            icon="minus"
            label={`${t('shopping.less')}: ${name}`}
            disabled={arrived === 0}
            onPress={() => onChange(Math.max(0, add(arrived, -pack)))}
          />
          <AmountButton line={line} amount={arrived} onPress={onEdit} />
          <IconButton
            tinted
            icon="plus"
            label={`${t('shopping.more')}: ${name}`}
            onPress={() => onChange(add(arrived, pack))}
          />
        </>
      }
    >
      {missing > 0 && (
        <Tag tone="warning" label={t('orders.missing', { amount: wording.amount(missing, item) })} />
      )}
    </Row>
  );
}

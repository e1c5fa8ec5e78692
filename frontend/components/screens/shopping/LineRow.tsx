import type { ShoppingLine } from '@shift/domain/api/shopping';
import { dotted } from '@shift/domain/i18n/dotted';
import type { Described } from '@shift/domain/shopping/groups';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import { Row } from '@/components/lists/Row';
import { useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { changeLine } from '@/hooks/shopping';
import { useInstantRow } from '@/hooks/use-instant-row';
import { haptics } from '@/services/haptics';
import { AmountButton } from './AmountButton';
import { useLineWording } from './use-line-wording';

interface Props {
  line: Described<ShoppingLine>;
  onEdit: (line: Described<ShoppingLine>) => void;
}

const isSame = (one: Props, other: Props): boolean =>
  one.onEdit === other.onEdit && shallow(one.line, other.line);

export const LineRow = memo(function LineRow({ line: known, onEdit }: Props) {
  const [line, change] = useInstantRow(known);
  const t = useT();
  const wording = useLineWording();
  const [reporter] = useMemberName()(line.reportedBy).split(' ');

  function toggle(): void {
    haptics.tap();
    const ticked = !line.ticked;
    change({ ticked }, () => changeLine(line, { ticked }, line.name));
  }

  return (
    <Row
      title={line.name}
      subtitle={dotted(
        line.item ? wording.stock(line.item) : t('common.note'),
        reporter && t('shopping.reportedBy', { name: reporter }),
      )}
      checked={line.ticked}
      struck={line.ticked}
      onPress={toggle}
      actions={<AmountButton line={line} amount={line.amount} onPress={() => onEdit(line)} />}
    />
  );
}, isSame);

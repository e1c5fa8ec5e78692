import type { Item } from '@shift/domain/api/items';
import { useT } from '@/hooks/i18n';
import { reportRunningOut } from '@/hooks/movements';
import { AmountDialog } from './AmountDialog';

interface Props {
  item: Item;
  onClose: () => void;
  onReported?: () => void;
}

export function RunningOutDialog({ item, onClose, onReported }: Props) {
  const t = useT();

  function report(left: number): void {
    reportRunningOut(item, left);
    onReported?.();
  }

  return (
    <AmountDialog
      item={item}
      question={t('runningOut.ask')}
      submitLabel={t('runningOut.send')}
      allowsZero
      zeroLabel={t('runningOut.nothingLeft')}
      onSubmit={report}
      onClose={onClose}
    />
  );
}

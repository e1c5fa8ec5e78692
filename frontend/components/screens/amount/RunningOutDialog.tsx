import type { Item } from '@shift/domain/api/items';
import { Button } from '@/components/ui/Button';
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
    onClose();
    reportRunningOut(item, left);
    onReported?.();
  }

  return (
    <AmountDialog
      item={item}
      question={t('runningOut.ask')}
      submitLabel={t('runningOut.send')}
      allowsZero
      onSubmit={report}
      onClose={onClose}
    >
      <Button kind="tonal" label={t('runningOut.nothingLeft')} onPress={() => report(0)} />
    </AmountDialog>
  );
}

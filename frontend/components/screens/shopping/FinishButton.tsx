import type { ShoppingLine } from '@shift/domain/api/shopping';
import type { Described } from '@shift/domain/shopping/groups';
import { useT } from '@/hooks/i18n';
import { finishShopping } from '@/hooks/shopping';
import { BookGoodsButton } from './BookGoodsButton';

export function FinishButton({ ticked }: { ticked: Described<ShoppingLine>[] }) {
  const t = useT();
  return (
    <BookGoodsButton
      label={t('shopping.finish', { ticked: ticked.length })}
      goods={ticked.map((line) => ({ ...line, awaitedSince: line.tickedAt ?? line.updatedAt }))}
      isLikelyCounted
      onBook={(answers) => finishShopping(ticked, answers)}
    />
  );
}

import type { Instant } from '@shift/domain/calendar';
import { dotted } from '@shift/domain/i18n/dotted';
import { lastCounts, mayBeInCount } from '@shift/domain/shopping/arrival';
import type { Described } from '@shift/domain/shopping/groups';
import { useState } from 'react';
import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { useCountedParts } from '@/hooks/stocktake';
import { haptics } from '@/services/haptics';
import { useLineWording } from './use-line-wording';

interface Props {
  label: string;
  goods: Described<{ amount: number; awaitedSince: Instant }>[];
  /** The answer that is chosen at first. */
  isLikelyCounted?: boolean;
  /** Gets, by item, whether the last count already holds the goods. */
  onBook: (alreadyCounted: Record<string, boolean>) => void;
}

/** Books goods into stock. If an item was counted since it was ticked or ordered, it asks first. */
export function BookGoodsButton({ label, goods, isLikelyCounted = false, onBook }: Props) {
  const t = useT();
  const format = useFormat();
  const wording = useLineWording();
  const counts = lastCounts(
    goods.flatMap(({ item }) => item ?? []),
    useCountedParts().data ?? [],
  );
  const [answers, setAnswers] = useState<Record<string, boolean> | null>(null);
  const answerFor = (itemId: string): boolean => answers?.[itemId] ?? isLikelyCounted;

  const doubtful = goods.flatMap(({ item, amount, awaitedSince }) => {
    const countedAt = counts.get(item?.id ?? '') ?? null;
    return item && amount > 0 && mayBeInCount(countedAt, awaitedSince) ? [{ item, amount, countedAt }] : [];
  });

  function book(): void {
    setAnswers(null);
    haptics.success();
    onBook(Object.fromEntries(doubtful.map(({ item }) => [item.id, answerFor(item.id)])));
  }

  return (
    <>
      <Button icon="check" label={label} onPress={doubtful.length > 0 ? () => setAnswers({}) : book} />
      {answers && (
        <Dialog
          title={t('shopping.countedQuestion')}
          onClose={() => setAnswers(null)}
          actions={[
            { label: t('common.cancel'), onPress: () => setAnswers(null) },
            { label: t('shopping.book'), onPress: book },
          ]}
        >
          <Text color="muted">{t('shopping.countedHint')}</Text>
          {doubtful.map(({ item, amount, countedAt }) => (
            <Stack key={item.id} gap="none" role="radiogroup" aria-label={item.name}>
              <Text variant="strong">{dotted(item.name, wording.amount(amount, item))}</Text>
              <Text variant="caption">
                {dotted(t('shopping.countedAt', { time: format.dateTime(countedAt) }), wording.stock(item))}
              </Text>
              <Inline wrap>
                {[true, false].map((answer) => (
                  <Chip
                    key={String(answer)}
                    role="radio"
                    label={t(answer ? 'shopping.wasCounted' : 'shopping.addOnTop')}
                    selected={answerFor(item.id) === answer}
                    onPress={() => setAnswers({ ...answers, [item.id]: answer })}
                  />
                ))}
              </Inline>
            </Stack>
          ))}
        </Dialog>
      )}
    </>
  );
}

import { router } from 'expo-router';
import { Screen } from '@/components/layouts/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useFormat, useT } from '@/hooks/i18n';
import { useItemsById } from '@/hooks/items';
import { useLastStocktake } from '@/hooks/stocktake';
import { Differences } from './Differences';

export function ResultScreen() {
  const t = useT();
  const format = useFormat();
  const query = useLastStocktake();
  const itemsById = useItemsById();
  return (
    <Screen
      title={t('count.last')}
      permission="inventory"
      scroll={false}
      footer={<Button label={t('common.done')} onPress={() => router.dismissTo('/inventory')} />}
    >
      <Loaded query={query}>
        {(last) =>
          last ? (
            <Differences
              lines={last.lines.flatMap((line) => {
                const item = itemsById.get(line.itemId);
                return item ? [{ ...line, item }] : [];
              })}
              caption={t('count.bookedAt', { time: format.dateTime(last.finishedAt) })}
              onOpen={({ id }) => router.push(`/inventory/${id}`)}
            />
          ) : (
            <EmptyState icon="clipboard-check-outline" title={t('common.noMatches')} />
          )
        }
      </Loaded>
    </Screen>
  );
}

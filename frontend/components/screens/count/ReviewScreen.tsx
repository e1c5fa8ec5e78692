import type { Item } from '@shift/domain/api/items';
import { placesOf, reviewOf, type Review } from '@shift/domain/inventory/stocktake';
import { router } from 'expo-router';
import { Screen } from '@/components/layouts/Screen';
import { Row, Rows } from '@/components/lists/Row';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { finishStocktake } from '@/hooks/stocktake';
import { haptics } from '@/services/haptics';
import { Differences } from './Differences';
import { namesOf, slugOf, useStocktake, type Place } from './places';

const NAMED_UNFINISHED = 10;

function recount(item: Item, [areaId = null]: (string | null)[]): void {
  router.push(`/inventory/count/${slugOf(areaId)}?item=${item.id}`);
}

function Unfinished({ unfinished, places }: Pick<Review<Item>, 'unfinished'> & { places: Place[] }) {
  const t = useT();
  return (
    <Section title={t('count.unfinished')} note={String(unfinished.length)}>
      <Rows>
        {unfinished.slice(0, NAMED_UNFINISHED).map(({ item, missing }) => (
          <Row
            key={item.id}
            chevron
            icon="alert-outline"
            iconColor="warning"
            title={item.name}
            subtitle={t('count.stillMissing', { areas: namesOf(missing, places) })}
            onPress={() => recount(item, missing)}
          />
        ))}
      </Rows>
    </Section>
  );
}

export function ReviewScreen() {
  const t = useT();
  const stocktake = useStocktake();
  const { items = [], parts = [] } = stocktake.data ?? {};
  const review = reviewOf(items, parts);
  const { lines, unfinished } = review;
  const untouched = items.length - lines.length - unfinished.length;

  function finish(): void {
    finishStocktake(review);
    haptics.success();
    router.replace('/inventory/count/result');
  }

  return (
    <Screen
      title={t('count.review')}
      permission="inventory"
      scroll={false}
      footer={
        lines.length > 0 && (
          <Button icon="check" label={t('count.book', { count: lines.length })} onPress={finish} />
        )
      }
    >
      <Loaded query={stocktake}>
        {({ places }) => (
          <Differences
            lines={lines}
            caption={t('count.notBooked')}
            onOpen={(item) => recount(item, placesOf(item))}
          >
            {items.length === 0 && <EmptyState icon="package-variant" title={t('inventory.empty')} />}
            {untouched > 0 && <Banner tone="neutral" text={t('count.untouched', { count: untouched })} />}
            {unfinished.length > 0 && <Unfinished unfinished={unfinished} places={places} />}
          </Differences>
        )}
      </Loaded>
    </Screen>
  );
}

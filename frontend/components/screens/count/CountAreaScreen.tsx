import type { Item } from '@shift/domain/api/items';
import { idOf } from '@shift/domain/id-of';
import { nextToCount } from '@shift/domain/inventory/stocktake';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { MissingPage } from '@/components/layouts/MissingPage';
import { Screen } from '@/components/layouts/Screen';
import { List } from '@/components/lists/List';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { useT } from '@/hooks/i18n';
import { useCan, useMe } from '@/hooks/session';
import { goBack } from '@/services/navigation';
import { Counter } from './Counter';
import { PartRow } from './PartRow';
import { isDone, useStocktake, type Place, type Stocktake } from './places';
import { Progress, progressText } from './Progress';

interface Props {
  place: Place;
  stocktake: Stocktake;
}

function EndOfShelf({
  place,
  stocktake: { places, parts },
  onTurnTo,
}: Props & { onTurnTo: (item: Item) => void }) {
  const t = useT();
  const nextPlace = [...places.slice(places.indexOf(place)), ...places].find(
    (other) => other !== place && !isDone(other),
  );
  const sections = [
    {
      key: 'skipped',
      title: t('count.skipped'),
      items: place.shelf.filter(({ id }) => !place.counted.has(id)),
    },
    {
      key: 'counted',
      title: t('count.counted'),
      items: place.shelf.filter(({ id }) => place.counted.has(id)),
    },
  ];
  return (
    <Screen
      title={place.name}
      scroll={false}
      top={<Progress place={place} />}
      footer={
        <>
          <Button
            kind={nextPlace ? 'tonal' : 'primary'}
            label={t('count.review')}
            disabled={parts.length === 0}
            onPress={() => router.dismissTo('/inventory/count/review')}
          />
          {nextPlace && (
            <Button
              label={t('count.nextArea', { name: nextPlace.name })}
              onPress={() => router.setParams({ areaId: nextPlace.slug })}
            />
          )}
        </>
      }
    >
      <List
        sections={sections}
        keyOf={idOf}
        header={
          <Heading
            title={progressText(t, place)}
            subtitle={isDone(place) ? undefined : t('count.skippedHint')}
          />
        }
        renderItem={(item) => <PartRow item={item} place={place} onPress={onTurnTo} />}
      />
    </Screen>
  );
}

/** Goes on where the member left off. With `onlyId`, it counts that item again and returns to the review. */
function Walk({ place, stocktake, onlyId }: Props & { onlyId: string | undefined }) {
  const { member } = useMe();
  const { shelf, counted } = place;
  const [currentId, setCurrentId] = useState(() => {
    const ownLast = [...counted.values()].filter(({ memberId }) => memberId === member.id).at(-1);
    return onlyId ?? nextToCount(shelf, counted, ownLast?.itemId)?.id;
  });
  const isRecounted = onlyId !== undefined && currentId !== onlyId;
  useEffect(() => {
    if (isRecounted) goBack('/inventory/count/review');
  }, [isRecounted]);

  const item = shelf.find(({ id }) => id === currentId);
  const shared = { place, stocktake, onTurnTo: (other?: Item) => setCurrentId(other?.id) };
  return item ? <Counter item={item} {...shared} /> : <EndOfShelf {...shared} />;
}

export function CountAreaScreen() {
  const t = useT();
  const { areaId, item } = useLocalSearchParams<{ areaId: string; item?: string }>();
  const query = useStocktake();
  const place = query.data?.places.find(({ slug }) => slug === areaId);
  if (!useCan()('inventory')) return <Redirect href="/inventory/count" />;
  return query.data && place ? (
    <Walk key={areaId} place={place} stocktake={query.data} onlyId={item} />
  ) : (
    <MissingPage title={t('nav.inventory')} query={query} />
  );
}

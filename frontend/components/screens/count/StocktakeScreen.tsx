import { dotted } from '@shift/domain/i18n/dotted';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layouts/Screen';
import { Row, Rows } from '@/components/lists/Row';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { EmptyState, Loaded } from '@/components/ui/States';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { discardStocktake, useLastStocktake } from '@/hooks/stocktake';
import { confirm } from '@/services/confirm';
import { isDone, useStocktake, type Place } from './places';
import { Progress, progressText } from './Progress';

function PlaceRow({ place }: { place: Place }) {
  const t = useT();
  const nameOf = useMemberName();
  const counters = new Set([...place.counted.values()].map(({ memberId }) => nameOf(memberId)));
  const hasBegun = place.countedItems > 0;
  return (
    <Row
      chevron
      icon={isDone(place) ? 'check-circle' : 'circle-outline'}
      iconColor={isDone(place) ? 'success' : 'muted'}
      title={place.name}
      subtitle={
        hasBegun
          ? dotted(progressText(t, place), ...counters)
          : t('inventory.itemCount', { count: place.shelf.length })
      }
      onPress={() => router.push(`/inventory/count/${place.slug}`)}
    >
      {hasBegun && !isDone(place) && (
        <View aria-hidden style={styles.progress}>
          <Progress place={place} />
        </View>
      )}
    </Row>
  );
}

function LastResult() {
  const t = useT();
  const format = useFormat();
  const last = useLastStocktake().data;
  if (!last) return null;
  const subtitle = dotted(
    format.dateTime(last.finishedAt, 'day'),
    t('inventory.itemCount', { count: last.lines.length }),
  );
  return (
    <Rows>
      <Row
        chevron
        icon="history"
        title={t('count.last')}
        subtitle={subtitle}
        onPress={() => router.push('/inventory/count/result')}
      />
    </Rows>
  );
}

export function StocktakeScreen() {
  const t = useT();
  const stocktake = useStocktake();
  const hasBegun = Boolean(stocktake.data?.parts.length);

  async function discard(): Promise<void> {
    const question = {
      title: t('count.discard'),
      text: t('count.discardHint'),
      confirmLabel: t('common.discard'),
      danger: true,
    };
    if (await confirm(question)) discardStocktake();
  }

  return (
    <Screen
      title={t('count.title')}
      permission="inventory"
      menu={[
        { icon: 'bookshelf', label: t('areas.title'), onPress: () => router.push('/inventory/areas') },
        hasBegun && { icon: 'trash-can-outline', label: t('count.discard'), danger: true, onPress: discard },
      ]}
      footer={
        hasBegun && (
          <Button label={t('count.review')} onPress={() => router.push('/inventory/count/review')} />
        )
      }
    >
      <Loaded query={stocktake}>
        {({ places }) =>
          places.length === 0 ? (
            <EmptyState
              icon="package-variant"
              title={t('inventory.empty')}
              action={{
                icon: 'plus',
                label: t('inventory.addFirst'),
                onPress: () => router.push('/inventory/new'),
              }}
            />
          ) : (
            <Section title={t('count.where')}>
              <Rows>
                {places.map((place) => (
                  <PlaceRow key={place.slug} place={place} />
                ))}
              </Rows>
            </Section>
          )
        }
      </Loaded>
      <LastResult />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginVertical: SPACE.xs, borderRadius: RADIUS.pill, overflow: 'hidden' },
});

import type { Item } from '@shift/domain/api/items';
import { expectedIn, nextToCount } from '@shift/domain/inventory/stocktake';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLeaveGuard } from '@/components/forms/use-leave-guard';
import { Screen } from '@/components/layouts/Screen';
import { Rows } from '@/components/lists/Row';
import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import { useAmount } from '@/components/screens/amount/use-amount';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { countPart } from '@/hooks/stocktake';
import { haptics } from '@/services/haptics';
import { CountCard } from './CountCard';
import { CountKeys } from './CountKeys';
import { PartRow } from './PartRow';
import type { Place, Stocktake } from './places';
import { Progress, progressText } from './Progress';

const ROOMY_FROM = 800;
const WIDE_NEXT_KEY_FROM = 700;

interface Props {
  item: Item;
  place: Place;
  stocktake: Stocktake;
  /** Without an item, the end of the shelf is reached. */
  onTurnTo: (item: Item | undefined) => void;
}

export function Counter({ item, place, stocktake, onTurnTo }: Props) {
  const t = useT();
  const { height } = useWindowDimensions();
  const isCompact = height < ROOMY_FROM;
  const amount = useAmount(item.packSize);
  const [isFinding, setFinding] = useState(false);
  const { areaId, shelf, counted } = place;
  const [before, after] = [-1, 1].map((step) => shelf[shelf.indexOf(item) + step]);
  const expected = expectedIn(
    areaId,
    item,
    stocktake.parts.filter(({ itemId }) => itemId === item.id),
  );
  const isCounted = counted.has(item.id);
  const next = nextToCount(shelf, counted, item.id);

  useLeaveGuard(amount.total !== null);

  function turnTo(other: Item | undefined, found: number | null = amount.total): void {
    if (found !== null) countPart(item, areaId, found);
    haptics.tap();
    amount.clear();
    onTurnTo(other);
  }

  function goOn(): void {
    if (amount.total !== null || isCounted) turnTo(next);
  }

  function skipOrClear(): void {
    if (isCounted) countPart(item, areaId, null);
    turnTo(isCounted ? item : next, null);
  }

  return (
    <Screen
      title={isCompact ? `${place.countedItems}/${shelf.length} · ${place.name}` : place.name}
      actions={[
        isCompact &&
          before && {
            icon: 'skip-previous-outline',
            label: t('count.previous'),
            onPress: () => turnTo(before),
          },
        { icon: 'format-list-checks', label: t('count.find'), onPress: () => setFinding(true) },
      ]}
      top={<Progress place={place} />}
      footer={
        <CountKeys
          amount={amount}
          isCompact={height < WIDE_NEXT_KEY_FROM}
          isCounted={isCounted}
          onAsExpected={expected === null ? undefined : () => turnTo(next, expected)}
          onSkip={skipOrClear}
          onNext={goOn}
        />
      }
    >
      <Stack gap="s">
        {!isCompact && (
          <Text variant="label" color="muted">
            {progressText(t, place)}
          </Text>
        )}
        {!isCompact && before && (
          <Rows>
            <PartRow item={before} place={place} onPress={turnTo} />
          </Rows>
        )}
        <CountCard
          item={item}
          place={place}
          places={stocktake.places}
          expected={expected}
          amount={amount}
          onEnter={goOn}
        />
        {after && (
          <Rows>
            <PartRow item={after} place={place} onPress={turnTo} />
          </Rows>
        )}
      </Stack>
      {isFinding && (
        <ChoiceDialog
          label={t('count.find')}
          options={shelf.map(({ id, name }) => ({
            value: id,
            label: name,
            icon: counted.has(id) ? ('check' as const) : undefined,
          }))}
          value={item.id}
          onChange={(id) => turnTo(shelf.find((other) => other.id === id))}
          onClose={() => setFinding(false)}
        />
      )}
    </Screen>
  );
}

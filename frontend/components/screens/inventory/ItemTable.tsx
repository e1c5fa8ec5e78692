import type { Item } from '@shift/domain/api/items';
import { idOf } from '@shift/domain/id-of';
import type { Outlook } from '@shift/domain/inventory/forecast';
import { valueCents } from '@shift/domain/inventory/quantity';
import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Table, type Column } from '@/components/lists/Table';
import { present } from '@/components/ui/optional';
import { SectionHeader } from '@/components/ui/Section';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useSuppliers } from '@/hooks/suppliers';
import { areaNames, supplyText } from './item-texts';
import type { ItemsProps } from './ItemList';
import { StatusTag } from './StatusTag';
import { Stepper } from './Stepper';

const ALL_COLUMNS_FROM = 1200;

const NameCell = memo(function NameCell({ item, outlook }: { item: Item; outlook: Outlook | null }) {
  const supply = supplyText(useT(), item);
  return (
    <Touchable onPress={() => router.push(`/inventory/${item.id}`)} style={styles.name}>
      <Inline>
        <Text variant="strong" numberOfLines={2} style={styles.title}>
          {item.name}
        </Text>
        <StatusTag item={item} outlook={outlook} />
      </Inline>
      {supply && <Text variant="caption">{supply}</Text>}
    </Touchable>
  );
});

export function ItemTable({ groups, areas, outlookOf, asPlaced, actions, listLow, ...list }: ItemsProps) {
  const t = useT();
  const format = useFormat();
  const suppliers = useSuppliers().data;
  const showsAll = useWindowDimensions().width >= ALL_COLUMNS_FROM && actions.canManage;
  const items = useMemo(() => groups.flatMap((group) => group.items), [groups]);
  const hasForecasts = items.some((item) => item.dailyUse !== null);
  const hasPrices = items.some((item) => item.packPriceCents !== null);

  const columns = useMemo(() => {
    const supplierNames = new Map(suppliers?.map(({ id, name }) => [id, name]));
    const supplierOf = (item: Item): string | null => supplierNames.get(item.supplierId ?? '') ?? null;
    const areasOf = (item: Item): string | null => areaNames(item, areas) || null;
    const daysOf = (item: Item): number | null => outlookOf(item)?.daysLeft ?? null;
    const valueOf = (item: Item): number | null => valueCents(item.quantity, item);
    return present<Column<Item>>([
      {
        key: 'name',
        title: t('common.name'),
        flex: 2.2,
        sortBy: (item) => item.name,
        render: (item) => <NameCell item={item} outlook={outlookOf(item)} />,
      },
      {
        key: 'quantity',
        title: t('inventory.quantity'),
        width: 176,
        sortBy: (item) => asPlaced(item).quantity,
        render: (item) => !item.archived && <Stepper item={item} actions={actions} />,
      },
      {
        key: 'minimum',
        title: t('inventory.minimum'),
        width: 104,
        align: 'right',
        sortBy: (item) => item.minQuantity,
        render: (item) => format.number(item.minQuantity),
      },
      hasForecasts && {
        key: 'days',
        title: t('inventory.daysColumn'),
        width: 104,
        align: 'right',
        sortBy: (item) => daysOf(asPlaced(item)),
        render: (item) => (daysOf(item) === 0 ? '< 1' : (daysOf(item) ?? '–')),
      },
      showsAll &&
        hasPrices && {
          key: 'value',
          title: t('inventory.value'),
          width: 104,
          align: 'right',
          sortBy: (item) => valueOf(asPlaced(item)),
          render: (item) => format.money(valueOf(item)),
        },
      areas.length > 0 && {
        key: 'areas',
        title: t('areas.title'),
        sortBy: areasOf,
        render: areasOf,
      },
      showsAll &&
        supplierNames.size > 0 && {
          key: 'supplier',
          title: t('inventory.supplier'),
          flex: 1.1,
          sortBy: supplierOf,
          render: supplierOf,
        },
    ]);
  }, [t, format, suppliers, areas, outlookOf, asPlaced, actions, showsAll, hasForecasts, hasPrices]);

  const header = items.length > 0 && (
    <SectionHeader
      title={t('inventory.itemCount', { count: items.length })}
      action={listLow && { ...listLow, label: t('inventory.listEveryLow') }}
    />
  );
  return <Table items={items} columns={columns} keyOf={idOf} header={header} {...list} />;
}

const styles = StyleSheet.create({
  name: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    marginLeft: -SPACE.s,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.s,
  },
  title: { flexShrink: 1 },
});

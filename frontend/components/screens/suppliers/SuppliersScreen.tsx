import type { Supplier } from '@shift/domain/api/orders';
import { useState } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { List } from '@/components/lists/List';
import { Row } from '@/components/lists/Row';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { useSuppliers } from '@/hooks/suppliers';
import { SupplierDialog } from './SupplierDialog';
import { useWeekdays } from './use-weekdays';

export function SuppliersScreen() {
  const t = useT();
  const suppliers = useSuppliers();
  const weekdays = useWeekdays();
  const [editing, setEditing] = useState<{ supplier?: Supplier } | null>(null);
  const add = { icon: 'plus', label: t('suppliers.add'), onPress: () => setEditing({}) } as const;

  function summaryOf({ deliveryDays, contact }: Supplier): string {
    const days = weekdays.filter(({ value }) => deliveryDays.includes(value)).map(({ label }) => label);
    const schedule =
      days.length > 0 ? t('shopping.delivers', { day: days.join(', ') }) : t('suppliers.noDays');
    return `${schedule}\n${contact}`.trim();
  }

  return (
    <Screen
      title={t('suppliers.title')}
      permission="inventory"
      scroll={false}
      fab={Boolean(suppliers.data?.length) && add}
    >
      <Loaded query={suppliers}>
        {(all) => (
          <List
            items={all}
            keyOf={(supplier) => supplier.id}
            renderItem={(supplier) => (
              <Row
                chevron
                left={<Avatar name={supplier.name} />}
                title={supplier.name}
                subtitle={summaryOf(supplier)}
                onPress={() => setEditing({ supplier })}
              />
            )}
            empty={
              <EmptyState
                icon="truck-outline"
                title={t('suppliers.empty')}
                text={t('suppliers.emptyHint')}
                action={add}
              />
            }
          />
        )}
      </Loaded>
      {editing && <SupplierDialog {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

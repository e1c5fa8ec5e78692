import { router } from 'expo-router';
import { Screen } from '@/components/layouts/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useAreas } from '@/hooks/areas';
import { useT } from '@/hooks/i18n';
import { useAllItems } from '@/hooks/items';
import { useIsWide } from '@/hooks/layout';
import { useCan } from '@/hooks/session';
import { together } from '@/hooks/together';
import { ItemBrowser } from './ItemBrowser';

const addItem = (): void => router.push('/inventory/new');
const importItems = (): void => router.push('/inventory/import');

function NoItemsYet({ canManage }: { canManage: boolean }) {
  const t = useT();
  if (!canManage)
    return <EmptyState icon="package-variant" title={t('inventory.empty')} text={t('common.askManager')} />;
  return (
    <EmptyState
      icon="package-variant"
      title={t('inventory.empty')}
      text={t('inventory.emptyHint')}
      action={{ label: t('inventory.addFirst'), icon: 'plus', onPress: addItem }}
    >
      <Button kind="text" label={t('inventory.importList')} onPress={importItems} />
    </EmptyState>
  );
}

function Stock({ canManage }: { canManage: boolean }) {
  const stock = together({ items: useAllItems(), areas: useAreas() });
  return (
    <Loaded query={stock}>
      {(data) =>
        data.items.length > 0 ? (
          <ItemBrowser {...data} onAdd={addItem} />
        ) : (
          <NoItemsYet canManage={canManage} />
        )
      }
    </Loaded>
  );
}

export function InventoryScreen() {
  const t = useT();
  const canManage = useCan()('inventory');
  const hasOpenDrawer = useIsWide();
  return (
    <Screen
      wide
      scroll={false}
      title={t('nav.inventory')}
      actions={[
        canManage && {
          icon: 'clipboard-check-outline',
          label: t('count.title'),
          onPress: () => router.push('/inventory/count'),
        },
        canManage &&
          !hasOpenDrawer && {
            icon: 'cart-outline',
            label: t('nav.shopping'),
            onPress: () => router.push('/shopping'),
          },
      ]}
      menu={[
        canManage && {
          icon: 'bookshelf',
          label: t('areas.title'),
          onPress: () => router.push('/inventory/areas'),
        },
        canManage && {
          icon: 'truck-outline',
          label: t('suppliers.title'),
          onPress: () => router.push('/suppliers'),
        },
        canManage && { icon: 'swap-vertical', label: t('stockFiles.title'), onPress: importItems },
        canManage && {
          icon: 'chart-box-outline',
          label: t('stockReport.title'),
          onPress: () => router.push('/inventory/report'),
        },
      ]}
      fab={
        !canManage && {
          docked: true,
          label: t('runningOut.report'),
          icon: 'bell-alert-outline',
          onPress: () => router.push('/inventory/running-out'),
        }
      }
    >
      <Stock canManage={canManage} />
    </Screen>
  );
}

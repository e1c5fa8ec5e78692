import { Screen } from '@/components/layouts/Screen';
import { EmptyState, Loaded, type QueryLike } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';

/** Stands in for a page while its item or area loads, and when the address names none. */
export function MissingPage({ query }: { query: QueryLike<unknown> }) {
  const t = useT();
  return (
    <Screen title={t('nav.inventory')}>
      <Loaded query={query}>{() => <EmptyState icon="magnify" title={t('errors.not_found')} />}</Loaded>
    </Screen>
  );
}

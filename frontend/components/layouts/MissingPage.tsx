import type { IconName } from '@/components/ui/Icon';
import { EmptyState, Loaded, type QueryLike } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { Screen, type ScreenProps } from './Screen';

interface Props extends Pick<ScreenProps, 'title' | 'permission'> {
  query: QueryLike<unknown>;
  icon?: IconName;
}

/** Stands in for a page while its subject loads, and when the address names none. */
export function MissingPage({ query, icon = 'magnify', ...screen }: Props) {
  const t = useT();
  return (
    <Screen {...screen}>
      <Loaded query={query}>{() => <EmptyState icon={icon} title={t('errors.not_found')} />}</Loaded>
    </Screen>
  );
}

import { Banner } from '@/components/ui/Banner';
import { useT } from '@/hooks/i18n';
import type { LocationFailure } from '@/services/location/fix';
import { openSettings } from '@/services/open-settings';

const SETTINGS_PAGE: Partial<Record<LocationFailure, Parameters<typeof openSettings>[0]>> = {
  denied: 'app',
  approximate: 'app',
  servicesOff: 'locationServices',
};

export function LocationProblem({ failure }: { failure: LocationFailure }) {
  const t = useT();
  const page = SETTINGS_PAGE[failure];
  return (
    <Banner
      tone="danger"
      icon="crosshairs-off"
      title={t(`location.${failure}.title`)}
      text={t(`location.${failure}.text`)}
      action={
        page && { label: t('location.openSettings'), icon: 'cog-outline', onPress: () => openSettings(page) }
      }
    />
  );
}

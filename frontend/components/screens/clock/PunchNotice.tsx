import { Banner } from '@/components/ui/Banner';
import { useFormat, useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import type { Punching } from '@/hooks/use-punch';
import { errorText } from '@/services/error-text';
import { openSettings } from '@/services/open-settings';
import { LocationProblem } from './LocationProblem';

/** A browser does not say that it was granted only an approximate location. A fix this coarse suggests it. */
const APPROXIMATE_FROM_M = 1000;

/** What went wrong with the last tap, or needs doing before the next. */
export function PunchNotice({ clock: { problem, progress, state } }: { clock: Punching }) {
  const t = useT();
  const { distance } = useFormat();
  const { business } = useMe();

  if (progress === 'unanswered')
    return <Banner tone="warning" icon="cloud-sync-outline" text={t('clock.unanswered')} />;
  if (!problem)
    return state === 'forgotten' && <Banner tone="warning" text={t('errors.clock_out_forgotten')} />;
  if ('failure' in problem) return <LocationProblem failure={problem.failure} />;

  const { error, fix } = problem;
  if (error.code === 'outside_geofence') {
    return (
      <Banner
        tone="danger"
        icon="map-marker-off-outline"
        title={t('clock.tooFar', {
          distance: distance(Number(error.details.distanceM)),
          business: business.name,
        })}
        text={t('errors.outside_geofence', { radiusM: Number(error.details.radiusM) })}
      />
    );
  }
  if (error.code === 'poor_fix') {
    const seemsApproximate = (fix?.accuracy ?? 0) >= APPROXIMATE_FROM_M;
    return (
      <Banner
        tone="danger"
        icon="crosshairs-question"
        title={errorText(error)}
        text={t(seemsApproximate ? 'location.approximate.text' : 'clock.poorFix')}
        action={
          seemsApproximate
            ? { label: t('location.openSettings'), icon: 'cog-outline', onPress: openSettings }
            : undefined
        }
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon={error.status === 0 ? 'cloud-off-outline' : undefined}
      text={errorText(error)}
    />
  );
}

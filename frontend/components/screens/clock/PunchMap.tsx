import { FenceMap } from '@/components/maps/FenceMap';
import { useFormat } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import type { PunchProblem } from '@/hooks/use-punch';
import type { Fix } from '@/services/location/fix';

/** The fix, if it was the reason for the refusal. It lives in this screen only. */
export function refusedFixOf(problem: PunchProblem | null): Fix | undefined {
  return problem && 'error' in problem && problem.error.status === 422 ? problem.fix : undefined;
}

export function PunchMap({ refusedFix, height }: { refusedFix: Fix | undefined; height: number }) {
  const { business } = useMe();
  const { distance } = useFormat();
  return (
    <FenceMap
      fence={business}
      label={`${business.name} · ${distance(business.radiusM)}`}
      fixes={refusedFix && [{ ...refusedFix, accuracyM: refusedFix.accuracy, refused: true }]}
      height={height}
    />
  );
}

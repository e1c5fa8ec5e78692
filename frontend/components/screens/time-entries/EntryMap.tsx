import type { EntryDetail } from '@shift/domain/api/time-entries';
import { punchesOf } from '@shift/domain/time/story';
import { FenceMap } from '@/components/maps/FenceMap';
import { useFormat, useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';

/** Where the entry was punched, in the fence that held then. Kiosk punches and old ones have no position. */
export function EntryMap({ entry }: { entry: EntryDetail }) {
  const t = useT();
  const format = useFormat();
  const { business } = useMe();
  const fence = entry.inFence ?? entry.outFence;
  const fixes = punchesOf(entry).flatMap(({ action, lat, lng, accuracyM }) =>
    lat === null || lng === null ? [] : { lat, lng, accuracyM, label: t(`time.action.${action}`) },
  );
  if (!fence || fixes.length === 0) return null;
  return (
    <FenceMap
      height={220}
      fence={fence}
      fixes={fixes}
      label={`${business.name} · ${format.distance(fence.radiusM)}`}
    />
  );
}

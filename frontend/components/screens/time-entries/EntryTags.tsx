import type { EntryStatus } from '@shift/domain/time/entry';
import type { Remark } from '@shift/domain/time/remark-kinds';
import { Tag } from '@/components/ui/Tag';
import type { StatusTone } from '@/constants/theme';
import { useT } from '@/hooks/i18n';

const STATUS_TONES: Record<EntryStatus, StatusTone> = {
  open: 'info',
  closed: 'warning',
  edited: 'warning',
  confirmed: 'success',
  voided: 'neutral',
};

const REMARK_TONES: Partial<Record<Remark, StatusTone>> = {
  open_too_long: 'danger',
  deactivated: 'danger',
  mocked_location: 'danger',
  self_reported: 'info',
  correction_asked: 'info',
};

export function StatusTag({ status }: { status: EntryStatus }) {
  const t = useT();
  return <Tag label={t(`time.status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function RemarkTags({ remarks }: { remarks: readonly Remark[] }) {
  const t = useT();
  return remarks.map((remark) => (
    <Tag key={remark} label={t(`time.remark.${remark}`)} tone={REMARK_TONES[remark] ?? 'warning'} />
  ));
}

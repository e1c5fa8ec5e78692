import type { Item } from '@shift/domain/api/items';
import type { Outlook } from '@shift/domain/inventory/forecast';
import { statusOf, type StockStatus } from '@shift/domain/inventory/overview';
import { Tag } from '@/components/ui/Tag';
import type { StatusTone } from '@/constants/theme';
import { useT } from '@/hooks/i18n';

const TONES: Record<StockStatus, StatusTone> = {
  out: 'danger',
  low: 'warning',
  soon: 'warning',
  recount: 'info',
  archived: 'neutral',
};

export function StatusTag({ item, outlook }: { item: Item; outlook: Outlook | null }) {
  const t = useT();
  const status = statusOf(item, outlook);
  return status && <Tag label={t(`inventory.status.${status}`)} tone={TONES[status]} />;
}

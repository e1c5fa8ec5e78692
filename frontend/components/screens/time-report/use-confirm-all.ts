import type { Review } from '@shift/domain/api/time-entries';
import { withoutRemarks } from '@shift/domain/time/queue';
import type { ButtonProps } from '@/components/ui/Button';
import { useConfirm } from '@/hooks/confirming';
import { useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';

/** The button that confirms everything without a remark, while there is any. */
export function useConfirmAll(review: Review | undefined): ButtonProps | null {
  const t = useT();
  const confirm = useConfirm();
  const entries = withoutRemarks(useMe().member, review?.entries ?? []);
  if (entries.length === 0) return null;
  return {
    icon: 'check-all',
    label: t('timeReport.confirmClean', { count: entries.length }),
    loading: confirm.isPending,
    onPress: () => confirm.run(entries),
  };
}

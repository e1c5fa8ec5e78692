import { Tag } from '@/components/ui/Tag';
import { useT } from '@/hooks/i18n';

export function DifferenceTag({ difference }: { difference: number }) {
  const t = useT();
  const amount = Math.abs(difference);
  if (difference === 0) return <Tag tone="success" label={t('count.asExpected')} />;
  return difference < 0 ? (
    <Tag tone="warning" label={t('count.fewer', { amount })} />
  ) : (
    <Tag tone="info" label={t('count.more', { amount })} />
  );
}

import type { TimeReport } from '@shift/domain/api/time-reports';
import { router } from 'expo-router';
import { Banner } from '@/components/ui/Banner';
import { useT } from '@/hooks/i18n';
import { useCan } from '@/hooks/session';

export function MissingWages({ report, withLink }: { report: TimeReport; withLink?: boolean }) {
  const t = useT();
  const can = useCan();
  const unpaid = report.members.filter((member) => member.wageMissing);
  const [first] = unpaid;
  if (!first) return null;
  const setWage = { label: t('timeReport.setWage'), onPress: () => router.push(`/staff/${first.memberId}`) };
  return (
    <Banner
      tone="warning"
      text={t('timeReport.wagesMissing', { names: unpaid.map(({ name }) => name).join(', ') })}
      action={withLink && can('wages') ? setWage : undefined}
    />
  );
}

import type { Dashboard } from '@shift/domain/api/dashboard';
import type { FirstStep } from '@shift/domain/home/first-steps';
import { router } from 'expo-router';
import { Row, Rows } from '@/components/lists/Row';
import type { IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { useT } from '@/hooks/i18n';

const STEPS: Record<FirstStep, { icon: IconName; href: string }> = {
  staff: { icon: 'account-group-outline', href: '/staff/invite' },
  roster: { icon: 'calendar-month-outline', href: '/roster' },
  inventory: { icon: 'package-variant', href: '/inventory' },
  checklists: { icon: 'format-list-checks', href: '/checklists' },
};

/** People who wait to be let in, and what a new business has yet to set up. */
export function NextSteps({ dashboard: { nextSteps, waitingMemberCount } }: { dashboard: Dashboard }) {
  const t = useT();
  if (nextSteps.length + waitingMemberCount === 0) return null;
  return (
    <Section title={t('home.nextSteps')}>
      <Rows>
        {waitingMemberCount > 0 && (
          <Row
            chevron
            icon="account-plus-outline"
            title={t('home.waiting', { count: waitingMemberCount })}
            onPress={() => router.push('/staff')}
          />
        )}
        {nextSteps.map((step) => (
          <Row
            chevron
            key={step}
            icon={STEPS[step].icon}
            title={t(`home.steps.${step}.title`)}
            subtitle={t(`home.steps.${step}.text`)}
            onPress={() => router.push(STEPS[step].href)}
          />
        ))}
      </Rows>
    </Section>
  );
}

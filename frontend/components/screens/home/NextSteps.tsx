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

/** What a new business has yet to set up. */
export function NextSteps({ steps }: { steps: FirstStep[] }) {
  const t = useT();
  if (steps.length === 0) return null;
  return (
    <Section title={t('home.nextSteps')}>
      <Rows>
        {steps.map((step) => (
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

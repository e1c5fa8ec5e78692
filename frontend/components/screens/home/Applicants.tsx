import { router } from 'expo-router';
import { Row, Rows } from '@/components/lists/Row';
import { Section } from '@/components/ui/Section';
import { useT } from '@/hooks/i18n';

export function Applicants({ count }: { count: number | undefined }) {
  const t = useT();
  if (!count) return null;
  return (
    <Section title={t('nav.staff')}>
      <Rows>
        <Row
          chevron
          icon="account-plus-outline"
          title={t('home.waiting', { count })}
          onPress={() => router.push('/staff')}
        />
      </Rows>
    </Section>
  );
}

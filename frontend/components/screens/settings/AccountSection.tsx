import { useState } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { Section } from '@/components/ui/Section';
import { useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import { signOutWithCare } from '@/hooks/sign-out';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { PasswordDialog } from './PasswordDialog';

export function AccountSection() {
  const t = useT();
  const { user, business } = useMe();
  const [dialog, setDialog] = useState<'password' | 'delete' | null>(null);
  return (
    <Section title={t('nav.account')}>
      <Rows>
        <Row
          chevron
          icon="key-outline"
          title={t('settings.changePassword')}
          onPress={() => setDialog('password')}
        />
        <Row
          icon="logout"
          title={t('nav.signOut')}
          subtitle={business.isDemo ? null : user.email}
          onPress={signOutWithCare}
        />
        <Row
          chevron
          icon="delete-outline"
          iconColor="danger"
          title={t('entrance.deleteAccount')}
          onPress={() => setDialog('delete')}
        />
      </Rows>
      {dialog === 'password' && <PasswordDialog onClose={() => setDialog(null)} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={() => setDialog(null)} />}
    </Section>
  );
}

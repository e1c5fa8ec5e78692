import type { Member } from '@shift/domain/api/members';
import { mayTakeOverLogin } from '@shift/domain/permissions';
import { useState } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { Dialog } from '@/components/modals/Dialog';
import { PinDialog } from '@/components/screens/kiosk/PinDialog';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { createInvite, createResetLink } from '@/hooks/invites';
import { useMe } from '@/hooks/session';
import { LinkNotice } from './LinkNotice';
import { LinkPanel } from './LinkPanel';
import { PermissionsDialog } from './PermissionsDialog';

const LINKS = {
  resetLink: { icon: 'lock-reset', create: createResetLink },
  personalInvite: { icon: 'cellphone-key', create: createInvite },
} as const;

export function AccessSection({ member }: { member: Member }) {
  const t = useT();
  const me = useMe().member;
  const [dialog, setDialog] = useState<'permissions' | 'pin' | keyof typeof LINKS | null>(null);
  const close = (): void => setDialog(null);
  const subject = { ...member, permissions: member.permissions ?? [] };
  const link = member.hasLogin ? 'resetLink' : 'personalInvite';

  return (
    <Section title={t('business.access')}>
      <Rows>
        <Row
          chevron
          icon="shield-account-outline"
          title={t('staff.roleAndPermissions')}
          subtitle={
            subject.permissions.map((one) => t(`staff.permissions.${one}`)).join(', ') ||
            t('staff.noPermissions')
          }
          onPress={() => setDialog('permissions')}
        />
        <Row
          chevron
          icon="dialpad"
          title={t('staff.pin')}
          subtitle={t(member.hasPin ? 'staff.pinIsSet' : 'staff.pinNotSet')}
          onPress={() => setDialog('pin')}
        />
        {mayTakeOverLogin(me, subject) && (
          <Row
            chevron
            icon={LINKS[link].icon}
            title={t(`staff.links.${link}`)}
            onPress={() => setDialog(link)}
          />
        )}
      </Rows>
      {dialog === 'permissions' && <PermissionsDialog member={subject} onClose={close} />}
      {dialog === 'pin' && <PinDialog member={member} onClose={close} />}
      {dialog === link && (
        <Dialog
          title={t(`staff.links.${link}`)}
          actions={[{ label: t('common.done'), onPress: close }]}
          onClose={close}
        >
          <Text color="muted">{t(`staff.linkTexts.${link}`, { name: member.name })}</Text>
          <LinkPanel create={() => LINKS[link].create(member.id)} />
          <LinkNotice />
        </Dialog>
      )}
    </Section>
  );
}

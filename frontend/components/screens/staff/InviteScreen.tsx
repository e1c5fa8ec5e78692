import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layouts/Screen';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Columns, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { createInvite, renewCompanyCode } from '@/hooks/invites';
import { useMe } from '@/hooks/session';
import { useAction } from '@/hooks/use-action';
import { copyText } from '@/services/clipboard';
import { confirm } from '@/services/confirm';
import { LinkNotice } from './LinkNotice';
import { LinkPanel } from './LinkPanel';

export function InviteScreen() {
  const t = useT();
  const [linkNumber, setLinkNumber] = useState(1);
  return (
    <Screen title={t('invite.title')} permission="staff">
      <LinkNotice />
      <Columns gap="l">
        <Section
          title={t('invite.link')}
          action={{ label: t('invite.newLink'), onPress: () => setLinkNumber(linkNumber + 1) }}
        >
          <Card>
            <LinkPanel key={linkNumber} create={createInvite} />
          </Card>
        </Section>
        <CompanyCode />
      </Columns>
    </Screen>
  );
}

function CompanyCode() {
  const t = useT();
  const code = useMe().business.companyCode ?? '';
  const renew = useAction(async () => {
    const question = {
      title: t('invite.renewQuestion'),
      text: t('invite.renewText'),
      confirmLabel: t('invite.newCode'),
    };
    if (await confirm(question)) await renewCompanyCode();
  });

  return (
    <Section title={t('invite.code')} action={{ label: t('invite.newCode'), onPress: renew.run }}>
      <Card>
        <Inline justify="center">
          <Text selectable variant="heading" color="primary" style={styles.code}>
            {code}
          </Text>
          <IconButton
            tinted
            icon="content-copy"
            label={t('invite.copyCode')}
            onPress={() => copyText(code)}
          />
        </Inline>
        <Text variant="caption" align="center">
          {t('invite.codeText')}
        </Text>
      </Card>
      <Text variant="caption">{t('invite.approvalText')}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 6 },
});

import { LIMITS } from '@shift/domain/limits';
import { parse as parseLink } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { EntranceLayout } from '@/components/layouts/EntranceLayout';
import { joinWithAccount, register } from '@/hooks/entrance';
import { useT } from '@/hooks/i18n';
import { useSession } from '@/hooks/session';
import { refuse, useForm } from '@/hooks/use-form';
import { AccountFields, NEW_ACCOUNT } from './AccountFields';
import { BackButton } from './BackButton';

/** One field takes all three: the company code, an invite's token, and its whole link. */
function joinWith(typed: string): { companyCode?: string; inviteToken?: string } {
  const text = typed.trim();
  if (text === '') throw refuse('code', 'required');
  if (text.length <= LIMITS.typedCodeLength) return { companyCode: text };
  return { inviteToken: String(parseLink(text).queryParams?.token ?? text) };
}

export function JoinScreen() {
  const t = useT();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const [hasAccount] = useState(useSession().status === 'noBusiness');
  const form = useForm(hasAccount ? 'POST /me/join' : 'POST /auth/register', {
    initial: { code: token, ...NEW_ACCOUNT },
    toBody: ({ code, ...account }) => ({ ...joinWith(code), ...(!hasAccount && account) }),
    fieldOf: { companyCode: 'code', inviteToken: 'code' },
    onSubmit: (body) => ('email' in body ? register(body) : joinWithAccount(body)),
  });

  // On a phone, a link can arrive while this page is already open.
  const { setValue } = form;
  useEffect(() => setValue('code', token), [setValue, token]);

  return (
    <EntranceLayout
      icon="account-plus-outline"
      title={t('entrance.joinTitle')}
      text={t(token ? 'entrance.invited' : 'entrance.joinText')}
    >
      <TextField
        form={form}
        name="code"
        label={t('entrance.codeOrLink')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      {!hasAccount && <AccountFields form={form} />}
      <SubmitButton form={form} label={t('entrance.join')} />
      <BackButton fallback={hasAccount ? '/create-business' : undefined} />
    </EntranceLayout>
  );
}

import { router } from 'expo-router';
import { EntranceLayout } from '@/components/layouts/EntranceLayout';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { openDemo } from '@/hooks/entrance';
import { useT } from '@/hooks/i18n';
import { useSession } from '@/hooks/session';
import { useAction } from '@/hooks/use-action';

export function WelcomeScreen() {
  const t = useT();
  const session = useSession();
  const demo = useAction(openDemo);
  const reason = session.status === 'signedOut' ? session.reason : null;

  return (
    <EntranceLayout icon="silverware-fork-knife" title={t('entrance.welcome')}>
      {reason && <Banner text={t(`entrance.signedOut.${reason}`)} />}
      <Stack>
        <Button icon="login" label={t('entrance.signIn')} onPress={() => router.push('/sign-in')} />
        <Button
          kind="tonal"
          icon="account-plus-outline"
          label={t('entrance.joinWithCode')}
          onPress={() => router.push('/join')}
        />
        <Button
          kind="outlined"
          icon="play-circle-outline"
          label={t('entrance.tryDemo')}
          loading={demo.isPending}
          onPress={demo.run}
        />
        <Button kind="text" label={t('entrance.setUpBusiness')} onPress={() => router.push('/register')} />
      </Stack>
    </EntranceLayout>
  );
}

import { useState } from 'react';
import { DeleteAccountDialog } from '@/components/screens/settings/DeleteAccountDialog';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useT } from '@/hooks/i18n';
import { signOutWithCare } from '@/hooks/sign-out';

/** For someone who has an account, but no Settings page. */
export function WaysOut() {
  const t = useT();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <Stack gap="none">
      <Button kind="text" label={t('nav.signOut')} onPress={signOutWithCare} />
      <Button kind="dangerText" label={t('entrance.deleteAccount')} onPress={() => setDeleting(true)} />
      {isDeleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </Stack>
  );
}

import { FormDialog } from '@/components/forms/FormDialog';
import { PasswordField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { exitKiosk } from '@/hooks/kiosk';
import { useForm } from '@/hooks/use-form';
import { useTimeout } from '@/hooks/use-timeout';
import { DemoSecrets } from './DemoSecrets';

/** A password that was typed and left must not wait for the next person to show it. */
const IDLE_MS = 30_000;

export function ExitDialog({ isDemo, onClose }: { isDemo: boolean; onClose: () => void }) {
  const t = useT();
  const form = useForm('POST /kiosk/exit', {
    initial: { password: '' },
    onSubmit: ({ password }) => exitKiosk(password),
  });
  useTimeout(onClose, IDLE_MS, form.watch('password'));

  return (
    <FormDialog form={form} title={t('kiosk.exit')} submitLabel={t('kiosk.exit')} onClose={onClose}>
      {isDemo ? <DemoSecrets /> : <Text color="muted">{t('kiosk.exitText')}</Text>}
      <PasswordField autoFocus autoComplete="off" form={form} name="password" label={t('common.password')} />
    </FormDialog>
  );
}

import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { becomeKiosk } from '@/hooks/kiosk';
import { useMe } from '@/hooks/session';
import { useForm } from '@/hooks/use-form';
import { DemoSecrets } from './DemoSecrets';

export function EnableKioskDialog({ deviceId, onClose }: { deviceId: string; onClose: () => void }) {
  const t = useT();
  const { isDemo } = useMe().business;
  const form = useForm('POST /kiosks', {
    initial: { deviceId, label: t('kiosk.usualLabel') },
    onSubmit: becomeKiosk,
  });

  return (
    <FormDialog form={form} title={t('kiosk.enable')} submitLabel={t('kiosk.start')} onClose={onClose}>
      <Text color="muted">{t('kiosk.enableText')}</Text>
      {isDemo && <DemoSecrets />}
      <TextField form={form} name="label" label={t('kiosk.label')} />
    </FormDialog>
  );
}

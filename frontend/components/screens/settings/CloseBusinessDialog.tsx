import { FormDialog } from '@/components/forms/FormDialog';
import { PasswordField } from '@/components/forms/TextField';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import { closeBusiness, exportBusiness } from '@/hooks/settings';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';

export function CloseBusinessDialog({ onClose }: { onClose: () => void }) {
  const t = useT();
  const { name } = useMe().business;
  const form = useForm('DELETE /business', { initial: { password: '' }, onSubmit: closeBusiness });
  const exporting = useAction(exportBusiness, { showsErrorInline: true });

  return (
    <FormDialog
      danger
      form={form}
      title={t('settings.closeBusiness')}
      submitLabel={t('settings.deleteForGood')}
      onClose={onClose}
    >
      <Text color="muted">{t('settings.closeText', { name })}</Text>
      <Banner
        tone={exporting.error ? 'danger' : 'warning'}
        text={exporting.errorMessage ?? t('settings.exportFirst')}
        action={{ label: t('settings.export'), loading: exporting.isPending, onPress: exporting.run }}
      />
      <PasswordField form={form} name="password" label={t('common.password')} />
    </FormDialog>
  );
}

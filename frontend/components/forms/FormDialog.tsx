import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Dialog, type DialogProps } from '@/components/modals/Dialog';
import { Banner } from '@/components/ui/Banner';
import { Stack } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import type { Form } from '@/hooks/use-form';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { askToDiscard } from './ask-to-discard';

interface Props<Values extends FieldValues> extends Omit<DialogProps, 'bare'> {
  form: Form<Values>;
  submitLabel?: string;
  danger?: boolean;
}

/** A short form. Its `onSubmit` closes it. `actions` stand before Cancel and Save. */
export function FormDialog<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  danger,
  actions = [],
  onClose,
  children,
}: Props<Values>) {
  const t = useT();
  useUnloadWarning(form.hasUnsaved);

  async function dismiss(): Promise<void> {
    if (!form.hasUnsaved || (await askToDiscard())) onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={dismiss}
      actions={[
        ...actions,
        { label: t('common.cancel'), onPress: onClose },
        {
          label: submitLabel ?? t('common.save'),
          kind: danger ? 'danger' : 'primary',
          loading: form.isSubmitting,
          onPress: form.submit,
        },
      ]}
      notice={form.error && <Banner tone="danger" text={form.error} />}
    >
      <Stack gap="l" style={styles.fields}>
        {children}
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: SPACE.s },
});

import type { FieldValues } from 'react-hook-form';
import { Screen, type ScreenProps } from '@/components/layouts/Screen';
import { useT } from '@/hooks/i18n';
import type { Form } from '@/hooks/use-form';
import { SubmitButton } from './SubmitButton';
import { useLeaveGuard } from './use-leave-guard';

interface Props<Values extends FieldValues> extends Omit<ScreenProps, 'footer'> {
  form: Form<Values>;
  submitLabel?: string;
}

/** A page-long form with Save in thumb reach. It asks before typed text is lost. */
export function FormScreen<Values extends FieldValues>({ form, submitLabel, ...screen }: Props<Values>) {
  const t = useT();
  useLeaveGuard(form.hasUnsaved, form.isSaving);
  return <Screen {...screen} footer={<SubmitButton form={form} label={submitLabel ?? t('common.save')} />} />;
}

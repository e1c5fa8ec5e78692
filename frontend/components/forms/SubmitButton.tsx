import type { FieldValues } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Form } from '@/hooks/use-form';

/** The form's main button, under the failure that belongs to no field. */
export function SubmitButton<Values extends FieldValues>({
  form,
  label,
}: {
  form: Form<Values>;
  label: string;
}) {
  return (
    <>
      {form.error && <Banner tone="danger" text={form.error} />}
      <Button label={label} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

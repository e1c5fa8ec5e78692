import { nameKey } from '@shift/domain/inventory/search';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { useT } from '@/hooks/i18n';
import { refuse, useForm } from '@/hooks/use-form';

interface Props {
  title: string;
  name?: string;
  /** Those whose names are taken. */
  others: readonly { name: string }[];
  onSave: (name: string) => unknown;
  onClose: () => void;
}

/** Asks for the name of an area or a supplier, which follow the same rule. */
export function NameDialog({ title, name = '', others, onSave, onClose }: Props) {
  const t = useT();
  const form = useForm('POST /inventory/areas', {
    initial: { name },
    async onSubmit(body) {
      if (others.some((other) => nameKey(other.name) === nameKey(body.name)))
        throw refuse('name', 'name_exists');
      await onSave(body.name.trim());
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      <TextField form={form} name="name" label={t('common.name')} autoFocus />
    </FormDialog>
  );
}

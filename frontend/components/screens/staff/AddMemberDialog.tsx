import { PIN_LENGTH } from '@shift/domain/clock/pin';
import { useState } from 'react';
import { FormDialog } from '@/components/forms/FormDialog';
import { MoneyField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { addMember } from '@/hooks/members';
import { useCan } from '@/hooks/session';
import { useForm } from '@/hooks/use-form';
import { newId } from '@/services/client';
import { toast } from '@/services/toast';

export function AddMemberDialog({ onClose }: { onClose: () => void }) {
  const t = useT();
  const setsWages = useCan()('wages');
  const [id] = useState(newId);
  const form = useForm('POST /members', {
    initial: { name: '', hourlyWageCents: null as number | null, pin: '' },
    toBody: ({ name, hourlyWageCents, pin }) => ({
      id,
      name,
      hourlyWageCents: hourlyWageCents ?? undefined,
      pin: pin || undefined,
    }),
    async onSubmit(body) {
      const { name } = await addMember(body);
      onClose();
      toast.show(t('staff.joined', { name }));
    },
  });

  return (
    <FormDialog form={form} title={t('staff.add')} submitLabel={t('common.add')} onClose={onClose}>
      <Text color="muted">{t('staff.addText')}</Text>
      <TextField
        form={form}
        name="name"
        label={t('staff.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus
      />
      {setsWages && (
        <MoneyField form={form} name="hourlyWageCents" label={t('staff.wage')} hint={t('staff.wageHint')} />
      )}
      <TextField
        form={form}
        name="pin"
        label={t('staff.pin')}
        hint={t('staff.pinHint')}
        inputMode="numeric"
        maxLength={PIN_LENGTH}
        autoComplete="off"
      />
    </FormDialog>
  );
}

import type { Member } from '@shift/domain/api/members';
import type { LocalDate } from '@shift/domain/calendar';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '@/components/forms/DateField';
import { FormDialog } from '@/components/forms/FormDialog';
import { MoneyField } from '@/components/forms/NumberField';
import { Banner } from '@/components/ui/Banner';
import { useT } from '@/hooks/i18n';
import { changeTerms, countReopenedEntries } from '@/hooks/members';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/services/toast';

export interface WageDraft {
  hourlyWageCents: number | null;
  validFrom: LocalDate;
  /** False for a first wage, and for correcting the amount of a listed one. */
  asksForDate: boolean;
}

interface Props {
  member: Member;
  draft: WageDraft;
  onClose: () => void;
}

/** A wage that reopens confirmed entries says so first, and is saved by a second tap. */
export function WageDialog({ member, draft, onClose }: Props) {
  const t = useT();
  const [warning, setWarning] = useState<{ about: string; count: number } | null>(null);

  const form = useForm('PATCH /members/:id', {
    initial: { hourlyWageCents: draft.hourlyWageCents, wageValidFrom: draft.validFrom },
    async onSubmit({ hourlyWageCents = 0, wageValidFrom }) {
      const about = [hourlyWageCents, wageValidFrom].join();
      const count = await countReopenedEntries({
        memberId: member.id,
        hourlyWageCents,
        validFrom: wageValidFrom,
      });
      if (count > 0 && warning?.about !== about) return setWarning({ about, count });
      await changeTerms(member.id, { hourlyWageCents, wageValidFrom });
      onClose();
      toast.show(t('common.saved'));
    },
  });
  const typed = useWatch({ control: form.control, name: ['hourlyWageCents', 'wageValidFrom'] });
  const isWarned = warning?.about === typed.join();

  return (
    <FormDialog
      form={{ ...form, hasUnsaved: form.hasUnsaved || isWarned }}
      title={member.name}
      submitLabel={isWarned ? t('staff.saveAndReopen') : undefined}
      onClose={onClose}
    >
      <MoneyField form={form} name="hourlyWageCents" label={t('staff.wage')} autoFocus />
      {draft.asksForDate && <DateField form={form} name="wageValidFrom" label={t('staff.validFrom')} />}
      {isWarned && <Banner tone="warning" text={t('staff.reopens', { count: warning.count })} />}
    </FormDialog>
  );
}

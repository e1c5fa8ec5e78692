import type { Member } from '@shift/domain/api/members';
import { FormDialog } from '@/components/forms/FormDialog';
import { MoneyField } from '@/components/forms/NumberField';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { changeTerms, rejectApplicant } from '@/hooks/members';
import { useCan } from '@/hooks/session';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/services/toast';

export function ApprovalDialog({ applicant, onClose }: { applicant: Member; onClose: () => void }) {
  const t = useT();
  const setsWages = useCan()('wages');
  const { id, name, email, hourlyWageCents } = applicant;

  const form = useForm('PATCH /members/:id', {
    initial: { hourlyWageCents },
    toBody: (values) => ({ status: 'active' as const, hourlyWageCents: values.hourlyWageCents ?? undefined }),
    async onSubmit(body) {
      await changeTerms(id, body);
      onClose();
      toast.show(t('staff.joined', { name }));
    },
  });
  const reject = useAction(
    async () => {
      await rejectApplicant(id);
      onClose();
      toast.show(t('staff.rejected', { name }));
    },
    { showsErrorInline: true },
  );

  return (
    <FormDialog
      form={form}
      title={name}
      submitLabel={t('staff.activate')}
      actions={[
        { label: t('common.decline'), kind: 'dangerText', loading: reject.isPending, onPress: reject.run },
      ]}
      onClose={onClose}
    >
      <Text color="muted">{t('staff.wantsToJoin', { email: email ?? name })}</Text>
      {setsWages && (
        <MoneyField form={form} name="hourlyWageCents" label={t('staff.wage')} hint={t('staff.wageHint')} />
      )}
      {reject.errorMessage && <Banner tone="danger" text={reject.errorMessage} />}
    </FormDialog>
  );
}

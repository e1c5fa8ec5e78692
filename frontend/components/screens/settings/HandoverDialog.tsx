import { FormDialog } from '@/components/forms/FormDialog';
import { SelectField } from '@/components/forms/SelectField';
import { Banner } from '@/components/ui/Banner';
import { optionOf } from '@/components/ui/Chip';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/i18n';
import { useMembers } from '@/hooks/members';
import { useMe } from '@/hooks/session';
import { handOverBusiness } from '@/hooks/settings';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/services/toast';

export function HandoverDialog({ onClose }: { onClose: () => void }) {
  const t = useT();
  const me = useMe().member;
  const members = useMembers();
  const successors = (members.data ?? [])
    .filter(({ id, status, hasLogin }) => id !== me.id && status === 'active' && hasLogin)
    .map(optionOf);

  const form = useForm('POST /business/handover', {
    initial: { memberId: null as string | null },
    async onSubmit(body) {
      await handOverBusiness(body);
      onClose();
      toast.show(t('settings.handedOver'));
    },
  });

  return (
    <FormDialog
      danger
      form={form}
      title={t('settings.handOver')}
      submitLabel={t('settings.handOverNow')}
      onClose={onClose}
    >
      <Text color="muted">{t('settings.handOverText')}</Text>
      <Loaded query={members}>
        {() =>
          successors.length > 0 ? (
            <SelectField form={form} name="memberId" label={t('settings.newOwner')} options={successors} />
          ) : (
            <Banner text={t('settings.noSuccessor')} />
          )
        }
      </Loaded>
    </FormDialog>
  );
}

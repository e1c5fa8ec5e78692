import type { Member } from '@shift/domain/api/members';
import { Button } from '@/components/ui/Button';
import { useT } from '@/hooks/i18n';
import { changeTerms } from '@/hooks/members';
import { useAction } from '@/hooks/use-action';
import { confirm } from '@/services/confirm';
import { toast } from '@/services/toast';

export function StatusButton({ member: { id, name, status } }: { member: Member }) {
  const t = useT();
  const activate = useAction(async () => {
    await changeTerms(id, { status: 'active' });
    toast.show(t('staff.joined', { name }));
  });
  const deactivate = useAction(async () => {
    const question = { title: t('staff.deactivateQuestion', { name }), text: t('staff.deactivateText') };
    if (await confirm({ ...question, confirmLabel: t('staff.deactivate'), danger: true })) {
      await changeTerms(id, { status: 'inactive' });
    }
  });

  return status === 'active' ? (
    <Button
      kind="dangerText"
      icon="account-off-outline"
      label={t('staff.deactivate')}
      loading={deactivate.isPending}
      onPress={deactivate.run}
    />
  ) : (
    <Button
      icon="account-check-outline"
      label={t('staff.activate')}
      loading={activate.isPending}
      onPress={activate.run}
    />
  );
}

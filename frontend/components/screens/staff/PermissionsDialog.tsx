import { can, PERMISSIONS, ROLES, type Actor, type Permission, type Role } from '@shift/domain/permissions';
import { authorityAfter, mayGrantRole } from '@shift/domain/staff/authority';
import { FormDialog } from '@/components/forms/FormDialog';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useT } from '@/hooks/i18n';
import { changeTerms } from '@/hooks/members';
import { useMe } from '@/hooks/session';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/services/toast';

interface Props {
  member: Actor & { name: string };
  onClose: () => void;
}

/** Only what was touched here, so that saving does not take back what a colleague has changed meanwhile. */
interface Touched {
  role: Role | null;
  switches: Partial<Record<Permission, boolean>>;
}

const UNTOUCHED: Touched = { role: null, switches: {} };

const applied = ({ role, switches }: Touched, member: Actor): { role: Role; permissions: Permission[] } => ({
  role: role ?? member.role,
  permissions: PERMISSIONS.filter((one) => switches[one] ?? member.permissions.includes(one)),
});

export function PermissionsDialog({ member, onClose }: Props) {
  const t = useT();
  const me = useMe().member;
  const form = useForm('PATCH /members/:id', {
    initial: UNTOUCHED,
    toBody: (touched) => applied(touched, member),
    async onSubmit(body) {
      await changeTerms(member.id, body);
      onClose();
      toast.show(t('common.saved'));
    },
  });
  const touched = form.watch();
  const { role, permissions } = applied(touched, member);
  const setSwitches = (switches: Touched['switches']): void =>
    form.setValue('switches', switches, { shouldDirty: true });

  function chooseRole(chosen: Role): void {
    form.setValue('role', chosen, { shouldDirty: true });
    const usual = authorityAfter(me, member, { role: chosen }).permissions;
    setSwitches(Object.fromEntries(PERMISSIONS.map((one) => [one, usual.includes(one)])));
  }

  return (
    <FormDialog form={form} title={t('staff.roleAndPermissions')} onClose={onClose}>
      <Inline wrap gap="xs" role="radiogroup" aria-label={t('staff.roleAndPermissions')}>
        {ROLES.filter((one) => mayGrantRole(me, one)).map((one) => (
          <Chip
            key={one}
            role="radio"
            label={t(`staff.roles.${one}`)}
            selected={one === role}
            onPress={() => chooseRole(one)}
          />
        ))}
      </Inline>
      {role === me.role && <Banner tone="warning" text={t('staff.becomesEqual', { name: member.name })} />}
      <Stack gap="none">
        {PERMISSIONS.map((one) => (
          <Toggle
            key={one}
            label={t(`staff.permissions.${one}`)}
            hint={t(`staff.permissionHints.${one}`)}
            value={permissions.includes(one)}
            disabled={role === 'owner' || !(can(me, one) || can(member, one))}
            onChange={(isOn) => setSwitches({ ...touched.switches, [one]: isOn })}
          />
        ))}
      </Stack>
      <Text variant="caption">{t('staff.everyoneMay')}</Text>
    </FormDialog>
  );
}

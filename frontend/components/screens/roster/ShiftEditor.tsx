import type { ChecklistTemplate } from '@shift/domain/api/checklists';
import type { Shift } from '@shift/domain/api/shifts';
import { createAbsenceCheck } from '@shift/domain/roster/absence';
import { rangeAround } from '@shift/domain/roster/period';
import { rolesOf } from '@shift/domain/roster/roles';
import { spanAt, type WallTimes } from '@shift/domain/roster/shift';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '@/components/forms/ChipsField';
import { DateField, TimeField } from '@/components/forms/DateField';
import { FormDialog } from '@/components/forms/FormDialog';
import { NumberField } from '@/components/forms/NumberField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { Banner } from '@/components/ui/Banner';
import { Chip, optionOf } from '@/components/ui/Chip';
import { Columns, Inline, Stack } from '@/components/ui/Stack';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { useUnavailableDays } from '@/hooks/requests';
import type { Roster } from '@/hooks/roster';
import { deleteShift, restoreShift, saveShift, type ShiftFields } from '@/hooks/shifts';
import type { Form } from '@/hooks/use-form';
import { toast } from '@/services/toast';
import type { Slot } from './roster-context';
import { useShiftForm, type ShiftValues } from './use-shift-form';

function AbsenceWarning({ memberId, ...times }: WallTimes & { memberId: string }) {
  const t = useT();
  const { timezone } = useFormat();
  const meetsAbsence = createAbsenceCheck(useUnavailableDays(rangeAround(times.date)).data ?? [], timezone);
  return (
    meetsAbsence({ memberId, ...spanAt(times, timezone) }) && (
      <Banner tone="warning" text={t('roster.absenceWarning')} />
    )
  );
}

/** A role is free text. Those in use are one tap away, which also keeps their spelling the same. */
function RoleField({ form, shifts }: { form: Form<ShiftValues>; shifts: Shift[] }) {
  const t = useT();
  const typed = useWatch({ control: form.control, name: 'roleLabel' });
  const roles = rolesOf(shifts);
  return (
    <Stack gap="xs">
      <TextField
        form={form}
        name="roleLabel"
        label={t('roster.role')}
        hint={roles.length === 0 ? t('roster.roleHint') : undefined}
      />
      <Inline wrap>
        {roles.map((role) => (
          <Chip
            key={role}
            label={role}
            selected={role === typed}
            onPress={() => form.setValue('roleLabel', role, { shouldDirty: true })}
          />
        ))}
      </Inline>
    </Stack>
  );
}

interface Props {
  slot: Slot;
  roster: Roster;
  templates: ChecklistTemplate[];
  onClose: () => void;
}

export function ShiftEditor({ slot, roster, templates, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const { shift } = slot;
  const { nearbyShifts, people } = roster;
  const about = ({ memberId, start }: ShiftFields) => ({
    name: nameOf(memberId),
    date: format.date(start, 'day'),
  });

  const form = useShiftForm(slot, nearbyShifts, async (fields) => {
    await saveShift(fields, t('roster.shiftOf', about(fields)), shift);
    onClose();
  });
  const [memberId, date, start, end] = useWatch({
    control: form.control,
    name: ['memberId', 'date', 'start', 'end'],
  });

  function remove(deleted: Shift): void {
    deleteShift(deleted, t('roster.deletionOf', about(deleted)));
    toast.show(t('roster.deleted'), {
      onUndo: () => restoreShift(deleted, t('roster.shiftOf', about(deleted))),
    });
    onClose();
  }

  const team = people.filter(({ id, status }) => status === 'active' || id === shift?.memberId);
  return (
    <FormDialog
      form={form}
      title={t(shift ? 'roster.edit' : 'roster.add')}
      actions={[shift && { label: t('common.delete'), kind: 'dangerText', onPress: () => remove(shift) }]}
      onClose={onClose}
    >
      <SelectField form={form} name="memberId" label={t('roster.employee')} options={team.map(optionOf)} />
      <DateField form={form} name="date" label={t('common.date')} />
      <Columns minWidth={110}>
        <TimeField form={form} name="start" label={t('roster.start')} />
        <TimeField
          form={form}
          name="end"
          label={t('roster.end')}
          hint={start && end && end < start ? t('roster.nextDay') : undefined}
        />
        <NumberField whole form={form} name="breakMin" label={t('roster.breakMinutes')} />
      </Columns>
      {memberId && date && start && end ? (
        <AbsenceWarning memberId={memberId} date={date} start={start} end={end} />
      ) : null}
      <RoleField form={form} shifts={nearbyShifts} />
      {templates.length > 0 && (
        <ChipsField
          multiple
          form={form}
          name="templateIds"
          label={t('roster.tasks')}
          options={templates.map(({ id, title }) => ({ value: id, label: title }))}
        />
      )}
      <TextField multiline form={form} name="note" label={t('common.note')} hint={t('roster.noteHint')} />
    </FormDialog>
  );
}

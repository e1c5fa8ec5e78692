import type { ChecklistTemplate } from '@shift/domain/api/checklists';
import type { Shift } from '@shift/domain/api/shifts';
import { Dialog } from '@/components/modals/Dialog';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';

interface Props {
  shift: Shift;
  templates: ChecklistTemplate[];
  onClose: () => void;
}

/** A shift for those who cannot change it. */
export function ShiftDetails({ shift, templates, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const tasks = templates.filter(({ id }) => shift.templateIds.includes(id));
  const facts = [
    { label: format.date(shift.date, 'long'), text: format.timeRange(shift.start, shift.end) },
    { label: t('roster.breakMinutes'), text: shift.breakMin > 0 && format.number(shift.breakMin) },
    { label: t('roster.role'), text: shift.roleLabel },
    { label: t('roster.tasks'), text: tasks.map(({ title }) => title).join('\n') },
    { label: t('common.note'), text: shift.note },
  ].filter(({ text }) => text);

  return (
    <Dialog
      title={nameOf(shift.memberId)}
      onClose={onClose}
      actions={[{ label: t('common.close'), onPress: onClose }]}
    >
      {facts.map(({ label, text }) => (
        <Stack key={label} gap="none">
          <Text variant="caption">{label}</Text>
          <Text>{text}</Text>
        </Stack>
      ))}
    </Dialog>
  );
}

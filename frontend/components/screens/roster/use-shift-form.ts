import type { Shift } from '@shift/domain/api/shifts';
import type { LocalDate, LocalTime } from '@shift/domain/calendar';
import { overlaps, shiftProblem, spanAt, wallTimesOf } from '@shift/domain/roster/shift';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useMe } from '@/hooks/session';
import type { ShiftFields } from '@/hooks/shifts';
import { refuse, useForm, type Form } from '@/hooks/use-form';
import type { Slot } from './roster-context';

export interface ShiftValues extends Pick<ShiftFields, 'roleLabel' | 'note' | 'templateIds'> {
  memberId: string | null;
  date: LocalDate | null;
  start: LocalTime | null;
  end: LocalTime | null;
  breakMin: number | null;
}

const FIRST_TIMES = { start: '09:00', end: '17:00' };

/** A new shift starts out like its member's last one. */
function lastShiftOf(
  memberId: string | null | undefined,
  date: LocalDate,
  shifts: Shift[],
): Shift | undefined {
  return shifts.filter((shift) => shift.memberId === memberId && shift.date <= date).at(-1);
}

function initialValues({ date, memberId, shift }: Slot, nearby: Shift[], timezone: string): ShiftValues {
  const model = shift ?? lastShiftOf(memberId, date, nearby);
  return {
    ...(model ? wallTimesOf(model, timezone) : FIRST_TIMES),
    date,
    memberId: memberId ?? null,
    breakMin: model?.breakMin ?? 0,
    roleLabel: model?.roleLabel ?? '',
    note: shift?.note ?? '',
    templateIds: shift?.templateIds ?? [],
  };
}

function filled<Value>(field: keyof ShiftValues, value: Value | null): Value {
  if (value === null) throw refuse(field, 'required');
  return value;
}

/** Checks the server's rules against the shifts at hand, so that a mistake also shows without a signal. */
export function useShiftForm(
  slot: Slot,
  nearby: Shift[],
  save: (fields: ShiftFields) => Promise<void>,
): Form<ShiftValues> {
  const { timezone } = useMe().business;

  function toFields({
    memberId,
    date,
    start,
    end,
    breakMin,
    roleLabel,
    ...details
  }: ShiftValues): ShiftFields {
    const fields = {
      ...details,
      memberId: filled('memberId', memberId),
      ...spanAt(
        { date: filled('date', date), start: filled('start', start), end: filled('end', end) },
        timezone,
        slot.shift,
      ),
      breakMin: breakMin ?? 0,
      roleLabel: roleLabel.trim(),
    };
    const problem = shiftProblem(fields);
    if (problem) throw refuse(problem.field, problem.code);
    const others = nearby.filter((other) => other.memberId === memberId && other.id !== slot.shift?.id);
    if (others.some((other) => overlaps(fields, other))) throw refuse('start', 'shift_overlap');
    return fields;
  }

  const form = useForm('POST /shifts', {
    initial: initialValues(slot, nearby, timezone),
    toBody: toFields,
    onSubmit: (_, values) => save(toFields(values)),
  });

  const chosenId = useWatch({ control: form.control, name: 'memberId' });
  const usualRole = (slot.shift ?? lastShiftOf(chosenId, slot.date, nearby))?.roleLabel ?? '';
  const { getFieldState, resetField } = form;
  useEffect(() => {
    if (!getFieldState('roleLabel').isDirty) resetField('roleLabel', { defaultValue: usualRole });
  }, [usualRole, getFieldState, resetField]);
  return form;
}

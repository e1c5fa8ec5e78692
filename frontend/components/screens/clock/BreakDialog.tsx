import type { Instant } from '@shift/domain/calendar';
import { breakFits, breakMinutesSoFar, type OpenEntry } from '@shift/domain/clock/state';
import { FormDialog } from '@/components/forms/FormDialog';
import { NumberField } from '@/components/forms/NumberField';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { refuse, useForm } from '@/hooks/use-form';
import { serverNow } from '@/services/client';

const USUAL_MINUTES = [15, 30, 45];

interface Props {
  entry: OpenEntry & { clockOut?: Instant | null };
  timezone?: string;
  submitLabel?: string;
  onSubmit: (breakMin: number) => unknown;
  onClose: () => void;
}

export function BreakDialog({ entry, timezone, submitLabel, onSubmit, onClose }: Props) {
  const { clockIn, clockOut = null, breakStartedAt } = entry;
  const t = useT();
  const format = useFormat(timezone);
  const form = useForm('PUT /timeentries/:id/break', {
    // A break that was left running says nothing of its real length, so none is suggested.
    initial: { breakMin: breakStartedAt ? null : entry.breakMin },
    onSubmit({ breakMin }) {
      if (!breakFits({ clockIn, clockOut, breakMin }, serverNow()))
        throw refuse('breakMin', 'break_too_long');
      return onSubmit(breakMin);
    },
  });
  const typed = form.watch('breakMin');

  return (
    <FormDialog form={form} title={t('clock.breakQuestion')} submitLabel={submitLabel} onClose={onClose}>
      {breakStartedAt ? (
        <Text color="muted">
          {t('clock.breakStillRunning', {
            time: format.time(breakStartedAt),
            duration: format.duration(breakMinutesSoFar(entry, serverNow())),
          })}
        </Text>
      ) : null}
      <NumberField
        whole
        form={form}
        name="breakMin"
        label={t('clock.breakMinutes')}
        hint={t('clock.breakHint')}
      />
      <Inline wrap>
        {USUAL_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={format.duration(minutes)}
            selected={typed === minutes}
            onPress={() => form.setValue('breakMin', minutes, { shouldValidate: true })}
          />
        ))}
      </Inline>
    </FormDialog>
  );
}

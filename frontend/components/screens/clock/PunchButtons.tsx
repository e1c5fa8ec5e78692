import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import type { Punching } from '@/hooks/use-punch';
import { BreakDialog } from './BreakDialog';
import { RealEndDialog } from './RealEndDialog';

interface Props {
  clock: Punching;
  /** On the blue card, which keeps to what is needed right now. */
  onBrand?: boolean;
}

export function PunchButtons({ clock, onBrand }: Props) {
  const { open, state, progress, isAtRest, pending, problem, punch } = clock;
  const t = useT();
  const { timezone } = useMe().business;
  const [question, ask] = useState<'breakMinutes' | 'realEnd' | null>(null);
  if (question && !open) ask(null);

  const tapping = (
    action: NonNullable<Punching['pending']>,
  ): Pick<ButtonProps, 'label' | 'onPress' | 'loading'> => ({
    label: t(pending === action && progress === 'locating' ? 'clock.locating' : `clock.actions.${action}`),
    onPress: () => punch(action),
    loading: pending === action,
  });
  const buttons: Record<Punching['state'], ButtonProps[]> = {
    out: [{ ...tapping('in'), icon: 'login' }],
    in: [
      { ...tapping('out'), icon: 'logout' },
      { ...tapping('startBreak'), icon: 'coffee-outline' },
    ],
    onBreak: [
      { ...tapping('endBreak'), icon: 'play' },
      { ...tapping('out'), icon: 'logout', onPress: () => ask('breakMinutes') },
    ],
    forgotten: [
      { label: t('clock.actions.settle'), icon: 'clock-edit-outline', onPress: () => ask('realEnd') },
    ],
  };
  const [mainKind, otherKind] = onBrand
    ? (['inverse', 'tonal'] as const)
    : (['primary', 'outlined'] as const);
  const isBusy = progress !== 'idle' || !isAtRest || clock.entries.isLoading;

  function clockOutAfterBreak(breakMin: number): void {
    ask(null);
    void punch('out', breakMin);
  }

  return (
    <>
      {buttons[state].map((button, index) => (
        <Button
          key={index}
          size={index === 0 ? 'large' : 'medium'}
          kind={index === 0 ? mainKind : otherKind}
          disabled={isBusy && !button.loading}
          {...button}
        />
      ))}
      {open && state !== 'forgotten' && (!onBrand || problem) && (
        <Button
          kind={onBrand ? otherKind : 'text'}
          size="small"
          label={t('clock.forgot')}
          disabled={isBusy}
          onPress={() => ask('realEnd')}
        />
      )}
      {open && question === 'breakMinutes' && (
        <BreakDialog
          entry={open}
          submitLabel={t('clock.actions.out')}
          onSubmit={clockOutAfterBreak}
          onClose={() => ask(null)}
        />
      )}
      {open && question === 'realEnd' && (
        <RealEndDialog open={open} timezone={timezone} onSubmit={clock.settle} onClose={() => ask(null)} />
      )}
    </>
  );
}

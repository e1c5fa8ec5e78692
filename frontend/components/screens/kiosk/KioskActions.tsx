import type { StatedEnd } from '@shift/domain/api/clock';
import { isPin } from '@shift/domain/clock/pin';
import { clockStateOf, type OpenEntry } from '@shift/domain/clock/state';
import { StyleSheet } from 'react-native';
import { BreakDialog } from '@/components/screens/clock/BreakDialog';
import { RealEndDialog } from '@/components/screens/clock/RealEndDialog';
import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Stack';
import { useT } from '@/hooks/i18n';
import { useNow } from '@/hooks/now';
import type { KioskTurn } from '@/hooks/use-kiosk-turn';

interface Props {
  turn: KioskTurn;
  open: OpenEntry | null;
  timezone: string;
}

export function KioskActions({ turn: { pin, isPending, question, ask, act }, open, timezone }: Props) {
  const t = useT();
  const state = clockStateOf(open, useNow());
  const isAtWork = state === 'in' || state === 'onBreak';
  const isWaiting = !isPin(pin) || isPending;
  const breakAction = state === 'onBreak' ? 'endBreak' : 'startBreak';

  function settle(end: StatedEnd): void {
    if (question === 'realEndThenIn') act({ type: 'settle', ...end }, { type: 'in' });
    else act({ type: 'settle', ...end });
  }

  return (
    <Stack gap="s">
      <Inline align="stretch">
        <Button
          kind="inverse"
          size="large"
          icon="login"
          label={t('kiosk.in')}
          disabled={isWaiting || isAtWork}
          onPress={() => act({ type: 'in' })}
          style={styles.half}
        />
        <Button
          kind="inverse"
          size="large"
          icon="logout"
          label={t('kiosk.out')}
          disabled={isWaiting || !open}
          onPress={() => act({ type: 'out' })}
          style={styles.half}
        />
      </Inline>
      {isAtWork && (
        <>
          <Button
            kind="inverse"
            icon="coffee-outline"
            label={t(`clock.actions.${breakAction}`)}
            disabled={isWaiting}
            onPress={() => act({ type: breakAction })}
          />
          <Inline align="stretch">
            <Button
              kind="primary"
              size="small"
              label={t('clock.forgot')}
              disabled={isWaiting}
              onPress={() => ask('realEnd')}
              style={styles.half}
            />
            <Button
              kind="primary"
              size="small"
              label={t('kiosk.outWithBreak')}
              disabled={isWaiting}
              onPress={() => ask('breakMinutes')}
              style={styles.half}
            />
          </Inline>
        </>
      )}
      {open && question === 'breakMinutes' && (
        <BreakDialog
          entry={open}
          timezone={timezone}
          submitLabel={t('clock.actions.out')}
          onSubmit={(breakMin) => act({ type: 'out', breakMin })}
          onClose={() => ask(null)}
        />
      )}
      {open && (question === 'realEnd' || question === 'realEndThenIn') && (
        <RealEndDialog open={open} timezone={timezone} onSubmit={settle} onClose={() => ask(null)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});

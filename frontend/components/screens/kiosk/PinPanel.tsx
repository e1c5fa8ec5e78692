import type { KioskBoard, KioskMember } from '@shift/domain/api/kiosk';
import { lockMinutesLeft } from '@shift/domain/clock/pin';
import { DEMO_PIN } from '@shift/domain/demo';
import { StyleSheet } from 'react-native';
import { ClockStatus } from '@/components/screens/clock/ClockStatus';
import { Banner } from '@/components/ui/Banner';
import { Keypad, type KeypadKey } from '@/components/ui/Keypad';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useNow } from '@/hooks/now';
import { useKioskTurn, type KioskTurn } from '@/hooks/use-kiosk-turn';
import { useTimeout } from '@/hooks/use-timeout';
import { errorText } from '@/services/error-text';
import { KioskActions } from './KioskActions';
import { Panel, ReceiptPanel } from './Panel';
import { PinDots } from './PinDots';

/** How long the panel waits before it frees the kiosk, and forgets a PIN that was left standing. */
function patienceMs({ receipt, question, isPending }: KioskTurn): number {
  if (receipt) return 3000;
  return question || isPending ? 90_000 : 20_000;
}

function afterKey(pin: string, key: KeypadKey): string {
  if (key === 'clear') return '';
  return key === 'backspace' ? pin.slice(0, -1) : pin + key;
}

interface Props extends Pick<KioskBoard, 'business'> {
  member: KioskMember;
  onDone: () => void;
}

export function PinPanel({ member, business: { timezone, isDemo }, onDone }: Props) {
  const t = useT();
  const turn = useKioskTurn(member.id);
  const minutes = lockMinutesLeft(member.lockedUntil, useNow(1000));
  useTimeout(onDone, patienceMs(turn), turn.pin);

  if (turn.receipt)
    return <ReceiptPanel {...turn.receipt} name={member.name} timezone={timezone} onClose={onDone} />;

  const barred = member.hasPin ? minutes > 0 && t('errors.pin_locked', { minutes }) : t('errors.no_pin');
  const problem = barred || (turn.error && errorText(turn.error));

  return (
    <Panel onClose={onDone}>
      <Stack gap="xs" align="center">
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          color="onBrand"
          align="center"
          numberOfLines={2}
          style={styles.name}
        >
          {member.name}
        </Text>
        <ClockStatus open={member.open} timezone={timezone} />
      </Stack>
      <Stack justify="center" style={styles.prompt}>
        {problem || turn.isUnanswered ? (
          <Banner tone={problem ? 'danger' : 'warning'} text={problem || t('clock.unanswered')} />
        ) : (
          <>
            <Text color="onBrand" align="center">
              {isDemo ? t('kiosk.enterDemoPin', { pin: DEMO_PIN }) : t('kiosk.enterPin')}
            </Text>
            <PinDots filled={turn.pin.length} />
          </>
        )}
      </Stack>
      <Keypad
        onBrand
        corner="clear"
        disabled={Boolean(barred || turn.question) || turn.isPending}
        onKey={(key) => turn.type((pin) => afterKey(pin, key))}
      />
      <KioskActions turn={turn} open={member.open} timezone={timezone} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  name: { marginHorizontal: SPACE.xxl },
  // As high as a message of two lines, so that the keys stay under the finger.
  prompt: { minHeight: 76 },
});

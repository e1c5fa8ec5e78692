import type { KioskMember } from '@shift/domain/api/kiosk';
import { lockMinutesLeft } from '@shift/domain/clock/pin';
import { clockStateOf } from '@shift/domain/clock/state';
import { StyleSheet } from 'react-native';
import { STATE_TONES } from '@/components/screens/clock/ClockStatus';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useNow } from '@/hooks/now';

export const TILE_HEIGHT = 156;

interface Props {
  member: KioskMember;
  isChosen: boolean;
  onPress: () => void;
}

export function StaffTile({ member, isChosen, onPress }: Props) {
  const t = useT();
  const now = useNow(5000);
  const state = clockStateOf(member.open, now);
  return (
    <Card selected={isChosen} onPress={onPress} style={styles.tile}>
      <Avatar name={member.name} size={64} />
      <Text variant="strong" align="center" numberOfLines={2}>
        {member.name}
      </Text>
      {lockMinutesLeft(member.lockedUntil, now) > 0 ? (
        <Tag tone="danger" label={t('kiosk.locked')} />
      ) : (
        state !== 'out' && <Tag tone={STATE_TONES[state]} label={t(`clock.states.${state}`)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: TILE_HEIGHT, alignItems: 'center', gap: 6, paddingHorizontal: SPACE.s },
});

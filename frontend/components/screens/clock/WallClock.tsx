import { wallClock } from '@shift/domain/calendar';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/i18n';
import { useNow } from '@/hooks/now';

/** The time that a punch would get: the server's, in the business's timezone. */
export function WallClock() {
  const format = useFormat();
  const now = useNow(1000);
  return (
    <>
      <Text role="timer" variant="display" maxFontSizeMultiplier={1.4} style={styles.digits}>
        {wallClock(now, format.timezone).split('T')[1]}
      </Text>
      <Text color="muted" align="center">
        {format.date(now, 'full')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});

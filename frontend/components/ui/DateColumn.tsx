import type { LocalDate } from '@shift/domain/calendar';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/i18n';
import { Text } from './Text';

export const DATE_COLUMN_WIDTH = 40;

/** The day of the month over its weekday, at the left of a row. */
export function DateColumn({ date }: { date: LocalDate }) {
  const format = useFormat();
  return (
    <View style={styles.column}>
      <Text variant="title" style={styles.day}>
        {Number(date.slice(8))}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {format.weekday(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: DATE_COLUMN_WIDTH, alignItems: 'center' },
  day: { lineHeight: 22 },
});

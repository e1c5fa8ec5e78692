import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';

/** The line under a field: its error, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }) {
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'danger' : 'muted'}
      style={styles.note}
    >
      {error ?? hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});

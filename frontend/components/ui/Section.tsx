import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Button } from './Button';
import { Text } from './Text';

export interface SectionHeading {
  title: string;
  /** Grey text at the right, such as a total. */
  note?: string;
  action?: { label: string; onPress: () => unknown };
}

export function SectionHeader({ title, note, action }: SectionHeading) {
  return (
    <View style={styles.header}>
      <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.title}>
        {title}
      </Text>
      {note ? (
        <Text variant="label" color="muted">
          {note}
        </Text>
      ) : null}
      {action && <Button kind="text" size="small" style={styles.action} {...action} />}
    </View>
  );
}

export function Section({ children, ...heading }: SectionHeading & { children: ReactNode }) {
  return (
    <View>
      <SectionHeader {...heading} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingBottom: SPACE.s,
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
  // A full-sized target that takes no more height than the title.
  action: { marginVertical: -SPACE.m, paddingHorizontal: SPACE.xs, marginRight: -SPACE.xs, maxWidth: '65%' },
  content: { gap: SPACE.m },
});

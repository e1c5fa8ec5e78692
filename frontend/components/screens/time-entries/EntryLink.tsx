import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';

export function openEntry(id: string): void {
  router.push(`/time-entries/${id}`);
}

/** An entry's times, which open its page. */
export function EntryLink({ id, label, isVoided }: { id: string; label: string; isVoided?: boolean }) {
  const t = useT();
  return (
    <Touchable
      aria-label={isVoided ? `${label}, ${t('time.status.voided')}` : label}
      onPress={() => openEntry(id)}
      style={styles.link}
    >
      {isVoided ? (
        <Text variant="caption" style={styles.voided}>
          {label}
        </Text>
      ) : (
        <Pill label={label} />
      )}
    </Touchable>
  );
}

export function EntryLinks({ children }: { children: ReactNode }) {
  return <View style={styles.links}>{children}</View>;
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACE.xs },
  link: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center', borderRadius: RADIUS.s },
  voided: { textDecorationLine: 'line-through' },
});

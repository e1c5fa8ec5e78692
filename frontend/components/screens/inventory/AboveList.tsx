import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';

/** Stays in place while the list under it scrolls. */
export function AboveList({ children }: { children: ReactNode }) {
  return (
    <Stack gap="s" style={styles.above}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
});

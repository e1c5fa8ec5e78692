import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { useHasColumns } from '@/hooks/layout';

/** Each `Half` inside is a column where there is room. On a phone they follow each other. */
export function Halves({ children }: { children: ReactNode }) {
  return (
    <Stack gap="l" style={useHasColumns() && styles.sideBySide}>
      {children}
    </Stack>
  );
}

export function Half({ children }: { children: ReactNode }) {
  return (
    <Stack gap="l" grow={useHasColumns()}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});

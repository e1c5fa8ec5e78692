import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';

/** Fields in an outline, with the legend on its border. `Columns` inside it puts fields side by side. */
export function FieldGroup({ title, children }: { title: string; children: ReactNode }) {
  const { colors } = useTheme();
  const ground = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.group, ground]}>
      <View style={[styles.legend, ground]}>
        <Text role="heading" aria-level={2} variant="label" color="primary">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    marginTop: SPACE.m,
    padding: SPACE.l,
    paddingTop: 0,
    gap: SPACE.l,
    borderWidth: 1,
    borderRadius: RADIUS.m,
  },
  legend: {
    alignSelf: 'flex-start',
    marginTop: -SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.m,
  },
});

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ComponentProps } from 'react';
import type { Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';

/** Write names out in full: the web build keeps only the icons whose names it finds in the source. */
export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

export const Icon = memo(function Icon({ name, size = 22, color = 'muted' }: Props) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
});

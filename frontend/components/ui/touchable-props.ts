import type { Ref } from 'react';
import type { View, ViewProps } from 'react-native';

export interface TouchableProps extends ViewProps {
  onPress: () => unknown;
  disabled?: boolean;
  /** Shows `aria-label` under a resting mouse, for a button without words. */
  hasTooltip?: boolean;
  ref?: Ref<View>;
}

import type { KeyboardEvent, MouseEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { THEMES } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import type { TouchableProps } from './touchable-props';

// An image lies over any background colour, and unlike a pseudo-element it needs no layout.
const shadeOf = (color: string): string =>
  `background-image: linear-gradient(${color}, ${color}); background-repeat: no-repeat`;
const shades = document.head.appendChild(document.createElement('style'));
for (const [theme, { colors }] of Object.entries(THEMES)) {
  shades.append(`
    @media (hover: hover) { [data-shade=${theme}]:hover { ${shadeOf(colors.hovered)} } }
    [data-shade=${theme}]:active { ${shadeOf(colors.pressed)} }`);
}

/** The browser does this for a button, but not for a checkbox, a switch or a radio button. */
function pressByKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' && event.key !== 'Enter') return;
  event.preventDefault();
  event.stopPropagation();
  if (!event.repeat) event.currentTarget.click();
}

function showTooltip({ currentTarget }: MouseEvent<HTMLElement>): void {
  currentTarget.title = currentTarget.getAttribute('aria-label') ?? '';
}

/** The browser shades it. A `Pressable` would render for the press, the focus and the release, all before the click. */
export function Touchable({
  onPress,
  disabled,
  hasTooltip,
  style,
  role = 'button',
  ...rest
}: TouchableProps) {
  const { isDark } = useTheme();
  const forTheWeb = {
    dataSet: disabled ? undefined : { shade: isDark ? 'dark' : 'light' },
    onKeyDown: role === 'button' ? undefined : pressByKey,
    onMouseEnter: hasTooltip ? showTooltip : undefined,
    onClick(event: MouseEvent): void {
      event.stopPropagation();
      if (!disabled) onPress();
    },
  };
  return (
    <View
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[styles.touchable, !disabled && styles.enabled, style]}
      {...forTheWeb}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // The focus ring lies inside, where no card or scroller cuts it off. Two quick taps do not zoom.
  touchable: { outlineOffset: -2, touchAction: 'manipulation' },
  enabled: { cursor: 'pointer' },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

function layoutOf({ gap = 'none', align, justify, grow }: Props): StyleProp<ViewStyle> {
  return [
    gaps[gap],
    align && { alignItems: align },
    justify && { justifyContent: justify },
    grow && styles.grow,
  ];
}

/** Children one below the other. */
export function Stack({ gap = 'm', align, justify, grow, style, ...rest }: Props) {
  return <View style={[layoutOf({ gap, align, justify, grow }), style]} {...rest} />;
}

/** Children side by side. */
export function Inline({
  gap = 's',
  align,
  justify,
  grow,
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }) {
  return (
    <View
      style={[styles.inline, wrap && styles.wrap, layoutOf({ gap, align, justify, grow }), style]}
      {...rest}
    />
  );
}

/** Equal columns, which wrap when one would get narrower than `minWidth`. */
export function Columns({
  minWidth = 300,
  gap = 'm',
  children,
}: {
  minWidth?: number;
  gap?: keyof typeof SPACE;
  children: ReactNode;
}) {
  return (
    <Inline wrap gap={gap} align="stretch">
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis: minWidth }]}>{child}</View>,
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});

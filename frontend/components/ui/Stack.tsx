import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

function layoutOf({ gap = 'none', align, justify, grow }: Props): ViewStyle {
  return {
    gap: gap === 'none' ? 0 : SPACE[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
}

/** Children one below the other. */
export function Stack({ gap = 'm', align, justify, grow, style, ...rest }: Props) {
  return <View style={[layoutOf({ gap, align, justify, grow }), style]} {...rest} />;
}

/** Children side by side. */
export function Inline({
  gap = 's',
  align = 'center',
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
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_SHADOW, RADIUS, SPACE, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';

interface Props {
  title?: string;
  subtitle?: string | null;
  /** Beside the title, such as a `Tag`. */
  tag?: ReactNode;
  icon?: IconName;
  iconColor?: keyof Colors;
  /** An `Avatar` or a `DateColumn`. */
  left?: ReactNode;
  /** What only shows something. Text is set in bold. */
  right?: ReactNode;
  /** Buttons. They stand beside the part that `onPress` covers, because buttons must not nest. */
  actions?: ReactNode;
  /** Under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  struck?: boolean;
  /** With a blue border, as for today. */
  highlighted?: boolean;
  accessibilityLabel?: string;
}

export function Row(props: Props) {
  const {
    title,
    subtitle,
    tag,
    icon,
    iconColor = 'primary',
    left,
    right,
    actions,
    children,
    onPress,
    checked,
  } = props;
  const { colors } = useTheme();
  const isCheckbox = checked !== undefined;
  const bodyStyle = [styles.body, actions ? styles.beforeActions : null];

  const heading = title ? (
    <Text
      variant="strong"
      numberOfLines={2}
      color={props.struck ? 'muted' : 'text'}
      style={[styles.title, props.struck && styles.struck]}
    >
      {title}
    </Text>
  ) : null;
  const body = (
    <>
      {isCheckbox && (
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={checked ? 'primary' : 'muted'}
        />
      )}
      {icon && <Icon name={icon} size={24} color={iconColor} />}
      {left}
      <View style={styles.texts}>
        {tag ? (
          <View style={styles.titleLine}>
            {heading}
            {tag}
          </View>
        ) : (
          heading
        )}
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </View>
      {right ? (
        <View style={styles.right}>
          {typeof right === 'string' ? (
            <Text variant="strong" align="right">
              {right}
            </Text>
          ) : (
            right
          )}
        </View>
      ) : null}
      {props.chevron && <Icon name="chevron-right" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={checked}
          aria-label={props.accessibilityLabel}
          onPress={onPress}
          style={bodyStyle}
        >
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
      {props.highlighted && <View style={[styles.highlight, { borderColor: colors.primary }]} />}
    </View>
  );
}

/** A few rows in one card, with lines between them. Many rows belong in a `List`. */
export function Rows({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.divider }}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: SPACE.s,
  },
  beforeActions: { paddingRight: SPACE.xs },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  right: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingRight: SPACE.s },
  highlight: {
    ...StyleSheet.absoluteFillObject,
    borderWidth: 2,
    borderRadius: RADIUS.m,
    pointerEvents: 'none',
  },
  card: { borderRadius: RADIUS.m, overflow: 'hidden', boxShadow: CARD_SHADOW },
});

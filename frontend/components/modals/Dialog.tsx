import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { present, type Optional } from '@/components/ui/optional';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { CurrentToast } from './ToastHost';

export interface DialogProps {
  title: string;
  onClose: () => void;
  /** The last one is the main action, and the others are plain unless they name a `kind`. */
  actions?: readonly Optional<ButtonProps>[];
  /** The content scrolls by itself, and reaches the dialog's edges. */
  bare?: boolean;
  /** Above the buttons, where it shows however far the content is scrolled. */
  notice?: ReactNode;
  children?: ReactNode;
}

/** Open for as long as it is mounted: `{isOpen && <Dialog … />}`. */
export function Dialog({ title, onClose, actions, bare, notice, children }: DialogProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const buttons = present(actions);
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.backdrop, { backgroundColor: colors.scrim, paddingTop: top }]}
    >
      {/* A browser would focus the first field, and open the keyboard unasked. */}
      <View tabIndex={-1} style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </Text>
        {bare ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setNeeded(height)}
            style={[styles.scroller, { borderColor: needed > room ? colors.border : colors.surface }]}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {notice ? <View style={styles.content}>{notice}</View> : null}
        <View style={styles.actions}>
          {buttons.map((button, index) => (
            <Button key={button.label} kind={index === buttons.length - 1 ? 'primary' : 'text'} {...button} />
          ))}
        </View>
      </View>
      {/* On a phone, a dialog is a window of its own, which covers the app's toast. */}
      {Platform.OS !== 'web' && <CurrentToast />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center' },
  dialog: {
    zIndex: 1,
    width: '90%',
    maxWidth: 560,
    maxHeight: '88%',
    borderRadius: RADIUS.xl,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  title: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.xl, paddingBottom: SPACE.s },
  // Its lines show when there is more to scroll to.
  scroller: { flexGrow: 0, borderTopWidth: 1, borderBottomWidth: 1 },
  content: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xs, gap: SPACE.m },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.s,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.l,
  },
});

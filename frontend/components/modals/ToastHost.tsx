import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, RAISED_SHADOW, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';
import { useStoreInTransition } from '@/hooks/use-store-in-transition';
import { toast, TOAST_MS, toastStore, type Toast } from '@/services/toast';

/** Errors take longer to read. */
const ERROR_SHOWN_MS = 7000;

const useCurrentToast = (): Toast | null => useStoreInTransition(toastStore, ({ current }) => current);

export function ToastHost() {
  const current = useCurrentToast();
  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.text);
    const timer = setTimeout(toast.hide, current.isError ? ERROR_SHOWN_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [current]);
  return <CurrentToast />;
}

export function CurrentToast() {
  const t = useT();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const current = useCurrentToast();
  const ink = current?.isError ? 'onBrand' : 'surface';

  function undo(): void {
    toast.hide();
    current?.onUndo?.();
  }

  return (
    <View role="status" style={[styles.holder, { top: top + SPACE.xs }]}>
      {current && (
        <View style={[styles.toast, { backgroundColor: current.isError ? colors.alert : colors.text }]}>
          <Text color={ink} style={styles.text}>
            {current.text}
          </Text>
          {current.onUndo && (
            <Touchable onPress={undo} style={styles.button}>
              <Text variant="strong" color={ink}>
                {t('common.undo')}
              </Text>
            </Touchable>
          )}
          <Touchable aria-label={t('common.dismiss')} onPress={toast.hide} style={styles.button}>
            <Icon name="close" size={20} color={ink} />
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  holder: {
    position: 'absolute',
    zIndex: 2,
    // Over the app bar, so that it hides none of the page, and clear of the way back.
    left: TOUCH_SIZE + SPACE.s,
    right: SPACE.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.m,
    boxShadow: RAISED_SHADOW,
  },
  text: { flex: 1, paddingVertical: SPACE.m },
  button: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

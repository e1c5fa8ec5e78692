import { PIN_LENGTH } from '@shift/domain/clock/pin';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';

export function PinDots({ filled }: { filled: number }) {
  const t = useT();
  const { onBrand } = useTheme().colors;
  return (
    <Inline
      accessible
      role="progressbar"
      aria-label={t('kiosk.pin')}
      aria-valuemin={0}
      aria-valuemax={PIN_LENGTH}
      aria-valuenow={filled}
      gap="l"
      justify="center"
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { borderColor: onBrand }, index < filled && { backgroundColor: onBrand }]}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  dot: { width: 18, height: 18, borderWidth: 2, borderRadius: RADIUS.pill },
});

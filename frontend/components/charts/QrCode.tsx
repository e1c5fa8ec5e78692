import { View } from 'react-native';
import QrSvg from 'react-native-qrcode-svg';

/** Black on white in both themes, as cameras expect it. */
export function QrCode({ value, size, label }: { value: string; size: number; label: string }) {
  return (
    <View accessible role="img" aria-label={label}>
      <QrSvg value={value} size={size} quietZone={20} />
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lazyPart } from '@/components/ui/lazy-part';

export const BarChart = lazyPart(async () => ({ default: (await import('./drawings')).BarChart }));
export const QrCode = lazyPart(async () => ({ default: (await import('./drawings')).QrCode }));
export const StockPlot = lazyPart(async () => ({ default: (await import('./drawings')).StockPlot }));

interface Props {
  /** What a screen reader says in place of the picture. */
  label: string;
  height: number;
  children: (width: number) => ReactNode;
}

/** Keeps a chart's room free while its library loads, and tells the chart its width. */
export function ChartFrame({ label, height, children }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="figure"
      aria-label={label}
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});

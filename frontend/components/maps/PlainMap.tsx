import { centreOf, movedBy, offsetFrom, type Point } from '@shift/domain/clock/places';
import { useState } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, G, Path, Pattern, Rect, Text } from 'react-native-svg';
import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import {
  boundsOf,
  colorOf,
  DOT_RADIUS_PX,
  FILL_OPACITY,
  GRID_PX,
  isLabelOnLeft,
  MARGIN_PX,
  PIN_PATH,
  type Scene,
} from './scene';

/** The fence and the fixes to scale, on a grid in place of streets. */
export function PlainMap(scene: Scene) {
  const { fence, fixes, onMovePin } = scene;
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const bounds = boundsOf(scene);
  const centre = centreOf(bounds);
  const reach = offsetFrom(centre, bounds.northEast);
  const pxPerM = Math.min((width / 2 - MARGIN_PX) / reach.east, (height / 2 - MARGIN_PX) / reach.north);

  function placedAt(point: Point): string {
    const { east, north } = offsetFrom(centre, point);
    return `translate(${width / 2 + east * pxPerM} ${height / 2 - north * pxPerM})`;
  }

  function movePin({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    onMovePin?.(
      movedBy(centre, { east: (locationX - width / 2) / pxPerM, north: (height / 2 - locationY) / pxPerM }),
    );
  }

  return (
    <Pressable
      accessible={false}
      disabled={!onMovePin}
      onPress={movePin}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      {pxPerM > 0 && (
        <Svg width={width} height={height} pointerEvents="none">
          <Defs>
            <Pattern id="grid" width={GRID_PX} height={GRID_PX} patternUnits="userSpaceOnUse">
              <Path d={`M${GRID_PX} 0H0V${GRID_PX}`} fill="none" stroke={colors.border} />
            </Pattern>
          </Defs>
          <Rect width={width} height={height} fill="url(#grid)" />
          <G transform={placedAt(fence)}>
            <Circle
              r={fence.radiusM * pxPerM}
              fill={colors.accent}
              fillOpacity={FILL_OPACITY}
              stroke={colors.accent}
              strokeWidth={2}
            />
            <Path
              d={PIN_PATH}
              transform="scale(1.5) translate(-12 -22)"
              fill={colors.primary}
              fillRule="evenodd"
            />
          </G>
          {fixes.map((fix, index) => (
            <G key={index} transform={placedAt(fix)} fill={colorOf(fix, colors)}>
              <Circle r={(fix.accuracyM ?? 0) * pxPerM} fillOpacity={FILL_OPACITY} />
              <Circle r={DOT_RADIUS_PX} stroke={colors.surface} strokeWidth={3} />
              <Text
                x={(isLabelOnLeft(fix, scene) ? -2 : 2) * DOT_RADIUS_PX}
                alignmentBaseline="central"
                textAnchor={isLabelOnLeft(fix, scene) ? 'end' : 'start'}
                fontFamily={FONTS.bold}
              >
                {fix.label}
              </Text>
            </G>
          ))}
        </Svg>
      )}
    </Pressable>
  );
}

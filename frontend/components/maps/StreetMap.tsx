import { centreOf, type Point } from '@shift/domain/clock/places';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
import { useTheme } from '@/hooks/theme';
import { boundsOf, colorOf, FILL_OPACITY, type Scene } from './scene';

const ROOM_AROUND = 1.5;

const coordinateOf = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const translucent = (hex: string): string => hex + Math.round(FILL_OPACITY * 255).toString(16);

function regionOf(scene: Scene): Region {
  const bounds = boundsOf(scene);
  return {
    ...coordinateOf(centreOf(bounds)),
    // Apple's map throws on a region that is larger than the world.
    latitudeDelta: Math.min(180, (bounds.northEast.lat - bounds.southWest.lat) * ROOM_AROUND),
    longitudeDelta: Math.min(360, (bounds.northEast.lng - bounds.southWest.lng) * ROOM_AROUND),
  };
}

export function StreetMap(scene: Scene) {
  const { fence, fixes, onMovePin } = scene;
  const { colors, isDark } = useTheme();
  const isEditable = onMovePin !== undefined;
  const movePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onMovePin?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={regionOf(scene)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={movePin}
    >
      <Circle
        center={coordinateOf(fence)}
        radius={fence.radiusM}
        strokeWidth={2}
        strokeColor={colors.accent}
        fillColor={translucent(colors.accent)}
      />
      <Marker
        coordinate={coordinateOf(fence)}
        pinColor={colors.brand}
        draggable={isEditable}
        onDragEnd={movePin}
      />
      {fixes.map((fix, index) => (
        <Fragment key={index}>
          <Circle
            center={coordinateOf(fix)}
            radius={fix.accuracyM ?? 0}
            strokeColor="transparent"
            fillColor={translucent(colorOf(fix, colors))}
          />
          <Marker coordinate={coordinateOf(fix)} pinColor={colorOf(fix, colors)} title={fix.label} />
        </Fragment>
      ))}
    </MapView>
  );
}

import 'leaflet/dist/leaflet.css';
import { divIcon, type DivIcon, type LatLng, type Marker as LeafletMarker } from 'leaflet';
import { Fragment, useEffect, useMemo, type CSSProperties } from 'react';
import {
  AttributionControl,
  Circle,
  CircleMarker,
  MapContainer,
  Marker,
  Pane,
  ScaleControl,
  TileLayer,
  Tooltip,
  useMapEvent,
  ZoomControl,
} from 'react-leaflet';
import { FONTS, TOUCH_SIZE } from '@/constants/theme';
import { useServerConfig } from '@/hooks/config';
import { useT } from '@/hooks/i18n';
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

const TILE_CREDIT = '© OpenStreetMap contributors';

function pinIcon(color: string): DivIcon {
  return divIcon({
    className: '',
    html: `<svg viewBox="-3 -8 30 30" aria-hidden="true"><path d="${PIN_PATH}" fill="${color}" fill-rule="evenodd"/></svg>`,
    iconSize: [TOUCH_SIZE, TOUCH_SIZE],
    iconAnchor: [TOUCH_SIZE / 2, TOUCH_SIZE],
  });
}

function gridOf(color: string): CSSProperties {
  const line = `${color}55 1px, transparent 1px`;
  return {
    height: '100%',
    backgroundImage: `linear-gradient(${line}), linear-gradient(90deg, ${line})`,
    backgroundSize: `${GRID_PX}px ${GRID_PX}px`,
  };
}

function Layers(scene: Scene) {
  const { fence, fixes, onMovePin } = scene;
  const t = useT();
  const { colors } = useTheme();
  const pin = useMemo(() => pinIcon(colors.primary), [colors.primary]);
  const centre = useMemo(() => ({ lat: fence.lat, lng: fence.lng }), [fence.lat, fence.lng]);

  const movePin = (to: LatLng): void => onMovePin?.({ lat: to.lat, lng: to.wrap().lng });
  const map = useMapEvent('click', (event) => movePin(event.latlng));

  const { southWest, northEast } = boundsOf(scene);
  useEffect(() => {
    // An observer also reports the size that it finds at the start.
    const observer = new ResizeObserver(() => {
      if (map.invalidateSize().getSize().x === 0) return;
      map.fitBounds(
        [
          [southWest.lat, southWest.lng],
          [northEast.lat, northEast.lng],
        ],
        { padding: [MARGIN_PX, MARGIN_PX], animate: false },
      );
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, southWest.lat, southWest.lng, northEast.lat, northEast.lng]);

  return (
    <>
      <Circle
        center={centre}
        radius={fence.radiusM}
        interactive={false}
        pathOptions={{ color: colors.accent, weight: 2, fillOpacity: FILL_OPACITY }}
      />
      <Marker
        position={centre}
        icon={pin}
        title={t('map.pin')}
        keyboard={false}
        interactive={Boolean(onMovePin)}
        draggable={Boolean(onMovePin)}
        eventHandlers={{ dragend: (event) => movePin((event.target as LeafletMarker).getLatLng()) }}
      />
      <Pane name="fixes" style={ABOVE_THE_PIN}>
        {fixes.map((fix, index) => (
          <Fragment key={index}>
            <Circle
              center={fix}
              radius={fix.accuracyM ?? 0}
              interactive={false}
              pathOptions={{ stroke: false, fillColor: colorOf(fix, colors), fillOpacity: FILL_OPACITY }}
            />
            <CircleMarker
              center={fix}
              radius={DOT_RADIUS_PX}
              interactive={false}
              pathOptions={{ color: colors.surface, fillColor: colorOf(fix, colors), fillOpacity: 1 }}
            >
              {fix.label ? (
                <Tooltip
                  permanent
                  direction={isLabelOnLeft(fix, scene) ? 'left' : 'right'}
                  offset={[isLabelOnLeft(fix, scene) ? -DOT_RADIUS_PX : DOT_RADIUS_PX, 0]}
                >
                  {fix.label}
                </Tooltip>
              ) : null}
            </CircleMarker>
          </Fragment>
        ))}
      </Pane>
    </>
  );
}

export default function LeafletMap(scene: Scene) {
  const t = useT();
  const { colors } = useTheme();
  const tileUrl = useServerConfig().data?.mapTileUrl;
  const isEditable = scene.onMovePin !== undefined;

  return (
    <div role="group" aria-label={t('map.title')} style={gridOf(colors.border)}>
      <MapContainer
        center={scene.fence}
        zoom={16}
        maxZoom={19}
        zoomSnap={0}
        zoomAnimation={false}
        zoomControl={false}
        attributionControl={false}
        scrollWheelZoom={false}
        doubleClickZoom={false}
        boxZoom={false}
        dragging={isEditable}
        touchZoom={isEditable}
        // Its handler focuses the map on a press, which scrolls the page from under a dragged pin.
        keyboard={false}
        style={CANVAS}
      >
        {tileUrl ? (
          <>
            <TileLayer url={tileUrl} maxZoom={19} attribution={TILE_CREDIT} />
            <AttributionControl prefix={false} />
          </>
        ) : null}
        {isEditable && (
          <ZoomControl position="topright" zoomInTitle={t('map.zoomIn')} zoomOutTitle={t('map.zoomOut')} />
        )}
        <ScaleControl imperial={false} />
        <Layers {...scene} />
      </MapContainer>
    </div>
  );
}

const CANVAS: CSSProperties = { height: '100%', background: 'none', fontFamily: FONTS.semiBold };
const ABOVE_THE_PIN: CSSProperties = { zIndex: 620 };

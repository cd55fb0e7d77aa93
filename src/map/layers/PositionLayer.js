import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { createGeoJsonSource, createPointFeature } from '../../geo/geoJson.js';
import { getMetresPerPixel } from '../../geo/mercator.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { useNow } from '../../ui/useNow.js';
import { selectHeading, selectPosition } from '../location/locationSlice.js';
import { selectLiveBearing } from '../mapSlice.js';
import { LayerGroup } from './LayerGroup.js';

const MAX_ZOOM = 22;
const STALE_AGE_MS = 60_000;

const ACCURACY_LAYERS = [
  {
    id: 'accuracy',
    level: 'area',
    type: 'circle',
    paint: {
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        0,
        MAX_ZOOM,
        ['get', 'radiusPx'],
      ],
      'circle-color': colors.primary,
      'circle-opacity': 0.16,
    },
  },
];

export function createAccuracyGroup(position) {
  const radiusPx = position.accuracy / getMetresPerPixel(position.lat, MAX_ZOOM);
  return {
    id: 'position',
    source: createGeoJsonSource([createPointFeature(position, { radiusPx })]),
    layers: ACCURACY_LAYERS,
  };
}

function PositionDot({ timestampMs }) {
  const heading = useSelector(selectHeading);
  const mapBearing = useSelector(selectLiveBearing);
  const isStale = useNow(10_000) - timestampMs > STALE_AGE_MS;
  return (
    <View aria-label="Your position" style={styles.marker}>
      <View style={{ transform: [{ rotate: `${(heading ?? 0) - mapBearing}deg` }] }}>
        <Svg width={80} height={80}>
          {heading !== null && !isStale && (
            <Path d="M40 40L24 5.5a38 38 0 0 1 32 0z" fill={colors.primary} fillOpacity={0.35} />
          )}
          <Circle
            cx={40}
            cy={40}
            r={8.5}
            fill={isStale ? colors.completedLine : colors.primary}
            stroke={colors.text}
            strokeWidth={3}
          />
        </Svg>
      </View>
    </View>
  );
}

export function PositionLayer() {
  const { MapMarker } = useRuntime().platform;
  const position = useSelector(selectPosition);
  const group = useMemo(() => position && createAccuracyGroup(position), [position]);
  if (!position) return null;
  return (
    <>
      <LayerGroup group={group} />
      <MapMarker position={position}>
        <PositionDot timestampMs={position.t} />
      </MapMarker>
    </>
  );
}

const styles = StyleSheet.create({ marker: { width: 80, height: 80, pointerEvents: 'none' } });

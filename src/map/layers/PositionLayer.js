import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import headingIcon from '../../../assets/layers/icon-heading.png';
import { createGeoJsonSource, createPointFeature } from '../../geo/geoJson.js';
import { getMetresPerPixel } from '../../geo/mercator.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { useNow } from '../../ui/useNow.js';
import { selectHeading, selectPosition } from '../location/locationSlice.js';
import { LayerGroup } from './LayerGroup.js';

const MAX_ZOOM = 22;
const STALE_AGE_MS = 60_000;

const IMAGES = { heading: headingIcon };

// The dot is not a marker, because a native marker takes every press within its bounds.
const POSITION_LAYERS = [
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
  {
    id: 'heading',
    level: 'position',
    type: 'symbol',
    filter: ['has', 'heading'],
    layout: {
      'icon-image': 'heading',
      'icon-size': 0.5,
      'icon-rotate': ['get', 'heading'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
  {
    id: 'dot',
    level: 'position',
    type: 'circle',
    paint: {
      'circle-radius': 7,
      'circle-color': ['get', 'color'],
      'circle-stroke-color': colors.text,
      'circle-stroke-width': 3,
    },
  },
];

function createPositionGroup(position, heading, isStale) {
  const feature = createPointFeature(position, {
    radiusPx: position.accuracy / getMetresPerPixel(position.lat, MAX_ZOOM),
    color: isStale ? colors.completedLine : colors.primary,
    ...(heading !== null && !isStale && { heading }),
  });
  return {
    id: 'position',
    source: createGeoJsonSource([feature]),
    layers: POSITION_LAYERS,
    images: IMAGES,
  };
}

export function PositionLayer() {
  const { MapMarker } = useRuntime().platform;
  const position = useSelector(selectPosition);
  const heading = useSelector(selectHeading);
  const isStale = useNow(10_000) - position?.t > STALE_AGE_MS;
  const group = useMemo(
    () => position && createPositionGroup(position, heading, isStale),
    [position, heading, isStale],
  );
  if (!position) return null;
  return (
    <>
      <LayerGroup group={group} />
      <MapMarker position={position}>
        <View accessible aria-label="Your position" style={styles.label} />
      </MapMarker>
    </>
  );
}

const styles = StyleSheet.create({ label: { width: 1, height: 1 } });

import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { createGeoJsonSource } from '../../geo/geoJson.js';
import { LayerGroup } from '../../map/layers/LayerGroup.js';
import { colors } from '../../ui/theme.js';
import { selectReadyAreas } from '../offlineSlice.js';

const OUTLINE_LAYERS = [
  {
    id: 'casing',
    level: 'area',
    type: 'line',
    paint: { 'line-color': colors.text, 'line-width': 4 },
  },
  {
    id: 'outline',
    level: 'area',
    type: 'line',
    paint: { 'line-color': colors.primary, 'line-width': 2, 'line-dasharray': [3, 2] },
  },
];

function createOutlineFeature([west, south, east, north]) {
  const coordinates = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } };
}

/** Memoize `bboxes`. */
export function AreaOutlines({ bboxes }) {
  const group = useMemo(
    () => ({
      id: 'offline-areas',
      source: createGeoJsonSource(bboxes.map(createOutlineFeature)),
      layers: OUTLINE_LAYERS,
    }),
    [bboxes],
  );
  return <LayerGroup group={group} />;
}

export function ReadyAreaOutlines() {
  const bboxes = useSelector(
    (state) => selectReadyAreas(state).map(({ bbox }) => bbox),
    shallowEqual,
  );
  return bboxes.length > 0 && <AreaOutlines bboxes={bboxes} />;
}

/** Shows on the main map where the stored tiles end, while there is no connection. */
export function OfflineBoundaries() {
  return !useSelector(selectIsOnline) && <ReadyAreaOutlines />;
}

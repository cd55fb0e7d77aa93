import { findEdge, getCumulativeDistancesM, getPositionAlong } from '../../geo/distance.js';
import { createGeoJsonSource, createLineFeatures } from '../../geo/geoJson.js';
import { simplifyLine } from '../../geo/line.js';
import { createLineGroup, createLineLayers } from '../../map/layers/lineGroup.js';
import { colors } from '../../ui/theme.js';

const DRAWING_TOLERANCE_M = 1;
const CHUNK_POINT_COUNT = 200;

// The remaining part is drawn above the whole line in grey, so it stays visible where the line
// doubles back, and above a recording, which "Back to start" retraces.
const REMAINING_LAYERS = createLineLayers({ color: colors.primary, level: 'track' }).filter(
  ({ id }) => id !== 'casing',
);

const CONNECTOR_LAYERS = [
  {
    id: 'casing',
    level: 'track',
    type: 'line',
    paint: { 'line-color': colors.text, 'line-width': 5, 'line-opacity': 0.7 },
  },
  {
    id: 'line',
    level: 'track',
    type: 'line',
    paint: { 'line-color': colors.darkText, 'line-width': 2.5, 'line-dasharray': [1.5, 1.5] },
  },
];

const createGroup = (id, points, layers) => ({
  id,
  source: createGeoJsonSource(createLineFeatures(points)),
  layers,
});

export const createConnectorGroup = (positions) =>
  createGroup('follow-connector', positions, CONNECTOR_LAYERS);

/**
 * Returns the map groups of a followed line. The remaining part is a short head, which changes with
 * every fix, and a tail from `tailIndex`, which changes once per 200 points.
 */
export function createFollowGroups(linePoints) {
  const lineDistancesM = getCumulativeDistancesM(linePoints);
  const points = simplifyLine(
    linePoints.map((point, index) => ({ ...point, distanceM: lineDistancesM[index] })),
    DRAWING_TOLERANCE_M,
  );
  const distancesM = points.map(({ distanceM }) => distanceM);

  function findNextIndex(progressM) {
    return progressM < distancesM.at(-1)
      ? findEdge(distancesM, progressM).index + 1
      : points.length;
  }

  const getTailIndex = (progressM) =>
    Math.ceil(findNextIndex(progressM) / CHUNK_POINT_COUNT) * CHUNK_POINT_COUNT;

  return {
    wholeGroup: createLineGroup({
      id: 'follow',
      points,
      color: colors.completedLine,
      level: 'route',
    }),
    getTailIndex,
    createTailGroup: (tailIndex) =>
      createGroup('follow-tail', points.slice(tailIndex), REMAINING_LAYERS),
    createHeadGroup(progressM) {
      const aheadPoints = points.slice(findNextIndex(progressM), getTailIndex(progressM) + 1);
      const start = { ...aheadPoints[0], ...getPositionAlong(points, distancesM, progressM) };
      return createGroup('follow-head', [start, ...aheadPoints], REMAINING_LAYERS);
    },
  };
}

import {
  getCumulativeDistancesM,
  getPositionAlong,
  interpolatePosition,
} from '../../geo/distance.js';
import { getSlopeBandIndex } from '../../terrain/slopeBands.js';

const SAMPLE_SPACING_M = 25;
const MAX_SAMPLE_COUNT = 2000;
// Slope needs tiles at full resolution, which a longer leg would take minutes to download.
const MAX_SLOPE_LEG_LENGTH_M = 100_000;

/** Adds points until no step inside a segment is longer than `spacingM`. */
function densifyLine(points, distancesM, spacingM) {
  return points.flatMap((point, index) => {
    if (index === 0) return point;
    const stepCount = Math.ceil((distancesM[index] - distancesM[index - 1]) / spacingM);
    const addedPoints = Array.from({ length: Math.max(0, stepCount - 1) }, (_, stepIndex) => ({
      ...interpolatePosition(points[index - 1], point, (stepIndex + 1) / stepCount),
      segment: point.segment,
    }));
    return [...addedPoints, point];
  });
}

/**
 * Resolves with a leg's `{ points, slopeBands }`. A leg that has elevations keeps them; any other
 * takes them from the grid, for all of its points or for none.
 */
export async function readLegTerrain(terrain, points, signal) {
  const distancesM = getCumulativeDistancesM(points);
  const lengthM = distancesM[points.length - 1];
  const spacingM = Math.max(SAMPLE_SPACING_M, lengthM / MAX_SAMPLE_COUNT);

  async function readPoints() {
    if (points.some(({ ele }) => ele !== undefined)) return points;
    const densePoints = densifyLine(points, distancesM, spacingM);
    const elevationsM = await terrain.readElevations(densePoints, { signal });
    if (elevationsM.includes(null)) return points;
    return Object.freeze(
      densePoints.map((point, index) => ({ ...point, ele: elevationsM[index] })),
    );
  }

  async function readSlopeBands() {
    if (lengthM > MAX_SLOPE_LEG_LENGTH_M) return null;
    const sampleCount = Math.max(1, Math.round(lengthM / spacingM));
    const positions = Array.from({ length: sampleCount }, (_, index) =>
      getPositionAlong(points, distancesM, ((index + 0.5) * lengthM) / sampleCount),
    );
    const slopesDegrees = await terrain.readSlopes(positions, { signal });
    return slopesDegrees.map((degrees) => (degrees === null ? null : getSlopeBandIndex(degrees)));
  }

  return { points: await readPoints(), slopeBands: await readSlopeBands() };
}

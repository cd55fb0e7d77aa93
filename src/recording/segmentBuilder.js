import { getDistanceM } from '../geo/distance.js';
import { createGainAccumulator } from '../geo/gain.js';
import { createAltitudeFilter } from './filters/altitudeFilter.js';
import { createPositionFilter } from './filters/positionFilter.js';
import { shouldStorePoint } from './filters/sampling.js';

const MAX_DERIVED_SPEED_AGE_S = 30;

// Points are rounded to the stored precision first, so live and saved statistics are equal.
const roundToScale = (value, scale) => Math.round(value * scale) / scale;

/** Filters and samples the positions of one continuous segment, appending to the shared `points`. */
export function createSegmentBuilder(points) {
  const segment = (points.at(-1)?.segment ?? -1) + 1;
  const filterPosition = createPositionFilter();
  const smoothAltitude = createAltitudeFilter();
  const gain = createGainAccumulator();
  const totals = { distanceM: 0, speedMps: null };
  let lastPoint = null;
  let lastStepSpeedMps = null;
  let unconfirmedElevationPoint = null;

  function addElevation(point, altitude, stepM) {
    const result = altitude && smoothAltitude(altitude, point.t, stepM);
    if (!result) return;
    if (result.isRestart) {
      gain.endSegment();
      // An elevation that nothing agreed with was itself the outlier.
      delete unconfirmedElevationPoint?.ele;
    }
    unconfirmedElevationPoint = result.isRestart ? point : null;
    point.ele = roundToScale(result.elevationM, 10);
    gain.addElevation(point.ele);
  }

  function storePoint(point, { speed, altitude }, stepM) {
    if (speed !== null) point.speed = roundToScale(speed, 10);
    addElevation(point, altitude, stepM);
    if (lastPoint) lastStepSpeedMps = (1000 * stepM) / (point.t - lastPoint.t);
    totals.distanceM += stepM;
    points.push(point);
    lastPoint = point;
  }

  /** Some phones report a speed of 0 while moving, so only a positive speed is trusted. */
  function estimateSpeedMps({ speed, t }, motion) {
    if (speed > 0) return motion === 'stationary' ? 0 : speed;
    return (t - lastPoint.t) / 1000 > MAX_DERIVED_SPEED_AGE_S ? 0 : lastStepSpeedMps;
  }

  return {
    addPosition(position) {
      const { lat, lon, motion } = filterPosition(position);
      const point = {
        lat: roundToScale(lat, 1e6),
        lon: roundToScale(lon, 1e6),
        t: position.t,
        segment,
      };
      const stepM = lastPoint ? getDistanceM(lastPoint, point) : 0;
      const isStored =
        !lastPoint ||
        shouldStorePoint({
          motion,
          accuracy: position.accuracy,
          stepM,
          elapsedS: (point.t - lastPoint.t) / 1000,
        });
      if (isStored) storePoint(point, position, stepM);
      totals.speedMps = estimateSpeedMps(position, motion);
    },

    /** Removes the segment's point if it has only one. */
    removeIsolatedPoint() {
      if (lastPoint && totals.distanceM === 0) points.pop();
    },

    getStats: () => ({ ...totals, gainM: gain.getGainM() }),
  };
}

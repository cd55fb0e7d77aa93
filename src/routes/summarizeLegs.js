import { getLineStats } from '../geo/lineStats.js';
import { cacheByPoints } from './cacheByPoints.js';
import { hasElevation } from './draft.js';
import { joinLegs } from './draftLine.js';
import { estimateDurationS, inferActivity } from './travelTime.js';

const getLegStats = cacheByPoints(getLineStats);

function measureLeg(leg) {
  const stats = getLegStats(leg.points);
  const activity = inferActivity(leg);
  return { ...stats, activity, durationS: leg.durationS ?? estimateDurationS(stats, activity) };
}

/** Merges consecutive samples of one band into `{ bandIndex, lengthM }` stretches. */
function listSlopeStretches(legs, measurements) {
  const stretches = [];
  legs.forEach(({ slopeBands }, legIndex) => {
    const bandIndexes = slopeBands ?? [null];
    const lengthM = measurements[legIndex].distanceM / bandIndexes.length;
    for (const bandIndex of bandIndexes) {
      if (stretches.at(-1)?.bandIndex === bandIndex) stretches.at(-1).lengthM += lengthM;
      else stretches.push({ bandIndex, lengthM });
    }
  });
  return stretches;
}

/**
 * Returns the line and figures of a draft's legs. `points` is null while a leg is pending, `gainM`
 * until every leg has elevations, `activity` for a mix, and `bandIndex` for an unknown slope.
 */
export function summarizeLegs(legs) {
  const measurements = legs.map(measureLeg);
  const sumField = (field) =>
    measurements.reduce((sum, measurement) => sum + measurement[field], 0);
  const isPending = legs.some(({ status }) => status !== 'ready');
  const points = isPending ? null : joinLegs(legs);

  const activities = new Set(measurements.map(({ activity }) => activity));
  return {
    points,
    distanceM: sumField('distanceM'),
    gainM: points && legs.every(hasElevation) ? getLineStats(points).gainM : null,
    durationS: sumField('durationS'),
    activity: activities.size === 1 ? measurements[0].activity : null,
    slopeStretches: listSlopeStretches(legs, measurements),
    isPending,
  };
}

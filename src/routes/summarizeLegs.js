import { getLineStats } from '../geo/lineStats.js';
import { joinLegs } from './draftLine.js';
import { estimateDurationS, inferActivity } from './travelTime.js';

function measureLeg(leg) {
  const stats = getLineStats(leg.points);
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
 * Returns the line and figures of a draft's legs. `gainM` is null unless every leg has elevations,
 * `activity` is null for a mix, and a stretch's `bandIndex` is null where the slope is unknown.
 */
export function summarizeLegs(legs) {
  const points = joinLegs(legs);
  const { distanceM, gainM } = getLineStats(points);
  const measurements = legs.map(measureLeg);
  const activities = new Set(measurements.map(({ activity }) => activity));
  return {
    points,
    distanceM,
    gainM: measurements.every((measurement) => measurement.gainM !== null) ? gainM : null,
    durationS: measurements.reduce((sumS, { durationS }) => sumS + durationS, 0),
    activity: activities.size === 1 ? measurements[0].activity : null,
    slopeStretches: listSlopeStretches(legs, measurements),
    isPending: legs.some(({ status }) => status !== 'ready'),
  };
}

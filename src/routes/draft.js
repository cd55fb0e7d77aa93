import { nanoid } from '@reduxjs/toolkit';
import { getCumulativeDistancesM, getPositionAlong } from '../geo/distance.js';

export const MAX_STOP_COUNT = 200;

/**
 * A draft is immutable. `stops` are `{ lat, lon, label? }`; `legs[i]` joins stops `i` and `i + 1`.
 * `recordId` is the saved route that the draft edits.
 */
export const EMPTY_DRAFT = { recordId: null, name: '', source: 'drawn', stops: [], legs: [] };

const toPoint = ({ lat, lon }) => ({ lat, lon, segment: 0 });
const isSamePosition = (a, b) => a.lat === b.lat && a.lon === b.lon;

/**
 * `mode` is 'trails', 'roads', 'straight', or null for part of an imported line. `status` runs
 * from 'routing' through 'measuring' to 'ready'. `failure` is the reason that routing failed,
 * `durationS` a driving time, and `slopeBands` the band index of evenly spaced samples.
 */
export function createLeg(mode, points, fields) {
  return {
    id: nanoid(),
    mode,
    // Immer does not traverse a frozen array, which can hold 50,000 points.
    points: Object.freeze(points),
    status: 'measuring',
    failure: null,
    durationS: null,
    slopeBands: null,
    ...fields,
  };
}

function connectStops(from, to, mode) {
  const status = mode === 'straight' ? 'measuring' : 'routing';
  return createLeg(mode, [toPoint(from), toPoint(to)], { status });
}

function spliceList(list, index, deleteCount, ...items) {
  return [...list.slice(0, index), ...items, ...list.slice(index + deleteCount)];
}

export function appendStop(draft, stop, mode) {
  const legs = draft.stops.length === 0 ? [] : [connectStops(draft.stops.at(-1), stop, mode)];
  return { ...draft, stops: [...draft.stops, stop], legs: [...draft.legs, ...legs] };
}

/** Adjacent legs keep their mode; an imported leg takes `defaultMode`. */
export function moveStop(draft, stopIndex, position, defaultMode) {
  const stops = spliceList(draft.stops, stopIndex, 1, position);
  const legs = draft.legs.map((leg, index) =>
    index === stopIndex - 1 || index === stopIndex
      ? connectStops(stops[index], stops[index + 1], leg.mode ?? defaultMode)
      : leg,
  );
  return { ...draft, stops, legs };
}

export function deleteStop(draft, stopIndex, defaultMode) {
  const stops = spliceList(draft.stops, stopIndex, 1);
  if (stopIndex === 0) return { ...draft, stops, legs: draft.legs.slice(1) };
  if (stopIndex === stops.length) return { ...draft, stops, legs: draft.legs.slice(0, -1) };
  const mode = draft.legs[stopIndex].mode ?? defaultMode;
  const leg = connectStops(stops[stopIndex - 1], stops[stopIndex], mode);
  return { ...draft, stops, legs: spliceList(draft.legs, stopIndex - 1, 2, leg) };
}

/** Inserts a stop halfway along a leg, without changing the line. */
export function splitLeg(draft, legIndex) {
  const leg = draft.legs[legIndex];
  const distancesM = getCumulativeDistancesM(leg.points);
  const middleM = distancesM[leg.points.length - 1] / 2;
  const stop = getPositionAlong(leg.points, distancesM, middleM);
  const nextIndex = Math.max(
    1,
    distancesM.findIndex((distanceM) => distanceM > middleM),
  );
  const splitPoint = { ...leg.points[nextIndex - 1], ...stop };
  const fields = {
    status: leg.status === 'routing' ? 'routing' : 'measuring',
    failure: leg.failure,
    durationS: leg.durationS && leg.durationS / 2,
  };
  const halves = [
    createLeg(leg.mode, [...leg.points.slice(0, nextIndex), splitPoint], fields),
    createLeg(leg.mode, [splitPoint, ...leg.points.slice(nextIndex)], fields),
  ];
  return {
    ...draft,
    stops: spliceList(draft.stops, legIndex + 1, 0, stop),
    legs: spliceList(draft.legs, legIndex, 1, ...halves),
  };
}

export function rerouteLeg(draft, legIndex, mode) {
  const leg = connectStops(draft.stops[legIndex], draft.stops[legIndex + 1], mode);
  return { ...draft, legs: spliceList(draft.legs, legIndex, 1, leg) };
}

/** Road legs are routed again when `canRoute`, because a road can be one-way. */
export function reverseDraft(draft, canRoute) {
  const stops = [...draft.stops].reverse();
  const legs = [...draft.legs].reverse().map(({ id, mode, points, ...fields }, index) =>
    mode === 'roads' && canRoute
      ? connectStops(stops[index], stops[index + 1], mode)
      : createLeg(mode, [...points].reverse(), {
          ...fields,
          slopeBands: fields.slopeBands && [...fields.slopeBands].reverse(),
        }),
  );
  return { ...draft, stops, legs };
}

export function updateLeg(draft, legId, changes) {
  const legs = draft.legs.map((leg) => (leg.id === legId ? { ...leg, ...changes } : leg));
  return { ...draft, legs };
}

/** Makes a leg a straight line with the reason that routing failed. */
export function applyFailure(draft, legIndex, failure) {
  const points = draft.stops.slice(legIndex, legIndex + 2).map(toPoint);
  const leg = createLeg(draft.legs[legIndex].mode, points, { failure });
  return { ...draft, legs: spliceList(draft.legs, legIndex, 1, leg) };
}

/**
 * Gives a leg the path that the routing service found. A stop snaps to the path unless it has a
 * label or its other leg is already fixed; then a straight piece joins the two.
 */
export function applyPath(draft, legIndex, { points: pathPoints, durationS }) {
  const resolveStop = (stop, otherLeg, { lat, lon }) =>
    stop.label || (otherLeg && otherLeg.status !== 'routing') ? stop : { lat, lon };
  const { stops, legs } = draft;
  const from = resolveStop(stops[legIndex], legs[legIndex - 1], pathPoints[0]);
  const to = resolveStop(stops[legIndex + 1], legs[legIndex + 1], pathPoints.at(-1));
  const innerPoints = pathPoints.filter(
    (point) => !isSamePosition(point, from) && !isSamePosition(point, to),
  );
  const { mode } = legs[legIndex];
  const leg = createLeg(mode, [from, ...innerPoints, to].map(toPoint), {
    durationS: mode === 'roads' ? durationS : null,
  });
  return {
    ...draft,
    stops: spliceList(stops, legIndex, 2, from, to),
    legs: spliceList(legs, legIndex, 1, leg),
  };
}

const isRetryable = ({ failure }) => failure === 'offline' || failure === 'unreachable';

export const hasElevation = ({ points }) => points.some(({ ele }) => ele !== undefined);

const lacksTerrain = (leg) => !hasElevation(leg) || Boolean(leg.slopeBands?.includes(null));

/** Queues again the legs whose routing or terrain failed without a connection. */
export function retryLegs(draft) {
  const legs = draft.legs.map((leg, index) => {
    if (isRetryable(leg)) return connectStops(draft.stops[index], draft.stops[index + 1], leg.mode);
    return leg.status === 'ready' && lacksTerrain(leg) ? { ...leg, status: 'measuring' } : leg;
  });
  return legs.every((leg, index) => leg === draft.legs[index]) ? draft : { ...draft, legs };
}

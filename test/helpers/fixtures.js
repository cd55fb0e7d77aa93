import { offsetPosition } from '../../src/geo/distance.js';

export const START_MS = Date.UTC(2027, 0, 9, 16);
export const ORIGIN = { lat: 47.749956, lon: -123.415965 };

/** Returns a LocationObject `timeS` after START_MS, offset from ORIGIN; the rest overrides `coords`. */
export function createFix({ timeS = 0, eastM = 0, northM = 0, ...coords } = {}) {
  const { lat, lon } = offsetPosition(ORIGIN, eastM, northM);
  return {
    timestamp: START_MS + timeS * 1000,
    coords: {
      latitude: lat,
      longitude: lon,
      altitude: 100,
      accuracy: 5,
      altitudeAccuracy: 5,
      speed: null,
      heading: null,
      ...coords,
    },
  };
}

/** Returns the fixes of a steady walk north, both ends included. */
export function createWalk({
  startS = 0,
  durationS,
  intervalS = 5,
  speed = 1.25,
  northM = 0,
  ...fields
}) {
  return Array.from({ length: Math.floor(durationS / intervalS) + 1 }, (_, index) =>
    createFix({
      timeS: startS + index * intervalS,
      northM: northM + index * intervalS * speed,
      speed,
      heading: 0,
      ...fields,
    }),
  );
}

/** Returns `pointCount` track points about 7 m and 5 s apart, on a winding, undulating line. */
export function createPoints(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({
    ...offsetPosition(ORIGIN, 150 * Math.sin(index / 40) + 9 * Math.sin(index / 3), index * 6),
    ele: 900 + 60 * Math.sin(index / 90),
    t: START_MS + index * 5000,
    speed: 1.3,
    segment: 0,
  }));
}

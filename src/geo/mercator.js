import { RADIANS_PER_DEGREE, wrapLongitude } from './distance.js';

const EQUATOR_LENGTH_M = 2 * Math.PI * 6378137;
const MAX_LATITUDE = 85.051129;

/** MapLibre's world is this many pixels wide at zoom 0. */
export const WORLD_SIZE_PX = 512;

/** Returns Web Mercator coordinates in [0, 1], with y increasing southward. */
export function projectPosition({ lat, lon }) {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }) {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lon: wrapLongitude((x - 0.5) * 360),
  };
}

export function getMetresPerPixel(lat, zoom) {
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE_PX * 2 ** zoom);
}

/** Returns a linear interpolation over zoom from `[zoom, value]` pairs. */
export const interpolateZoom = (...stops) => ['interpolate', ['linear'], ['zoom'], ...stops.flat()];

export const matchProperty = (name, ...values) => ['match', ['get', name], values, true, false];

export const matchClass = (...classNames) => matchProperty('class', ...classNames);

export const matchGeometry = (type) => [
  'match',
  ['geometry-type'],
  [type, `Multi${type}`],
  true,
  false,
];

/** Returns the value that `valueByClass` gives for the feature's class, or `defaultValue`. */
export const selectByClass = (valueByClass, defaultValue) => [
  'match',
  ['get', 'class'],
  ...Object.entries(valueByClass).flat(),
  defaultValue,
];

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };

export function createFillLayer(id, sourceLayer, { level = 'base', ...fields }) {
  return { id, level, type: 'fill', 'source-layer': sourceLayer, ...fields };
}

export function createLineLayer(id, sourceLayer, { level = 'baseDetail', ...fields }) {
  return { id, level, type: 'line', 'source-layer': sourceLayer, ...fields };
}

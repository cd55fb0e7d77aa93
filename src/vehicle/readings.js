import { formatPercent } from '../ui/formatPercent.js';
import { formatNumber, formatSpeed, formatTemperature, UNKNOWN_VALUE } from '../ui/formatUnits.js';

/**
 * The readings in display order. `maxAgeMs` is when a value becomes stale, and allows for a slow
 * adapter. `minRange` is the least height of a history chart, so that noise looks flat.
 */
export const READINGS = {
  rpm: { label: 'RPM', maxAgeMs: 2500, format: (value) => `${formatNumber(value)} rpm` },
  speedKmh: {
    label: 'Speed',
    maxAgeMs: 4000,
    format: (value, units) => formatSpeed(value / 3.6, units, 0),
  },
  coolantC: { label: 'Coolant', maxAgeMs: 15_000, minRange: 10, format: formatTemperature },
  throttlePct: { label: 'Throttle', maxAgeMs: 6000, minRange: 20, format: formatPercent },
  voltage: {
    label: 'Battery',
    maxAgeMs: 15_000,
    minRange: 1,
    format: (value) => `${formatNumber(value, 1)} V`,
  },
  fuelPct: { label: 'Fuel', maxAgeMs: 15_000, minRange: 10, format: formatPercent },
};

/** Returns `{ figure, unit, description }`. A null `value` keeps its unit and shows a dash. */
export function formatReading(key, value, units) {
  const { label, format } = READINGS[key];
  const [figure, unit] = format(value ?? 0, units).split(' ');
  return value === null
    ? { figure: UNKNOWN_VALUE, unit, description: `${label}: no reading` }
    : { figure, unit, description: `${label}: ${figure} ${unit}` };
}

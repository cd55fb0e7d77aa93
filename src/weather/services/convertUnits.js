import { METRES_PER_MILE } from '../../ui/formatUnits.js';
import { assertReply } from './replyChecks.js';

const convertFahrenheit = (value) => (value - 32) / 1.8;
const convertMph = (value) => (value * METRES_PER_MILE) / 3600;
const convertKmh = (value) => value / 3.6;
const keepValue = (value) => value;

const CONVERTERS_BY_UNIT = new Map([
  ['C', keepValue],
  ['°C', keepValue],
  ['wmoUnit:degC', keepValue],
  ['F', convertFahrenheit],
  ['°F', convertFahrenheit],
  ['wmoUnit:degF', convertFahrenheit],
  ['m/s', keepValue],
  ['wmoUnit:m_s-1', keepValue],
  ['km/h', convertKmh],
  ['wmoUnit:km_h-1', convertKmh],
  ['mph', convertMph],
  ['mp/h', convertMph],
]);

/** Converts a temperature to °C or a speed to m/s. Returns null for a missing `value`. */
export function convertToMetric(value, unit) {
  if (!Number.isFinite(value)) return null;
  assertReply(CONVERTERS_BY_UNIT.has(unit), `unit "${unit}" is not supported`);
  return CONVERTERS_BY_UNIT.get(unit)(value);
}

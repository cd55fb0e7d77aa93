import findTimeZone from '@photostructure/tz-lookup';
import dayjs from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc.js';
import { offsetPosition } from '../geo/distance.js';

// Hermes differs from other engines in `formatToParts` and in the date parsing that the Day.js
// timezone plugin relies on, so offsets are read from the digits of a formatted date.
dayjs.extend(utcPlugin);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WALL_CLOCK_OPTIONS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

// East and north offsets at which a station's time zone is looked up, nearest first.
const ZONE_PROBES_M = [0, 15_000, 40_000].flatMap((distanceM) => [
  [-distanceM, 0],
  [distanceM, 0],
  [0, -distanceM],
  [0, distanceM],
]);

const formattersByZone = new Map();

function createFormatters(timeZone) {
  try {
    return {
      wallClock: new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_OPTIONS, timeZone }),
      zoneName: new Intl.DateTimeFormat('en-US', { timeZoneName: 'short', timeZone }),
    };
  } catch (error) {
    // An old phone lacks recently added zones. Times are then shown, and labelled, in UTC.
    console.warn(`timeZone "${timeZone}" is unknown to this device`, error);
    return createFormatters('UTC');
  }
}

function getFormatters(timeZone) {
  if (!formattersByZone.has(timeZone)) formattersByZone.set(timeZone, createFormatters(timeZone));
  return formattersByZone.get(timeZone);
}

function getOffsetMs(timestampMs, timeZone) {
  const text = getFormatters(timeZone).wallClock.format(timestampMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(timestampMs / MINUTE_MS) * MINUTE_MS;
}

const toWallClockMs = (timestampMs, timeZone) => timestampMs + getOffsetMs(timestampMs, timeZone);

/** Returns the IANA time zone at a position. */
export function getTimeZone({ lat, lon }) {
  return findTimeZone(lat, lon);
}

/**
 * Returns a tide station's IANA time zone. The lookup is coarse near borders and coasts, so this
 * prefers a nearby zone whose standard time agrees with the station's `standardOffsetHours`.
 */
export function getStationTimeZone(station, nowMs) {
  const year = new Date(nowMs).getUTCFullYear();
  const getStandardOffsetMs = (timeZone) =>
    Math.min(...[0, 6].map((monthIndex) => getOffsetMs(Date.UTC(year, monthIndex), timeZone)));
  const timeZones = ZONE_PROBES_M.map((offsetsM) =>
    getTimeZone(offsetPosition(station, ...offsetsM)),
  );
  return (
    timeZones.find(
      (timeZone) => getStandardOffsetMs(timeZone) / HOUR_MS === station.standardOffsetHours,
    ) ?? timeZones[0]
  );
}

/** `pattern` is a Day.js format string. */
export function formatZonedTime(timestampMs, timeZone, pattern = 'h:mm A') {
  return dayjs.utc(toWallClockMs(timestampMs, timeZone)).format(pattern);
}

/** Returns the first instant of the day whose midnight, read as UTC, is `midnightMs`. */
function getDayStartMs(midnightMs, timeZone) {
  // The offsets a day before and after differ when a daylight-saving change lies between them.
  const candidatesMs = [midnightMs - DAY_MS, midnightMs + DAY_MS]
    .map((probeMs) => midnightMs - getOffsetMs(probeMs, timeZone))
    .filter((candidateMs) => toWallClockMs(candidateMs, timeZone) >= midnightMs);
  return Math.min(...candidatesMs);
}

/** Returns today and tomorrow in `timeZone` as `{ startMs, tomorrowMs, endMs }`. */
export function getTwoDayRange(nowMs, timeZone) {
  const midnightMs = Math.floor(toWallClockMs(nowMs, timeZone) / DAY_MS) * DAY_MS;
  const [startMs, tomorrowMs, endMs] = [0, 1, 2].map((dayCount) =>
    getDayStartMs(midnightMs + dayCount * DAY_MS, timeZone),
  );
  return { startMs, tomorrowMs, endMs };
}

/**
 * Returns "EST", or "EDT, then EST" when the clocks change between `timestampsMs`. Returns null
 * when `timeZone` has the phone's offset at each of them.
 */
export function getForeignZoneName(timestampsMs, timeZone) {
  const hasPhoneOffset = (timestampMs) =>
    getOffsetMs(timestampMs, timeZone) === -new Date(timestampMs).getTimezoneOffset() * MINUTE_MS;
  if (timestampsMs.every(hasPhoneOffset)) return null;
  const { zoneName } = getFormatters(timeZone);
  const names = timestampsMs.map((timestampMs) => zoneName.format(timestampMs).split(/\s/).at(-1));
  return [...new Set(names)].join(', then ');
}

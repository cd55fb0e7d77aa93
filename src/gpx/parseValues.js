const TIME_PATTERN =
  /^(\d{4})-(\d\d)-(\d\d)[T ](\d\d):(\d\d)(?::(\d\d(?:\.\d+)?))? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

// Values outside these ranges are the markers that devices write for "unknown", such as -32768
// and 1970-01-01.
const MIN_ELEVATION_M = -11_000;
const MAX_ELEVATION_M = 50_000;
const MAX_SPEED_MPS = 1000;
const MIN_TIME_MS = Date.UTC(1990, 0, 1);
const MAX_TIME_MS = Date.UTC(2100, 0, 1);

/**
 * Returns NaN for blank text. Exporters that follow the phone's locale write a decimal comma; none
 * groups thousands.
 */
export function parseDecimal(text) {
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

// Each of the following returns undefined for an unknown value.

export function parseElevationM(text) {
  const elevationM = parseDecimal(text);
  return elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M ? elevationM : undefined;
}

export function parseSpeedMps(text) {
  const speedMps = parseDecimal(text);
  return speedMps >= 0 && speedMps <= MAX_SPEED_MPS ? speedMps : undefined;
}

/**
 * Parses an ISO 8601 time. GPX defines one without an offset as UTC, where Date.parse would use the
 * phone's zone.
 */
export function parseTimeMs(text) {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const offsetMinutes = (match[8] ?? 0) * 60 + Number(match[9] ?? 0);
  const minutes = match[5] - (match[7] === '-' ? -offsetMinutes : offsetMinutes);
  const timeMs =
    Date.UTC(match[1], match[2] - 1, match[3], match[4], minutes) +
    Math.round((match[6] ?? 0) * 1000);
  return timeMs >= MIN_TIME_MS && timeMs <= MAX_TIME_MS ? timeMs : undefined;
}

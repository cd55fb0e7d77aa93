const TIME_PATTERN =
  /^\s*(\d{4})-(\d\d)-(\d\d)[T ](\d\d):(\d\d)(?::(\d\d(?:\.\d+)?))?\s*(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?\s*$/i;

// Values outside these ranges are the markers that devices write for "unknown", such as -32768.
const MIN_ELEVATION_M = -11_000;
const MAX_ELEVATION_M = 50_000;
const MAX_SPEED_MPS = 1000;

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
 * phone's zone. Planning tools write the epoch or year 1 for "no time".
 */
export function parseTimeMs(text) {
  const match = TIME_PATTERN.exec(text);
  if (!match) return undefined;
  const offsetMinutes = (match[8] ?? 0) * 60 + Number(match[9] ?? 0);
  const minutes = match[5] - (match[7] === '-' ? -offsetMinutes : offsetMinutes);
  const timeMs =
    Date.UTC(match[1], match[2] - 1, match[3], match[4], minutes) +
    Math.round((match[6] ?? 0) * 1000);
  return timeMs > 0 ? timeMs : undefined;
}

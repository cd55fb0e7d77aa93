// A journal is ASCII text with one comma-separated entry per line:
//   journal,<formatVersion>,<trackId>,<startMs>
//   start,<timestampMs>
//   end,<timestampMs>,<pauseReason>
//   fix,<timestampMs>,<one value per FIX_FIELDS entry, empty when unknown>

const FORMAT_VERSION = 1;

// The fields of a LocationObject's `coords`, with their number of fraction digits.
const FIX_FIELDS = Object.entries({
  latitude: 7,
  longitude: 7,
  altitude: 1,
  accuracy: 2,
  altitudeAccuracy: 1,
  heading: 1,
  speed: 2,
});

const LINE_PATTERNS = {
  journal: new RegExp(`^journal,${FORMAT_VERSION},[\\w-]+,\\d+$`),
  start: /^start,\d+$/,
  end: /^end,\d+,[a-z]+$/,
  fix: new RegExp(`^fix,\\d+(,(-?\\d+\\.\\d+)?){${FIX_FIELDS.length}}$`),
};

export const encodeHeader = (trackId, startMs) => `journal,${FORMAT_VERSION},${trackId},${startMs}`;
export const encodeStart = (timestampMs) => `start,${timestampMs}`;
export const encodeEnd = (timestampMs, pauseReason) => `end,${timestampMs},${pauseReason}`;

export function encodeFix({ coords, timestamp }) {
  const values = FIX_FIELDS.map(([field, digitCount]) =>
    Number.isFinite(coords[field]) ? coords[field].toFixed(digitCount) : '',
  );
  return `fix,${timestamp},${values.join(',')}`;
}

function decodeCoords(values) {
  const coords = {};
  FIX_FIELDS.forEach(([field], index) => {
    coords[field] = values[index] === '' ? null : Number(values[index]);
  });
  return coords;
}

/** Returns `{ type, timestamp, trackId?, pauseReason?, coords? }`, or null for a damaged line. */
export function decodeEntry(line) {
  const [type, ...values] = line.split(',');
  if (!Object.hasOwn(LINE_PATTERNS, type) || !LINE_PATTERNS[type].test(line)) return null;
  if (type === 'journal') return { type, trackId: values[1], timestamp: Number(values[2]) };
  const timestamp = Number(values[0]);
  if (type === 'fix') return { type, timestamp, coords: decodeCoords(values.slice(1)) };
  return { type, timestamp, pauseReason: values[1] };
}

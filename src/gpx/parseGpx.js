import { isValidPosition } from '../geo/distance.js';
import { createXmlDecoder } from './createXmlDecoder.js';
import { createXmlScanner, decodeContent } from './createXmlScanner.js';
import { GpxError } from './GpxError.js';
import { parseDecimal, parseElevationM, parseSpeedMps, parseTimeMs } from './parseValues.js';

export const MAX_LINE_COUNT = 1000;
export const MAX_WAYPOINT_COUNT = 10_000;

const STEP_SIZE = 128 * 1024;
const DECODING_FRACTION = 0.2;
const LAT_PATTERN = /\slat\s*=\s*["']([^"']*)/i;
const LON_PATTERN = /\slon\s*=\s*["']([^"']*)/i;

function parseText(content) {
  const text = decodeContent(content).replace(/\r\n?/g, '\n').trim().normalize();
  return text || undefined;
}

function parseName(content) {
  return parseText(content)
    ?.split(/[\t\n]/)
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}

function parsePosition(attributes) {
  const position = {
    lat: parseDecimal(LAT_PATTERN.exec(attributes)?.[1] ?? ''),
    lon: parseDecimal(LON_PATTERN.exec(attributes)?.[1] ?? ''),
  };
  if (isValidPosition(position)) return position;
  throw new GpxError('position', `attributes "${attributes.trim()}" are not a valid position`);
}

function addLine(gpx, lines) {
  if (gpx.tracks.length + gpx.routes.length === MAX_LINE_COUNT) {
    throw new GpxError('tooManyLines', `line count exceeds MAX_LINE_COUNT ${MAX_LINE_COUNT}`);
  }
  lines.push({ name: null, points: [] });
  return lines.at(-1);
}

function addWaypoint({ waypoints }, attributes) {
  if (waypoints.length === MAX_WAYPOINT_COUNT) {
    throw new GpxError(
      'tooManyWaypoints',
      `count exceeds MAX_WAYPOINT_COUNT ${MAX_WAYPOINT_COUNT}`,
    );
  }
  waypoints.push({ name: null, ...parsePosition(attributes) });
  return waypoints.at(-1);
}

function addPoint({ points, segment = 0 }, attributes) {
  const point = parsePosition(attributes);
  point.segment = segment;
  points.push(point);
  return point;
}

// An empty trkseg adds no point, so it uses no segment number.
function startSegment({ points }) {
  return { points, segment: (points.at(-1)?.segment ?? -1) + 1 };
}

// A rule describes one element. `open(parentTarget, attributes)` returns the object that its
// children write to; without `open` they write to the parent's. `field` receives `parse(content)`.
// An element with no rule is ignored, together with its descendants.
const createRule = (children, open) => ({ children: new Map(Object.entries(children)), open });
const createFieldRule = (field, parse) => ({ children: new Map(), field, parse });
const createNumberRule = (field, parse) =>
  createFieldRule(field, (content) =>
    parse(content.includes('<') ? decodeContent(content) : content),
  );

const IGNORED_RULE = createRule({});
const name = createFieldRule('name', parseName);
const type = createFieldRule('type', parseName);
const desc = createFieldRule('description', parseText);
const cmt = createFieldRule('comment', parseText);
const ele = createNumberRule('ele', parseElevationM);
const time = createNumberRule('t', parseTimeMs);
const speed = createNumberRule('speed', parseSpeedMps);
const extensions = createRule({ speed, trackpointextension: createRule({ speed }) });
const point = createRule({ ele, time, speed, extensions }, addPoint);
const trkseg = createRule({ trkpt: point }, startSegment);
const DOCUMENT_RULE = createRule({
  gpx: createRule({
    name,
    metadata: createRule({ name }),
    wpt: createRule({ name, desc, cmt, ele, time }, addWaypoint),
    rte: createRule({ name, type, rtept: point }, (gpx) => addLine(gpx, gpx.routes)),
    trk: createRule({ name, type, trkseg, trkpt: point }, (gpx) => addLine(gpx, gpx.tracks)),
  }),
});

function* decodeInSteps(bytes) {
  const decoder = createXmlDecoder(bytes);
  const chunks = [];
  for (let index = 0; index < bytes.length; index += STEP_SIZE) {
    const chunk = decoder.decode(bytes.subarray(index, index + STEP_SIZE), { stream: true });
    if (index === 0 && /^\s*[^\s<]/.test(chunk)) {
      throw new GpxError('notGpx', 'content does not start with "<"');
    }
    chunks.push(chunk);
    yield (DECODING_FRACTION * index) / bytes.length;
  }
  return chunks.join('');
}

/** Yields the completed fraction after each short step, and returns what parseGpx returns. */
export function* parseGpxInSteps(bytes) {
  const text = yield* decodeInSteps(bytes);
  if (!/\S/.test(text)) throw new GpxError('empty', `${bytes.length} bytes hold no content`);

  const gpx = { name: null, tracks: [], routes: [], waypoints: [] };
  const rules = [DOCUMENT_RULE];
  const targets = [gpx];
  let hasRoot = false;

  const scanner = createXmlScanner(text, {
    onOpen(elementName, attributes) {
      if (!hasRoot && elementName !== 'gpx') {
        throw new GpxError('notGpx', `root element is "${elementName}", expected "gpx"`);
      }
      hasRoot = true;
      const rule = rules[rules.length - 1].children.get(elementName) ?? IGNORED_RULE;
      const parentTarget = targets[targets.length - 1];
      rules.push(rule);
      targets.push(rule.open ? rule.open(parentTarget, attributes) : parentTarget);
    },
    onClose(startIndex, endIndex) {
      const rule = rules.pop();
      const target = targets.pop();
      const value = rule.parse?.(text.slice(startIndex, endIndex));
      if (value !== undefined) target[rule.field] = value;
    },
  });

  try {
    for (let index = 0; index < text.length; index += STEP_SIZE) {
      scanner.scanUntil(index + STEP_SIZE);
      yield DECODING_FRACTION + ((1 - DECODING_FRACTION) * index) / text.length;
    }
  } catch (error) {
    if (error.reason === 'position') error.details.lineNumber = scanner.getLineNumber();
    throw error;
  }
  if (!hasRoot) throw new GpxError('truncated', 'content ends before the root element');
  return gpx;
}

/**
 * Parses GPX 1.0 or 1.1 into `{ name, tracks, routes, waypoints }`, or throws a GpxError. A line is
 * `{ name, type?, points }`, and a waypoint `{ name, lat, lon, ele?, t?, description?, comment? }`.
 * A missing name is null.
 */
export function parseGpx(bytes) {
  const steps = parseGpxInSteps(bytes);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

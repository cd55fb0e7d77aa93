import { getDistanceM } from '../geo/distance.js';
import { createPublishedLine } from '../geo/publishedLine.js';

// A draft is `{ type, title, body, photos, line, location }`. A photo is `{ id, jpeg, thumbnail }`
// and a line is `{ id, record, points, hidesEnds, publishedPoints }`. A stored attachment never
// changes, so other content needs another `id`.

// Covers the rounding of stored coordinates.
const SAME_POSITION_TOLERANCE_M = 1;

export const EMPTY_DRAFT = {
  type: 'condition',
  title: '',
  body: '',
  photos: [],
  line: null,
  location: null,
};

/** `hidesEnds` defaults to true for a recorded track. */
export function createDraftLine({ id, record, points, hidesEnds = record.kind === 'track' }) {
  const publishedPoints = createPublishedLine(points, { hidesEnds });
  return { id, record, points, hidesEnds, publishedPoints };
}

function getLineStart(line) {
  const start = line?.publishedPoints[0];
  return start ? { lat: start.lat, lon: start.lon } : null;
}

export function isAtLineStart({ line, location }) {
  const start = getLineStart(line);
  return Boolean(start && location) && getDistanceM(start, location) < SAME_POSITION_TOLERANCE_M;
}

/** Returns the location for a draft whose line becomes `nextLine`: its start, unless one was chosen. */
export function getLocationForLine(draft, nextLine) {
  return draft.location === null || isAtLineStart(draft) ? getLineStart(nextLine) : draft.location;
}

export function createRecordDraft(line) {
  const location = getLineStart(line);
  return { ...EMPTY_DRAFT, type: 'route', title: line.record.name, line, location };
}

/** `points` is the published line of `post`, or null. */
export function createEditDraft({ type, title, body, lat, lon, trackId }, photos, points) {
  const record = { kind: 'route', name: 'Attached line' };
  const line = points && createDraftLine({ id: trackId, record, points });
  return { type, title, body, photos, line, location: { lat, lon } };
}

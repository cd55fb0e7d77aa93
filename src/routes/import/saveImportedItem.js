import { getDurationS, getMovingDurationS } from '../../geo/duration.js';
import { getEndPositions } from '../../geo/line.js';

// GPX leaves the values of `type` open; these cover Headland's own and those of common exporters.
const ACTIVITY_PATTERNS = {
  hike: /hik|walk|trek|mountaineer/i,
  hunt: /hunt/i,
  overland: /overland|off.?road|4x4/i,
  boat: /boat|sail|kayak|canoe|paddl/i,
  drive: /driv/i,
};

function getActivity(type = '') {
  return Object.keys(ACTIVITY_PATTERNS).find((key) => ACTIVITY_PATTERNS[key].test(type)) ?? 'other';
}

function createTrackFields({ type, points }) {
  return {
    activity: getActivity(type),
    createdAt: points.find(({ t }) => t !== undefined).t,
    durationS: getDurationS(points),
    movingS: getMovingDurationS(points),
  };
}

function createRouteFields({ points }) {
  return { source: 'gpx', waypoints: getEndPositions(points) };
}

/** Stores a line or a waypoint from readGpxDocument, and resolves to its record. */
export function saveImportedItem(library, item) {
  const { kind, name, points } = item;
  if (kind === 'waypoint') return library.createRecord(item);
  const fields = kind === 'track' ? createTrackFields(item) : createRouteFields(item);
  return library.createRecord({ kind, name, ...fields }, points);
}

import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { FieldValue } from 'firebase-admin/firestore';
import { getDistanceM } from '../../src/geo/distance.js';
import { encodePoints } from '../../src/geo/pointCodec.js';
import { createRecordDocument, getCollectionName } from '../../src/sync/recordDocument.js';
import { getEditTimes, getLineVersion } from '../../src/sync/recordMerge.js';
import { describeLine } from '../../src/tracks/services/library.js';
import { findIslandPath, findPlace } from '../../test/fakes/wayGraph.js';

const HOUR_MS = 3_600_000;
const ISLAND_UTC_OFFSET_HOURS = -8;

const TRAVEL_MODES = {
  hike: { speedMps: 1.25, climbMps: 0.25, restRatio: 0.17 },
  hunt: { speedMps: 0.8, climbMps: 0.2, restRatio: 0.6 },
  overland: { speedMps: 6.5, climbMps: 2, restRatio: 0.2, wayKinds: ['track', 'road'] },
  drive: { speedMps: 16, climbMps: 10, restRatio: 0.05, wayKinds: ['road'] },
  boat: { speedMps: 2.8, climbMps: 1, restRatio: 0.1 },
};

// [ownerId, name, activity, daysAgo, startHour, fromName, toName]
const TRACKS = [
  ['morgan', 'Osprey Peak', 'hike', 1, 8.2, 'Kestrel Trailhead', 'Osprey Peak'],
  ['morgan', 'Sail to Salal Harbor', 'boat', 4, 10.5],
  ['morgan', 'Mica Peak with Jo', 'hike', 8, 9.75, 'Hemlock Trailhead', 'Mica Peak'],
  ['morgan', 'Forest roads to Hemlock', 'overland', 19, 13.1, 'Hidden Trailhead', 'Hemlock'],
  ['morgan', 'Coast road to Garnet', 'drive', 27, 15.4, 'Port Alder', 'Garnet'],
  ['morgan', 'Scouting around Bear Lake', 'hunt', 45, 6.3, 'Huckleberry Trailhead', 'Bear Camp'],
  ['jo', 'Trapper Lake before work', 'hike', 2, 7, 'Kestrel Trailhead', 'Trapper Camp'],
  ['jo', 'Huckleberry Peak', 'hike', 12, 8.6, 'Willow Trailhead', 'Huckleberry Peak'],
  ['sam', 'Harbor to harbor', 'boat', 3, 11.2],
  ['sam', 'Up to Cedar Trailhead', 'overland', 15, 14, 'Heron Cove', 'Cedar Trailhead'],
];

// [ownerId, name, fromName, toName]
const ROUTES = [
  ['morgan', 'Overnight at Juniper Camp', 'Kestrel Trailhead', 'Juniper Camp'],
  ['jo', 'Hidden Lake in spring', 'Hidden Trailhead', 'Hidden Camp'],
  ['sam', 'Otter Bay run', 'Port Alder', 'Otter Bay'],
];

// [ownerId, name, placeName, note]
const WAYPOINTS = [
  ['morgan', 'Flat spot for two tents', 'Trapper Camp', 'Out of the wind. Water 50 m north.'],
  ['morgan', 'Overflow parking', 'Juniper Trailhead', 'Fills up by nine on weekends.'],
  ['jo', 'Swimming rock', 'Aster Camp', 'Deep enough to jump in August.'],
  ['sam', 'Fuel dock', 'Salal Harbor', 'Closes at four. Cash only.'],
];

function findWaterPath({ ways }) {
  const { geometry } = ways.features.find(({ properties }) => properties.kind === 'water');
  return geometry.coordinates.map(([lon, lat, ele]) => ({ lat, lon, ele, segment: 0 }));
}

/** Adds times to `path`, with a slower pace uphill. */
function addTimes(path, startMs, { speedMps, climbMps, restRatio }) {
  let t = startMs;
  return path.map((point, index) => {
    const previousPoint = path[Math.max(0, index - 1)];
    const riseM = Math.max(0, point.ele - previousPoint.ele);
    const movingS = getDistanceM(previousPoint, point) / speedMps + riseM / climbMps;
    t += Math.round(movingS * (1 + restRatio) * 1000);
    return { ...point, t };
  });
}

function createTrack(island, [ownerId, name, activity, daysAgo, startHour, fromName, toName]) {
  const mode = TRAVEL_MODES[activity];
  const path = fromName
    ? findIslandPath(island, fromName, toName, mode.wayKinds)
    : findWaterPath(island);
  const utcDayIndex = Math.floor(Date.now() / (24 * HOUR_MS)) - daysAgo;
  const createdAt = Math.round((utcDayIndex * 24 + startHour - ISLAND_UTC_OFFSET_HOURS) * HOUR_MS);
  const points = addTimes(path, createdAt, mode);
  const durationS = Math.round((points.at(-1).t - createdAt) / 1000);
  const movingS = Math.round(durationS / (1 + mode.restRatio));
  return { kind: 'track', ownerId, name, activity, createdAt, durationS, movingS, points };
}

function createRoute(island, [ownerId, name, fromName, toName]) {
  const points = findIslandPath(island, fromName, toName);
  const waypoints = [points[0], points.at(-1)].map(({ lat, lon }) => ({ lat, lon }));
  const createdAt = dayjs().subtract(6, 'day').valueOf();
  return { kind: 'route', ownerId, name, source: 'drawn', waypoints, createdAt, points };
}

function createWaypoint({ places }, [ownerId, name, placeName, note]) {
  const { ele } = places.features.find(
    ({ properties }) => properties.name === placeName,
  ).properties;
  const createdAt = dayjs().subtract(20, 'day').valueOf();
  return { kind: 'waypoint', ownerId, name, note, createdAt, ele, ...findPlace(places, placeName) };
}

function addRecord(firestore, batch, { points, ...fields }) {
  const id = randomUUID();
  const record = { ...fields, ...(points && describeLine(id, points)) };
  record.editedAt = getEditTimes(undefined, record, record.createdAt);
  const recordRef = firestore.collection(getCollectionName(record.kind)).doc(id);
  batch.set(recordRef, {
    ...createRecordDocument(record),
    updatedAt: FieldValue.serverTimestamp(),
  });
  if (!points) return;
  batch.set(recordRef.collection('chunks').doc(`${getLineVersion(record)}_0`), {
    ownerId: record.ownerId,
    editedAt: record.editedAt.geometry,
    chunkCount: 1,
    text: encodePoints(points),
  });
}

/** Writes records in the format that the app uploads. */
export async function seedTracks({ firestore, island }) {
  const records = [
    ...TRACKS.map((track) => createTrack(island, track)),
    ...ROUTES.map((route) => createRoute(island, route)),
    ...WAYPOINTS.map((waypoint) => createWaypoint(island, waypoint)),
  ];
  const batch = firestore.batch();
  records.forEach((record) => addRecord(firestore, batch, record));
  await batch.commit();
}

import { truncateText } from '../../core/truncateText.js';
import { waitForNextTask } from '../../core/waitForNextTask.js';
import { getLineLengthM } from '../../geo/distance.js';
import { GpxError } from '../../gpx/GpxError.js';
import { listLines } from '../../gpx/listLines.js';
import { parseGpxInSteps } from '../../gpx/parseGpx.js';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../tracks/recordSchema.js';

export const MAX_FILE_SIZE_MB = 50;
const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

function describeLine(line, defaultName) {
  return {
    ...line,
    name: truncateText(line.name ?? defaultName, MAX_NAME_LENGTH),
    distanceM: getLineLengthM(line.points),
  };
}

function describeWaypoint({ name, lat, lon, ele = null, description, comment }, index) {
  const noteParts = new Set([description, comment].filter((text) => text && text !== name));
  return {
    kind: 'waypoint',
    name: truncateText(name ?? `Waypoint ${index + 1}`, MAX_NAME_LENGTH),
    note: truncateText([...noteParts].join('\n'), MAX_NOTE_LENGTH),
    lat,
    lon,
    ele,
  };
}

function describeContents(gpx, fileName) {
  const lines = listLines(gpx);
  const title = gpx.name ?? (fileName.replace(/\.gpx$/i, '').trim() || 'Imported route');
  return {
    lines: lines.map((line, index) =>
      describeLine(line, lines.length === 1 ? title : `${title} ${index + 1}`),
    ),
    waypoints: gpx.waypoints.map(describeWaypoint),
  };
}

/**
 * Reads a picked document into `{ lines, waypoints }`, all named, and lets the UI run between
 * steps. Resolves to null once `signal` is aborted; rejects with a GpxError for unusable content.
 */
export async function readGpxDocument(document, { signal, onProgress }) {
  if (document.sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new GpxError('tooLarge', `sizeBytes ${document.sizeBytes} > ${MAX_FILE_SIZE_BYTES}`);
  }
  const steps = parseGpxInSteps(await document.readBytes());
  while (!signal.aborted) {
    const { done, value } = steps.next();
    if (done) return describeContents(value, document.name);
    onProgress(value);
    await waitForNextTask();
  }
  return null;
}

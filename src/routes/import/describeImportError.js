import { GpxError } from '../../gpx/GpxError.js';
import { MAX_LINE_COUNT, MAX_WAYPOINT_COUNT } from '../../gpx/parseGpx.js';
import { formatNumber } from '../../ui/formatUnits.js';
import { MAX_FILE_SIZE_MB } from './readGpxDocument.js';

const EXPORT_AGAIN = 'Export it again from the app that made it.';
const SPLIT_FILE = 'Split it into smaller files.';

const MESSAGES = {
  empty: () => `This file is empty. ${EXPORT_AGAIN}`,
  notGpx: () => 'This is not a GPX file. Choose a track or route that was exported as GPX.',
  truncated: () =>
    'This file is incomplete: it stops partway through. Download or export it again.',
  malformed: ({ lineNumber }) => `This file is damaged at line ${lineNumber}. ${EXPORT_AGAIN}`,
  position: ({ lineNumber }) =>
    `The point at line ${lineNumber} has no valid latitude and longitude. ${EXPORT_AGAIN}`,
  encoding: ({ value }) =>
    `This file uses the text encoding ${value}, which Headland cannot read. Save it as UTF-8.`,
  entities: () => `This file declares XML entities, which GPX does not use. ${EXPORT_AGAIN}`,
  tooLarge: () => `This file is larger than ${MAX_FILE_SIZE_MB} MB. ${SPLIT_FILE}`,
  tooManyLines: () =>
    `This file has more than ${formatNumber(MAX_LINE_COUNT)} tracks and routes. ${SPLIT_FILE}`,
  tooManyWaypoints: () =>
    `This file has more than ${formatNumber(MAX_WAYPOINT_COUNT)} waypoints. ${SPLIT_FILE}`,
};

/** Returns the cause of a failed import in the user's words. */
export function describeImportError(error) {
  return error instanceof GpxError
    ? MESSAGES[error.reason](error.details)
    : 'This file could not be opened. If it is stored online, download it to this phone first.';
}

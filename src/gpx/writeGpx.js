import { escapeUTF8 } from 'entities/escape';
import { splitSegments } from '../geo/line.js';

const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Headland" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">`;

// XML 1.0 cannot represent these characters, even as references.
const INVALID_XML_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
// Characters that a file system reserves, and those that have a meaning in a file URI.
const RESERVED_FILE_NAME_PATTERN = /[\u0000-\u001F\u007F/\\:*?"<>|#%[\]{}^`\s]+/g;
// A character takes up to 4 bytes, and a file name at most 255.
const MAX_FILE_NAME_LENGTH = 60;

function writeTextElement(elementName, text) {
  return `<${elementName}>${escapeUTF8(text.replace(INVALID_XML_PATTERN, ''))}</${elementName}>`;
}

// The digit counts are those of the stored format. toFixed ignores the locale.
function writePoint(elementName, { lat, lon, ele, t, speed }) {
  let content = '';
  if (ele !== undefined) content += `<ele>${ele.toFixed(1)}</ele>`;
  if (t !== undefined) content += `<time>${new Date(t).toISOString()}</time>`;
  if (speed !== undefined) {
    content += `<extensions><gpxtpx:TrackPointExtension><gpxtpx:speed>${speed.toFixed(1)}</gpxtpx:speed></gpxtpx:TrackPointExtension></extensions>`;
  }
  return `<${elementName} lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${content}</${elementName}>`;
}

function writePoints(elementName, points) {
  return points.map((point) => writePoint(elementName, point)).join('\n');
}

/**
 * Returns a GPX 1.1 document with one line; `kind` is 'track' or 'route'. An `rte` element has no
 * segments, so a route with several is written as a `trk`.
 */
export function writeGpx({ name, kind, activity, points }) {
  const segments = splitSegments(points);
  const nameElement = writeTextElement('name', name);
  const description = nameElement + (activity ? writeTextElement('type', activity) : '');
  const lineElements =
    kind === 'route' && segments.length === 1
      ? [`<rte>${description}`, writePoints('rtept', points), '</rte>']
      : [
          `<trk>${description}`,
          ...segments.map((segment) => `<trkseg>\n${writePoints('trkpt', segment)}\n</trkseg>`),
          '</trk>',
        ];
  return [HEADER, `<metadata>${nameElement}</metadata>`, ...lineElements, '</gpx>\n'].join('\n');
}

/** Returns a name ending in ".gpx" that is valid on iOS, Android and Windows. */
export function createGpxFileName(name) {
  const words = name.replace(RESERVED_FILE_NAME_PATTERN, ' ').replace(INVALID_XML_PATTERN, '');
  const baseName = [...words]
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || 'Headland'}.gpx`;
}

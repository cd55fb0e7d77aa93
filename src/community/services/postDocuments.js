import { isValidPosition } from '../../geo/distance.js';
import { createLinePreview } from '../../geo/linePreview.js';
import { getLineStats } from '../../geo/lineStats.js';
import { decodePoints } from '../../geo/pointCodec.js';
import { listGeohashPrefixes } from '../geohashCells.js';

export const FORMAT_VERSION = 1;

// The limit of a synced route, which a published line can become.
const MAX_ELEVATION_M = 100_000;

/** The rules read the author of an attachment from this prefix. */
export const createPostId = (authorId, uniqueId) => `${authorId}_${uniqueId}`;
export const getReportId = (postId, reporterId) => `${postId}_${reporterId}`;
export const getPhotoPath = (postId, photoId) => `posts/${postId}/photos/${photoId}`;
export const getLinePath = (postId, lineId) => `posts/${postId}/lines/${lineId}`;

export function listAttachmentPaths(postId, { photoUrls, trackId }) {
  return trackId === null ? photoUrls : [...photoUrls, getLinePath(postId, trackId)];
}

function summarizeLine(points) {
  const { distanceM, gainM } = getLineStats(points);
  return { preview: createLinePreview(points), distanceM, gainM };
}

/** Returns the fields of a post document that derive from `draft`, except the thumbnail's bytes. */
export function createPostContent(postId, { type, title, body, photos, line, location }) {
  return {
    type,
    title,
    body,
    lat: location.lat,
    lon: location.lon,
    geohashPrefixes: listGeohashPrefixes(location),
    photoUrls: photos.map(({ id }) => getPhotoPath(postId, id)),
    trackId: line && line.id,
    lineSummary: line && summarizeLine(line.publishedPoints),
  };
}

const isValidPoint = (point) =>
  isValidPosition(point) && Math.abs(point.ele ?? 0) <= MAX_ELEVATION_M;

/** Decodes a line that another client wrote, which the rules cannot check. Returns null if damaged. */
export function parsePublishedLine(text) {
  try {
    const points = decodePoints(text).map(({ t, speed, ...point }) => point);
    if (points.length < 2 || !points.every(isValidPoint)) {
      throw new Error('text must encode at least 2 points, all in range');
    }
    return points;
  } catch (error) {
    console.warn('Published line is unreadable', error);
    return null;
  }
}

/** Converts a post document to serializable data. A damaged line preview becomes null. */
export function parsePost(snapshot) {
  const { createdAt, updatedAt, thumbnail, lineSummary, geohashPrefixes, ...fields } =
    snapshot.data();
  return {
    ...fields,
    id: snapshot.id,
    createdAt: createdAt.toMillis(),
    updatedAt: updatedAt.toMillis(),
    thumbnail: thumbnail && thumbnail.toBase64(),
    lineSummary: lineSummary && {
      ...lineSummary,
      preview: parsePublishedLine(lineSummary.preview) && lineSummary.preview,
    },
  };
}

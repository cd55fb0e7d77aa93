import { Bytes, serverTimestamp, Timestamp } from 'firebase/firestore';

export const POST_ID = 'author_first';
export const POST_PATH = `posts/${POST_ID}`;
export const PHOTO_PATH = `${POST_PATH}/photos/cover`;
export const LINE_PATH = `${POST_PATH}/lines/trail`;

export const createBytes = (byteCount) => Bytes.fromUint8Array(new Uint8Array(byteCount));

export const ATTACHMENT_FIELDS = {
  photoUrls: [PHOTO_PATH],
  thumbnail: createBytes(10),
  trackId: 'trail',
  lineSummary: { preview: 'encoded', distanceM: 900, gainM: null },
};

export function createPostData(overrides) {
  return {
    formatVersion: 1,
    authorId: 'author',
    authorName: 'Ash',
    type: 'condition',
    title: 'Ice',
    body: '',
    lat: 47.75,
    lon: -123.41,
    geohashPrefixes: ['c', 'c2', 'c22', 'c22d', 'c22dk'],
    photoUrls: [],
    thumbnail: null,
    trackId: null,
    lineSummary: null,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    reportCount: 0,
    hidden: false,
    ...overrides,
  };
}

const UPLOAD_FIELDS = { formatVersion: 1, authorId: 'author', expiresAt: new Timestamp(2e9, 0) };

export function createPhotoData(overrides) {
  return { ...UPLOAD_FIELDS, jpeg: createBytes(100), thumbnail: createBytes(10), ...overrides };
}

export const createLineData = (overrides) => ({
  ...UPLOAD_FIELDS,
  points: 'encoded',
  ...overrides,
});

import { getSyncedFields } from './recordMerge.js';

const FORMAT_VERSION = 1;

export const getCollectionName = (kind) => `${kind}s`;

/** Returns the Firestore fields of `record`, except the server's `updatedAt` and `shareId`. */
export function createRecordDocument(record) {
  const header = { formatVersion: FORMAT_VERSION, ownerId: record.ownerId };
  return record.isDeleted
    ? { ...header, isDeleted: true }
    : { ...header, ...getSyncedFields(record), createdAt: new Date(record.createdAt) };
}

/** Reverses createRecordDocument. Returns null for a document of another format version. */
export function parseRecordDocument({ id, kind }, data) {
  if (data.formatVersion !== FORMAT_VERSION) return null;
  const header = { id, kind, ownerId: data.ownerId };
  if (data.isDeleted) return { ...header, isDeleted: true };
  return {
    ...header,
    ...getSyncedFields({ ...data, kind }),
    createdAt: data.createdAt.toMillis(),
    shareId: data.shareId ?? null,
  };
}

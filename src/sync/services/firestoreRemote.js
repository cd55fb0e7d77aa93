import { doc, onSnapshot, serverTimestamp } from 'firebase/firestore';
import {
  documentId,
  limit as limitTo,
  orderBy,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import { commitTransaction, fetchDocument, queryDocuments } from '../../core/firestoreRequests.js';
import { createRecordDocument, getCollectionName, parseRecordDocument } from '../recordDocument.js';
import { getLineVersion } from '../recordMerge.js';

const REQUEST_TIMEOUT_MS = 60_000;

function parseSnapshot(record, snapshot) {
  if (!snapshot.exists()) return null;
  const remoteRecord = parseRecordDocument(record, snapshot.data());
  if (!remoteRecord) throw new Error(`${snapshot.ref.path} has an unknown formatVersion`);
  return remoteRecord;
}

function describeChange(kind, snapshot) {
  const { id } = snapshot;
  const { seconds, nanoseconds } = snapshot.get('updatedAt');
  return {
    record: parseRecordDocument({ id, kind }, snapshot.data()),
    cursor: { seconds, nanoseconds, id },
  };
}

/** The account's records in Firestore. */
export function createFirestoreRemote(firestore) {
  const getHeadRef = (ownerId) => doc(firestore, 'syncHeads', ownerId);
  const getRecordRef = ({ kind, id }) => doc(firestore, getCollectionName(kind), id);
  const getChunkRef = (record, index) =>
    doc(getRecordRef(record), 'chunks', `${getLineVersion(record)}_${index}`);
  const commitOperations = (runOperations) =>
    commitTransaction(firestore, runOperations, REQUEST_TIMEOUT_MS);

  return {
    /** Resolves with the account's version of `record`, or null. */
    readRecord: (record) =>
      commitOperations(async (transaction) =>
        parseSnapshot(record, await transaction.get(getRecordRef(record))),
      ),

    /** Atomically replaces the account's version with `getNextRecord(version)` and returns that. */
    updateRecord: (record, getNextRecord) =>
      commitOperations(async (transaction) => {
        const recordRef = getRecordRef(record);
        const headRef = getHeadRef(record.ownerId);
        // Reading the head serializes one owner's commits, so `updatedAt` increases in commit
        // order and no change can appear behind a cursor.
        const [snapshot] = await Promise.all([
          transaction.get(recordRef),
          transaction.get(headRef),
        ]);
        const remoteRecord = parseSnapshot(record, snapshot);
        const nextRecord = getNextRecord(remoteRecord);
        if (nextRecord === remoteRecord) return remoteRecord;
        const data = { ...createRecordDocument(nextRecord), updatedAt: serverTimestamp() };
        // Merging keeps the server's `shareId`; a tombstone replaces every field.
        transaction.set(recordRef, data, { merge: !nextRecord.isDeleted });
        transaction.set(headRef, { updatedAt: serverTimestamp() });
        return nextRecord;
      }),

    writeChunk: (record, index, { text, chunkCount }) =>
      commitOperations(async (transaction) => {
        transaction.set(getChunkRef(record, index), {
          ownerId: record.ownerId,
          editedAt: record.editedAt.geometry,
          chunkCount,
          text,
        });
      }),

    async readChunk(record, index) {
      const { path } = getChunkRef(record, index);
      return (await fetchDocument(firestore, path, REQUEST_TIMEOUT_MS)).data();
    },

    /** Lists `{ record, cursor }` after `cursor`. `record` is null for an unknown format. */
    async listChanges({ ownerId, kind, cursor, limit }) {
      const constraints = [
        where('ownerId', '==', ownerId),
        orderBy('updatedAt'),
        orderBy(documentId()),
        ...(cursor
          ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)]
          : []),
        limitTo(limit),
      ];
      const changesQuery = { collectionName: getCollectionName(kind), constraints };
      const snapshots = await queryDocuments(firestore, changesQuery, REQUEST_TIMEOUT_MS);
      return snapshots.map((snapshot) => describeChange(kind, snapshot));
    },

    /** Calls `listener` after each commit, and whenever the SDK regains its connection. */
    subscribeToChanges: (ownerId, listener) =>
      onSnapshot(
        getHeadRef(ownerId),
        { includeMetadataChanges: true },
        ({ metadata }) => !metadata.fromCache && listener(),
        (error) => console.warn(`Listener on syncHeads/${ownerId} failed`, error),
      ),
  };
}

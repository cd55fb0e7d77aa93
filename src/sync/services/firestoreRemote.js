import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit as limitTo,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { createRecordDocument, getCollectionName, parseRecordDocument } from '../recordDocument.js';
import { getLineVersion } from '../recordMerge.js';
import { ConnectionError } from './ConnectionError.js';

const REQUEST_TIMEOUT_MS = 60_000;
const TRANSACTION_OPTIONS = { maxAttempts: 3 };
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

/** Rejects with a ConnectionError for every SDK failure that is not a refusal of the request. */
async function awaitResponse(request) {
  try {
    const timeoutError = new ConnectionError(`No response in timeoutMs ${REQUEST_TIMEOUT_MS}`);
    return await pTimeout(request, REQUEST_TIMEOUT_MS, timeoutError);
  } catch (error) {
    if (!error.code || REFUSAL_CODES.includes(error.code)) throw error;
    throw new ConnectionError(`Request failed with code ${error.code}`, { cause: error });
  }
}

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

/**
 * The account's records in Firestore. Every write is a transaction, because a transaction fails
 * offline, whereas a plain write stays queued and commits at an unknown later time.
 */
export function createFirestoreRemote(firestore) {
  const getHeadRef = (ownerId) => doc(firestore, 'syncHeads', ownerId);
  const getRecordRef = ({ kind, id }) => doc(firestore, getCollectionName(kind), id);
  const getChunkRef = (record, index) =>
    doc(getRecordRef(record), 'chunks', `${getLineVersion(record)}_${index}`);
  const commitTransaction = (runOperations) =>
    awaitResponse(runTransaction(firestore, runOperations, TRANSACTION_OPTIONS));

  return {
    /** Resolves with the account's version of `record`, or null. */
    readRecord: (record) =>
      commitTransaction(async (transaction) =>
        parseSnapshot(record, await transaction.get(getRecordRef(record))),
      ),

    /** Atomically replaces the account's version with `getNextRecord(version)` and returns that. */
    updateRecord: (record, getNextRecord) =>
      commitTransaction(async (transaction) => {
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
      commitTransaction(async (transaction) => {
        transaction.set(getChunkRef(record, index), {
          ownerId: record.ownerId,
          editedAt: record.editedAt.geometry,
          chunkCount,
          text,
        });
      }),

    async readChunk(record, index) {
      const snapshot = await awaitResponse(getDocFromServer(getChunkRef(record, index)));
      if (!snapshot.exists()) throw new Error(`${snapshot.ref.path} does not exist`);
      return snapshot.data();
    },

    /** Lists `{ record, cursor }` after `cursor`. `record` is null for an unknown format. */
    async listChanges({ ownerId, kind, cursor, limit }) {
      const changesQuery = query(
        collection(firestore, getCollectionName(kind)),
        where('ownerId', '==', ownerId),
        orderBy('updatedAt'),
        orderBy(documentId()),
        ...(cursor
          ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)]
          : []),
        limitTo(limit),
      );
      const { docs } = await awaitResponse(getDocsFromServer(changesQuery));
      return docs.map((snapshot) => describeChange(kind, snapshot));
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

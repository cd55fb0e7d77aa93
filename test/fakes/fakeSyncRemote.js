import { getLineVersion, getSyncedFields } from '../../src/sync/recordMerge.js';
import { createEmitter } from './createEmitter.js';

const getChunkKey = (record, index) => `${record.id}/${getLineVersion(record)}/${index}`;

function copyRecord(record) {
  const { id, kind, ownerId, isDeleted } = record;
  const fields = isDeleted ? { isDeleted } : { ...getSyncedFields(record), shareId: null };
  return structuredClone({ id, kind, ownerId, ...fields });
}

/** The interface of createFirestoreRemote in memory, including the server's removal of chunks. */
export function createFakeSyncRemote() {
  const changesById = new Map();
  const chunksByKey = new Map();
  const commits = createEmitter();
  let lastCursor = 0;

  const getRecord = ({ id }) => changesById.get(id)?.record ?? null;

  function deleteObsoleteChunks({ id, isDeleted, editedAt }) {
    for (const [key, chunk] of chunksByKey) {
      const isObsolete = isDeleted || chunk.editedAt < editedAt.geometry;
      if (chunk.recordId === id && isObsolete) chunksByKey.delete(key);
    }
  }

  return {
    listRecords: () => [...changesById.values()].map(({ record }) => record),
    readRecord: async (record) => getRecord(record),
    async updateRecord(record, getNextRecord) {
      const nextRecord = getNextRecord(getRecord(record));
      if (nextRecord === getRecord(record)) return nextRecord;
      lastCursor += 1;
      changesById.set(record.id, { record: copyRecord(nextRecord), cursor: lastCursor });
      deleteObsoleteChunks(nextRecord);
      commits.emit();
      return nextRecord;
    },
    async writeChunk(record, index, chunk) {
      const origin = { recordId: record.id, editedAt: record.editedAt.geometry };
      chunksByKey.set(getChunkKey(record, index), { ...chunk, ...origin });
    },
    async readChunk(record, index) {
      const key = getChunkKey(record, index);
      if (!chunksByKey.has(key)) throw new Error(`chunk ${key} does not exist`);
      return chunksByKey.get(key);
    },
    listChanges: async ({ ownerId, kind, cursor, limit }) =>
      [...changesById.values()]
        .filter(({ record }) => record.ownerId === ownerId && record.kind === kind)
        .filter((change) => change.cursor > (cursor ?? 0))
        .sort((a, b) => a.cursor - b.cursor)
        .slice(0, limit),
    subscribeToChanges: (ownerId, listener) => commits.subscribe(listener),
  };
}

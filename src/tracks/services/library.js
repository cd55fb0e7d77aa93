import pLimit from 'p-limit';
import { GUEST_OWNER_ID, selectOwnerId } from '../../account/accountSlice.js';
import { getBounds } from '../../geo/bounds.js';
import { createLinePreview } from '../../geo/linePreview.js';
import { getLineStats } from '../../geo/lineStats.js';
import { decodePoints, encodePoints } from '../../geo/pointCodec.js';
import {
  getEditTimes,
  hasNewLine,
  hasUnsyncedChanges,
  mergeRecords,
} from '../../sync/recordMerge.js';
import { selectGuestRecords, selectRecordsById } from '../librarySlice.js';
import { createRecordStorage } from './recordStorage.js';

const getRecord = (store, recordId) => selectRecordsById(store.getState())[recordId];

/** Returns the fields of a record that derive from its points. */
export function describeLine(pointsId, points) {
  return {
    pointsId,
    pointCount: points.length,
    bounds: getBounds(points),
    preview: createLinePreview(points),
    ...getLineStats(points),
  };
}

/** Returns the changes that the user makes. Each calls `onChange` once it is stored. */
function createLocalChanges({ store, platform: { clock, createId } }, storage, onChange) {
  async function writeLocalChange(record) {
    const writtenRecord = await storage.writeRecord({
      ...record,
      syncState: record.ownerId === GUEST_OWNER_ID ? 'local' : 'pending',
      updatedAt: clock.now(),
      revision: record.revision + 1,
    });
    onChange();
    return writtenRecord;
  }

  function writeEdit(previousRecord, record) {
    const editedAt = getEditTimes(previousRecord, record, clock.now());
    return writeLocalChange({ ...record, editedAt });
  }

  async function writeLine(pointsId, points) {
    await storage.writePointsText(pointsId, encodePoints(points));
    return describeLine(pointsId, points);
  }

  return {
    /** `fields` has `kind` and `name`, and overrides the statistics derived from `points`. */
    async createRecord({ id = createId(), ...fields }, points) {
      const ownerId = selectOwnerId(store.getState());
      const line = points && (await writeLine(id, points));
      const record = { id, ownerId, createdAt: clock.now(), revision: 0, ...line, ...fields };
      return writeEdit(undefined, record);
    },

    async updateRecord(recordId, changes, points) {
      const record = getRecord(store, recordId);
      if (!record || record.isDeleted) throw new Error(`recordId ${recordId} does not exist`);
      const line = points && (await writeLine(createId(), points));
      const updatedRecord = await writeEdit(record, { ...record, ...line, ...changes });
      await storage.deleteReplacedPoints(record, updatedRecord);
      return updatedRecord;
    },

    async deleteRecord(recordId) {
      const record = getRecord(store, recordId);
      if (!record) return;
      const { id, kind, ownerId, revision } = record;
      if (ownerId === GUEST_OWNER_ID) {
        await storage.eraseRecord(record);
        return;
      }
      const tombstone = await writeLocalChange({ id, kind, ownerId, revision, isDeleted: true });
      await storage.deleteReplacedPoints(record, tombstone);
    },

    async transferGuestRecords(ownerId) {
      for (const record of selectGuestRecords(store.getState())) {
        await writeLocalChange({ ...record, ownerId });
      }
    },
  };
}

/** Returns the changes that come from the account. */
function createRemoteChanges({ store }, storage) {
  function describeMergedRecord(record, remoteRecord) {
    return {
      revision: 0,
      updatedAt: Math.max(...Object.values(remoteRecord.editedAt)),
      ...record,
      ...mergeRecords(record, remoteRecord),
      syncState: hasUnsyncedChanges(record, remoteRecord) ? 'pending' : 'synced',
    };
  }

  return {
    /**
     * Merges the account's version into the record as it is now, so an edit made during a request
     * stays pending. `pointsText` is required when the account's line replaces the stored one.
     */
    async applyRemoteRecord(remoteRecord, pointsText) {
      const { id, ownerId } = remoteRecord;
      if (ownerId !== selectOwnerId(store.getState())) {
        throw new Error(`ownerId ${ownerId} of record ${id} is not the current owner`);
      }
      const record = getRecord(store, id);
      if (remoteRecord.isDeleted) {
        if (record) await storage.eraseRecord(record);
        return;
      }
      const mergedRecord = describeMergedRecord(record, remoteRecord);
      if (JSON.stringify(mergedRecord) === JSON.stringify(record)) return;
      if (hasNewLine(mergedRecord, record)) {
        if (!pointsText) throw new Error(`pointsText is required for record ${id}`);
        await storage.writePointsText(mergedRecord.pointsId, pointsText);
      }
      await storage.writeRecord(mergedRecord);
      await storage.deleteReplacedPoints(record, mergedRecord);
    },

    /** `shareId` is null after a revocation. Only the server writes it, so nothing is uploaded. */
    async setShareId(recordId, shareId) {
      const record = getRecord(store, recordId);
      if (record && !record.isDeleted) await storage.writeRecord({ ...record, shareId });
    },

    async eraseOwnerRecords(ownerId) {
      for (const record of Object.values(selectRecordsById(store.getState()))) {
        if (record.ownerId === ownerId) await storage.eraseRecord(record);
      }
    },
  };
}

/**
 * Stores tracks, routes and waypoints: one key-value record each, and one file for the points of
 * a line. A points file never changes; new points get a new `pointsId`. Changes run one at a time,
 * and each writes the file before the record.
 */
export function createLibrary(runtime) {
  const storage = createRecordStorage(runtime);
  const enqueueChange = pLimit(1);
  const changeListeners = [];
  const changes = {
    ...createLocalChanges(runtime, storage, () =>
      changeListeners.forEach((listener) => listener()),
    ),
    ...createRemoteChanges(runtime, storage),
  };
  const queuedChanges = Object.entries(changes).map(([name, applyChange]) => [
    name,
    (...changeArguments) => enqueueChange(applyChange, ...changeArguments),
  ]);

  return {
    ...Object.fromEntries(queuedChanges),
    start: storage.loadRecords,
    readPoints: async ({ pointsId }) => decodePoints(await storage.readPointsText(pointsId)),
    readPointsText: storage.readPointsText,
    addLocalChangeListener(listener) {
      changeListeners.push(listener);
    },
  };
}

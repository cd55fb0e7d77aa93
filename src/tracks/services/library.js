import pLimit from 'p-limit';
import { GUEST_OWNER_ID, selectOwnerId } from '../../account/accountSlice.js';
import { parseVersioned, serializeVersioned } from '../../core/versionedJson.js';
import { getBounds } from '../../geo/bounds.js';
import { createLinePreview } from '../../geo/linePreview.js';
import { getLineStats } from '../../geo/lineStats.js';
import { decodePoints, encodePoints } from '../../geo/pointCodec.js';
import { putRecord, removeRecord, selectRecordsById, setLibrary } from '../librarySlice.js';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'record/';

const getPointsPath = (pointsId) => `documents/points/${pointsId}.json`;

function describeLine(pointsId, points) {
  return {
    pointsId,
    pointCount: points.length,
    bounds: getBounds(points),
    preview: createLinePreview(points),
    ...getLineStats(points),
  };
}

/**
 * Stores tracks, routes and waypoints: one key-value record each, and one file for the points of
 * a line. A points file never changes; new points get a new `pointsId`. Changes run one at a time,
 * and each writes the file before the record.
 */
export function createLibrary({ store, platform: { keyValue, files, clock, createId } }) {
  const enqueueChange = pLimit(1);

  const getRecord = (recordId) => selectRecordsById(store.getState())[recordId];

  async function writeRecord(record) {
    await keyValue.setItem(KEY_PREFIX + record.id, serializeVersioned(FORMAT_VERSION, record));
    store.dispatch(putRecord(record));
    return record;
  }

  function writeLocalChange(record) {
    const syncState = record.ownerId === GUEST_OWNER_ID ? 'local' : 'pending';
    return writeRecord({
      ...record,
      syncState,
      updatedAt: clock.now(),
      revision: record.revision + 1,
    });
  }

  async function writeLine(pointsId, points) {
    await files.writeFile(getPointsPath(pointsId), encodePoints(points));
    return describeLine(pointsId, points);
  }

  async function deletePoints({ pointsId }) {
    if (pointsId) await files.deleteFile(getPointsPath(pointsId));
  }

  async function createRecord({ id = createId(), ...fields }, points) {
    const line = points && (await writeLine(id, points));
    const ownerId = selectOwnerId(store.getState());
    return writeLocalChange({
      id,
      ownerId,
      createdAt: clock.now(),
      revision: 0,
      ...line,
      ...fields,
    });
  }

  async function updateRecord(recordId, changes, points) {
    const record = getRecord(recordId);
    if (!record || record.isDeleted) throw new Error(`recordId ${recordId} does not exist`);
    const line = points && (await writeLine(createId(), points));
    const updatedRecord = await writeLocalChange({ ...record, ...line, ...changes });
    if (line) await deletePoints(record);
    return updatedRecord;
  }

  async function deleteRecord(recordId) {
    const record = getRecord(recordId);
    if (!record) return;
    const { id, kind, ownerId, revision } = record;
    if (ownerId === GUEST_OWNER_ID) {
      await keyValue.removeItem(KEY_PREFIX + id);
      store.dispatch(removeRecord(id));
    } else {
      await writeLocalChange({ id, kind, ownerId, revision, isDeleted: true });
    }
    await deletePoints(record);
  }

  return {
    /** Loads every record and no points. An unreadable record stays in storage and is counted. */
    async start() {
      const keys = (await keyValue.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const library = { recordsById: {}, unreadableCount: 0 };
      for (const [key, text] of await keyValue.multiGet(keys)) {
        try {
          const record = parseVersioned(FORMAT_VERSION, text);
          library.recordsById[record.id] = record;
        } catch (error) {
          console.warn(`Stored value ${key} is unreadable`, error);
          library.unreadableCount += 1;
        }
      }
      store.dispatch(setLibrary(library));
    },

    /** `fields` has `kind` and `name`, and overrides the statistics derived from `points`. */
    createRecord: (fields, points) => enqueueChange(createRecord, fields, points),
    updateRecord: (recordId, changes, points) =>
      enqueueChange(updateRecord, recordId, changes, points),
    deleteRecord: (recordId) => enqueueChange(deleteRecord, recordId),
    readPoints: async ({ pointsId }) => decodePoints(await files.readText(getPointsPath(pointsId))),
  };
}

import { parseVersioned, serializeVersioned } from '../../core/versionedJson.js';
import { putRecord, removeRecord, setLibrary } from '../librarySlice.js';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'record/';

const getPointsPath = (pointsId) => `documents/points/${pointsId}.json`;

/** Reads and writes records and points files, and keeps the store equal to the stored records. */
export function createRecordStorage({ store, platform: { keyValue, files, clock } }) {
  const unreadableKeys = new Set();

  /** The account can deliver a record whose stored value is unreadable; that value is kept. */
  async function preserveUnreadableValue(key) {
    if (!unreadableKeys.has(key)) return;
    await keyValue.setItem(`unreadable/${key}/${clock.now()}`, await keyValue.getItem(key));
    unreadableKeys.delete(key);
  }

  return {
    /** Loads every record and no points. An unreadable record stays in storage and is counted. */
    async loadRecords() {
      const keys = (await keyValue.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const recordsById = {};
      for (const [key, text] of await keyValue.multiGet(keys)) {
        try {
          const record = parseVersioned(FORMAT_VERSION, text);
          recordsById[record.id] = record;
        } catch (error) {
          console.warn(`Stored value ${key} is unreadable`, error);
          unreadableKeys.add(key);
        }
      }
      store.dispatch(setLibrary({ recordsById, unreadableCount: unreadableKeys.size }));
    },

    async writeRecord(record) {
      const key = KEY_PREFIX + record.id;
      await preserveUnreadableValue(key);
      await keyValue.setItem(key, serializeVersioned(FORMAT_VERSION, record));
      store.dispatch(putRecord(record));
      return record;
    },

    async eraseRecord({ id, pointsId }) {
      await keyValue.removeItem(KEY_PREFIX + id);
      store.dispatch(removeRecord(id));
      if (pointsId) await files.deleteFile(getPointsPath(pointsId));
    },

    readPointsText: (pointsId) => files.readText(getPointsPath(pointsId)),
    writePointsText: (pointsId, text) => files.writeFile(getPointsPath(pointsId), text),

    async deleteReplacedPoints(previousRecord, record) {
      const pointsId = previousRecord?.pointsId;
      if (pointsId && pointsId !== record.pointsId) await files.deleteFile(getPointsPath(pointsId));
    },
  };
}

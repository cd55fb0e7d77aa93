import pLimit from 'p-limit';
import { showErrorNotice } from '../core/noticeSlice.js';
import { parseVersioned, serializeVersioned } from '../core/versionedJson.js';
import { restoreSlice } from './createStore.js';

/**
 * Keeps the listed `fields` of each `{ slice, formatVersion, fields }` entry in key-value storage.
 * An unreadable value is copied to an `unreadable/` key before the slice is written again.
 */
export function createStatePersistence({ store, platform: { keyValue, clock }, entries }) {
  const enqueueWrite = pLimit(1);
  const writtenFieldsByEntry = new Map();
  let isFailing = false;

  const getKey = (entry) => `state/${entry.slice.name}`;

  function selectFields({ slice, fields }) {
    const sliceState = store.getState()[slice.name];
    return Object.fromEntries(fields.map((field) => [field, sliceState[field]]));
  }

  function hasChanged(entry) {
    const writtenFields = writtenFieldsByEntry.get(entry);
    const sliceState = store.getState()[entry.slice.name];
    return entry.fields.some((field) => sliceState[field] !== writtenFields[field]);
  }

  async function restoreEntry(entry) {
    const key = getKey(entry);
    const text = await keyValue.getItem(key);
    try {
      const fields = text === null ? {} : parseVersioned(entry.formatVersion, text);
      store.dispatch(restoreSlice({ sliceName: entry.slice.name, fields }));
    } catch (error) {
      console.warn(`Stored value ${key} is unreadable`, error);
      await keyValue.setItem(`unreadable/${key}/${clock.now()}`, text);
      await keyValue.removeItem(key);
      store.dispatch(showErrorNotice('Some saved settings could not be read and were reset.'));
    }
    writtenFieldsByEntry.set(entry, selectFields(entry));
  }

  async function writeChangedEntries() {
    for (const entry of entries.filter(hasChanged)) {
      const fields = selectFields(entry);
      await keyValue.setItem(getKey(entry), serializeVersioned(entry.formatVersion, fields));
      writtenFieldsByEntry.set(entry, fields);
    }
    isFailing = false;
  }

  function reportWriteFailure(error) {
    if (isFailing) return;
    isFailing = true;
    console.warn('Writing persisted state failed', error);
    store.dispatch(showErrorNotice('Changes could not be saved. Free some space on this phone.'));
  }

  /** Resolves when every change so far is stored; rejects when a write fails. */
  const flushState = () => enqueueWrite(writeChangedEntries);

  return {
    flushState,
    async restoreState() {
      await Promise.all(entries.map(restoreEntry));
      store.subscribe(() => {
        if (enqueueWrite.pendingCount === 0 && entries.some(hasChanged)) {
          flushState().catch(reportWriteFailure);
        }
      });
    },
  };
}

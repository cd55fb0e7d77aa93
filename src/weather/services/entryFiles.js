import pLimit from 'p-limit';
import { parseVersioned, serializeVersioned } from '../../core/versionedJson.js';

const FORMAT_VERSION = 1;
const FILE_NAME_PATTERN = /^(.+)@(\d+)\.json$/;

/**
 * Keeps at most `maxFileCount` values in `directory`. A file is named `<key>@<updatedAtMs>.json`,
 * so the directory listing is the index. `findEvictionIndex(index)` selects the item to delete.
 */
export function createEntryFiles({ files, directory, maxFileCount, findEvictionIndex = () => 0 }) {
  const enqueueTask = pLimit(1);
  // `{ key, updatedAtMs }`, oldest first; null until the directory has been listed.
  let index = null;

  const getPath = ({ key, updatedAtMs }) => `${directory}/${key}@${updatedAtMs}.json`;

  async function loadIndex() {
    index ??= (await files.listDirectory(directory))
      .map((fileName) => FILE_NAME_PATTERN.exec(fileName))
      .filter(Boolean)
      .map(([, key, updatedAtMs]) => ({ key, updatedAtMs: Number(updatedAtMs) }))
      .sort((a, b) => a.updatedAtMs - b.updatedAtMs);
  }

  async function readEntry(key) {
    await loadIndex();
    const item = index.filter((other) => other.key === key).at(-1);
    if (!item) return null;
    const value = parseVersioned(FORMAT_VERSION, await files.readText(getPath(item)));
    return { value, updatedAtMs: item.updatedAtMs };
  }

  async function writeEntry(key, { value, updatedAtMs }) {
    await loadIndex();
    const item = { key, updatedAtMs };
    await files.writeFile(getPath(item), serializeVersioned(FORMAT_VERSION, value));
    const previousPaths = index.map(getPath);
    index = [...index.filter((other) => other.key !== key), item];
    while (index.length > maxFileCount) index.splice(findEvictionIndex(index), 1);
    const keptPaths = new Set(index.map(getPath));
    for (const path of previousPaths) {
      if (!keptPaths.has(path)) await files.deleteFile(path);
    }
  }

  return {
    loadIndex: () => enqueueTask(loadIndex),
    /** Returns the stored keys, oldest first; none before `loadIndex` resolves. */
    listKeys: () => index?.map(({ key }) => key) ?? [],
    /** Resolves with `{ value, updatedAtMs }`, or null when `key` has no file. */
    readEntry: (key) => enqueueTask(readEntry, key),
    writeEntry: (key, entry) => enqueueTask(writeEntry, key, entry),
  };
}

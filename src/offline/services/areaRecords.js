import { parseVersioned, serializeVersioned } from '../../core/versionedJson.js';
import { AREAS_DIRECTORY, getAreaDirectory, getAreaRecordPath } from '../offlinePaths.js';

// A record is stored beside its tiles, so a restored backup never lists an area that has no tiles.

const FORMAT_VERSION = 1;

export function writeAreaRecord(files, area) {
  return files.writeFile(getAreaRecordPath(area.id), serializeVersioned(FORMAT_VERSION, area));
}

/** Deletes the record first, so an interrupted deletion leaves an orphan, not a partial area. */
export async function deleteAreaFiles(files, areaId) {
  await files.deleteFile(getAreaRecordPath(areaId));
  await files.deleteDirectory(getAreaDirectory(areaId));
}

/** Returns `{ areas, unreadableAreaIds, orphanAreaIds }`; an orphan directory has no record. */
export async function readAreaRecords(files) {
  const result = { areas: [], unreadableAreaIds: [], orphanAreaIds: [] };
  for (const areaId of await files.listDirectory(AREAS_DIRECTORY)) {
    const path = getAreaRecordPath(areaId);
    if (!(await files.hasFile(path))) {
      result.orphanAreaIds.push(areaId);
      continue;
    }
    try {
      result.areas.push(parseVersioned(FORMAT_VERSION, await files.readText(path)));
    } catch (error) {
      console.warn(`Stored file ${path} is unreadable`, error);
      result.unreadableAreaIds.push(areaId);
    }
  }
  result.areas.sort((a, b) => a.createdAt - b.createdAt);
  return result;
}

// plugins/withOfflineBackupExclusion.js keeps `documents/offline` out of device backups.
export const AREAS_DIRECTORY = 'documents/offline/areas';
export const GLYPHS_DIRECTORY = 'documents/offline/glyphs';

export const getAreaDirectory = (areaId) => `${AREAS_DIRECTORY}/${areaId}`;
export const getAreaRecordPath = (areaId) => `${getAreaDirectory(areaId)}/area.json`;
export const getSourceDirectory = (areaId, sourceId) => `${getAreaDirectory(areaId)}/${sourceId}`;

export function getTilePath(areaId, sourceId, { z, x, y }) {
  return `${getSourceDirectory(areaId, sourceId)}/${z}/${x}/${y}`;
}

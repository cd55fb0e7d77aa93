import { getTilePath } from '../offlinePaths.js';
import { selectReadyAreas } from '../offlineSlice.js';

export function createOfflineTiles({ store, platform: { files } }) {
  return {
    /** Returns the bytes of `tile` (`{ z, x, y }`) from any ready area, or null. */
    async readTile(sourceId, tile) {
      for (const area of selectReadyAreas(store.getState())) {
        const path = getTilePath(area.id, sourceId, tile);
        if (await files.hasFile(path)) return files.readBytes(path);
      }
      return null;
    },
  };
}

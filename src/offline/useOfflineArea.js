import { useSelector } from 'react-redux';
import { selectAreaInUse } from './areaSelectors.js';

/** Returns the ready area whose tiles of `sourceId` a map at `camera` draws, or null. */
export function useOfflineArea(sourceId, camera) {
  return useSelector((state) => selectAreaInUse(state, sourceId, camera));
}

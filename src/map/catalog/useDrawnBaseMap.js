import { useSelector } from 'react-redux';
import { useRuntime } from '../../ui/runtimeContext.js';
import { selectCamera } from '../mapSlice.js';
import { selectDrawnBaseMap } from './layerAvailability.js';

/** Returns the catalog entry of the base map at `camera`, which defaults to the main map's. */
export function useDrawnBaseMap(camera) {
  const { tileSources } = useRuntime();
  return useSelector((state) =>
    selectDrawnBaseMap(state, tileSources, camera ?? selectCamera(state)),
  );
}

import { observeStore } from '../../core/observeStore.js';
import { selectPosition } from '../location/locationSlice.js';
import { coversPosition } from './coverage.js';
import { resolveTileSource } from './layerCatalog.js';
import { selectHasChosenBaseMap, setBaseMap } from './layersSlice.js';

/** On a first launch, chooses Topo if the first position is in its coverage, and Outdoor if not. */
export function createInitialBaseMapController({ store, tileSources }) {
  function chooseBaseMap(position) {
    if (!position || selectHasChosenBaseMap(store.getState())) return;
    const topoSource = resolveTileSource(tileSources, 'topo');
    const hasTopo = Boolean(topoSource.url) && coversPosition(topoSource, position);
    store.dispatch(setBaseMap(hasTopo ? 'topo' : 'outdoor'));
  }

  return {
    start() {
      observeStore(store, selectPosition, chooseBaseMap);
    },
  };
}

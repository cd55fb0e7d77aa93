import { useSelector } from 'react-redux';
import { selectActiveLayerIds } from '../../map/catalog/layersSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAsyncValue } from '../../ui/useAsyncValue.js';
import { isLayerAvailable, OPTIONAL_LAYERS, planDownload } from '../downloadPlan.js';

export const DEFAULT_DETAIL = 'high';

/**
 * Returns the result of planDownload with `freeBytes`, `availableLayers` (the catalog entries that
 * have data in `bbox`) and `layers` (the chosen ids among them). Without `layerIds`, the map's
 * active layers are chosen.
 */
export function useDownloadPlan({ bbox, layerIds, detail = DEFAULT_DETAIL }) {
  const { platform, tileSources } = useRuntime();
  const activeLayerIds = useSelector(selectActiveLayerIds);
  const { value: freeBytes = Infinity } = useAsyncValue(platform.files.getFreeBytes);
  const availableLayers = OPTIONAL_LAYERS.filter((layer) =>
    isLayerAvailable(tileSources, layer, bbox),
  );
  const layers = availableLayers
    .map(({ id }) => id)
    .filter((id) => (layerIds ?? activeLayerIds).includes(id));
  const plan = planDownload({ bbox, layers, detail }, { tileSources, freeBytes });
  return { ...plan, freeBytes, availableLayers, layers };
}

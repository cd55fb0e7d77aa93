import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { MIN_STORED_ZOOM } from '../../offline/areaSelectors.js';
import { useOfflineArea } from '../../offline/useOfflineArea.js';
import { useTileUrl } from '../../offline/useTileUrl.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useUnits } from '../../ui/useUnits.js';
import { LayerGroup } from '../layers/LayerGroup.js';
import { resolveTileSource } from './layerCatalog.js';
import {
  createHillshadeLayers,
  createRasterLayers,
  createStyleSource,
  createVectorLayers,
} from './layerGroups.js';
import { MAP_ICONS } from './layerImages.js';
import { selectSourceRetryCount } from './tileServerSlice.js';

/** Draws `layers` from a catalog source: its stored tiles inside an offline area, or its server. */
function TileLayerGroup({ name, sourceId, camera, layers, images }) {
  const { tileSources } = useRuntime();
  const url = useTileUrl(sourceId, camera);
  const storedMaxZoom = useOfflineArea(sourceId, camera)?.maxZoomBySource[sourceId];
  const retryCount = useSelector((state) => selectSourceRetryCount(state, sourceId));
  // MapLibre requests failed tiles at once only for a source with a new id.
  const id = retryCount === 0 ? name : `${name}-${retryCount}`;
  const group = useMemo(() => {
    const source = { ...resolveTileSource(tileSources, sourceId), url };
    const storedZooms = storedMaxZoom !== undefined && {
      minZoom: Math.max(source.minZoom, MIN_STORED_ZOOM),
      maxZoom: storedMaxZoom,
    };
    return { id, source: createStyleSource({ ...source, ...storedZooms }), layers, images };
  }, [id, images, layers, sourceId, storedMaxZoom, tileSources, url]);
  return url ? <LayerGroup group={group} /> : null;
}

export function RasterLayer({ sourceId, opacity, camera }) {
  const layers = useMemo(() => createRasterLayers(sourceId, opacity), [sourceId, opacity]);
  return <TileLayerGroup name={sourceId} sourceId={sourceId} camera={camera} layers={layers} />;
}

export function HillshadeLayer({ name = 'hillshade', opacity, camera }) {
  const layers = useMemo(() => createHillshadeLayers(opacity), [opacity]);
  return <TileLayerGroup name={name} sourceId="elevation" camera={camera} layers={layers} />;
}

export function VectorLayers({ styleId, camera }) {
  const units = useUnits();
  const hasGlyphs = Boolean(useTileUrl('glyphs', camera));
  const layers = useMemo(
    () => createVectorLayers(styleId, { units, hasGlyphs }),
    [styleId, units, hasGlyphs],
  );
  return (
    <TileLayerGroup
      name={styleId}
      sourceId="vector"
      camera={camera}
      layers={layers}
      images={MAP_ICONS}
    />
  );
}

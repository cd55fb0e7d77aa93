import { useMemo } from 'react';
import { useTileUrl } from '../../offline/useTileUrl.js';
import { LayerGroup } from '../layers/LayerGroup.js';

export function CatalogLayers({ camera }) {
  const url = useTileUrl('topo', camera);
  const group = useMemo(
    () => ({
      id: 'topo',
      source: { type: 'raster', tiles: [url], tileSize: 256, minzoom: 8, maxzoom: 14 },
      layers: [{ id: 'raster', level: 'base', type: 'raster' }],
    }),
    [url],
  );
  return <LayerGroup group={group} />;
}

import { SlopeLayer } from '../slope/SlopeLayer.js';
import { SlopeLegend, SlopeMapLegend } from '../slope/SlopeLegend.js';
import { createSlopeController } from '../slope/slopeController.js';
import { slopeSlice } from '../slope/slopeSlice.js';
import { createTerrainController } from '../slope/terrainController.js';
import { createInitialBaseMapController } from './initialBaseMap.js';
import { TILE_OVERLAYS } from './layerCatalog.js';
import { LayerNotices, LayerNoticesAboveSheet } from './LayerNotices.js';
import { LayersButton } from './LayersButton.js';
import { LayersSheet } from './LayersSheet.js';
import { layersSlice } from './layersSlice.js';
import { HillshadeLayer, RasterLayer } from './TileLayers.js';
import { createTileServerProbe } from './tileServerProbe.js';
import { tileServerSlice } from './tileServerSlice.js';

const OVERLAY_COMPONENTS = {
  slope: { Layer: SlopeLayer, Details: SlopeLegend },
  hillshade: { Layer: HillshadeLayer },
  streams: { Layer: (props) => <RasterLayer sourceId="streams" {...props} /> },
  watersheds: { Layer: (props) => <RasterLayer sourceId="watersheds" {...props} /> },
};

export const layersFeature = {
  slices: [layersSlice, slopeSlice, tileServerSlice],
  persistedState: [
    {
      slice: layersSlice,
      formatVersion: 1,
      fields: ['baseMap', 'overlays', 'previousOpacityById'],
    },
  ],
  createControllers: (runtime) => ({
    terrain: createTerrainController(runtime),
    slope: createSlopeController(runtime),
    tileServerProbe: createTileServerProbe(runtime),
    initialBaseMap: createInitialBaseMapController(runtime),
  }),
  mapSheets: { layers: { Component: LayersSheet } },
  mapOverlays: TILE_OVERLAYS.map((overlay) => ({ ...overlay, ...OVERLAY_COMPONENTS[overlay.id] })),
  slots: {
    mapAlerts: [LayerNoticesAboveSheet],
    mapBanners: [LayerNotices, SlopeMapLegend],
    mapButtons: [LayersButton],
  },
};

import { createTerrainController } from '../slope/terrainController.js';
import { layersSlice } from './layersSlice.js';

export const layersFeature = {
  slices: [layersSlice],
  persistedState: [
    {
      slice: layersSlice,
      formatVersion: 1,
      fields: ['baseMap', 'overlays', 'previousOpacityById'],
    },
  ],
  createControllers: (runtime) => ({ terrain: createTerrainController(runtime) }),
};

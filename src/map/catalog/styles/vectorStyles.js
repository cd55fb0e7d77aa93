import { createLabelLayers } from './labelLayers.js';
import {
  createBackgroundLayer,
  createBoundaryLayers,
  createLandLayers,
  createWaterLayers,
} from './landLayers.js';
import { IMAGERY_PALETTE, OUTDOOR_PALETTE, STREET_PALETTE } from './palettes.js';
import { createRoadLayers } from './roadLayers.js';

function createFullStyle(palette, units) {
  return [
    createBackgroundLayer(palette),
    ...createLandLayers(palette),
    ...createWaterLayers(palette),
    ...createBoundaryLayers(palette),
    ...createRoadLayers(palette),
    ...createLabelLayers(palette, units),
  ];
}

/** Each function takes the units and returns layers for the OpenMapTiles schema. */
export const VECTOR_STYLES = {
  outdoor: (units) => createFullStyle(OUTDOOR_PALETTE, units),
  street: (units) => createFullStyle(STREET_PALETTE, units),
  // Ways and names above satellite imagery.
  imagery: (units) => [
    createBackgroundLayer(IMAGERY_PALETTE),
    ...createBoundaryLayers(IMAGERY_PALETTE),
    ...createRoadLayers(IMAGERY_PALETTE),
    ...createLabelLayers(IMAGERY_PALETTE, units),
  ],
  // The whole Street style below a chart, whose tiles are transparent away from the coast.
  underlay: (units) =>
    createFullStyle(STREET_PALETTE, units).map((layer) => ({ ...layer, level: 'background' })),
};

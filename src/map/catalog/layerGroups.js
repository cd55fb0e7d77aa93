import { interpolateZoom } from './styles/expressions.js';
import { VECTOR_STYLES } from './styles/vectorStyles.js';

const RASTER_TILE_SIZE_PX = 256;

/** The level of each raster source, which is also the id of the layer that draws it. */
const RASTER_LEVELS = {
  topo: 'base',
  satellite: 'base',
  nautical: 'chart',
  streams: 'overlay',
  watersheds: 'overlay',
};

/** The hillshade opacity that is part of the Outdoor style. */
export const OUTDOOR_RELIEF_OPACITY = 0.38;

/** Converts a resolved tile source to its style-spec form. */
export function createStyleSource({ type, url, minZoom, maxZoom }) {
  return {
    type,
    tiles: [url],
    minzoom: minZoom,
    maxzoom: maxZoom,
    ...(type !== 'vector' && { tileSize: RASTER_TILE_SIZE_PX }),
    ...(type === 'raster-dem' && { encoding: 'terrarium' }),
  };
}

export function createRasterLayers(sourceId, opacity) {
  const level = RASTER_LEVELS[sourceId];
  return [{ id: 'raster', level, type: 'raster', paint: { 'raster-opacity': opacity } }];
}

/**
 * A hillshade layer has no opacity, so `opacity` scales its exaggeration. The shadow and highlight
 * colours and the light's direction keep their defaults: the native bindings pass a single value
 * where MapLibre Native expects an array, which throws on both platforms.
 */
export function createHillshadeLayers(opacity) {
  return [
    {
      id: 'hillshade',
      level: 'hillshade',
      type: 'hillshade',
      paint: {
        'hillshade-method': 'igor',
        'hillshade-illumination-anchor': 'map',
        // Enlarged elevation pixels look blotchy, so the shading fades at street zooms.
        'hillshade-exaggeration': interpolateZoom([13, 0.6 * opacity], [16, 0.3 * opacity]),
      },
    },
  ];
}

/** Labels are left out when no glyph address is configured, because they could not be drawn. */
export function createVectorLayers(styleId, { units, hasGlyphs }) {
  return VECTOR_STYLES[styleId](units).filter(({ type }) => hasGlyphs || type !== 'symbol');
}

import { interpolateZoom } from '../../map/catalog/styles/expressions.js';

/** The conventional reflectivity scale, from light to heavy precipitation. */
export const RADAR_COLORS = ['#04E9E7', '#019FF4', '#01C501', '#FDF802', '#FD9500', '#FD0000'];

const STALE_OPACITY_RATIO = 0.6;
// At street zooms one radar cell covers the view, and would hide the roads.
const STREET_OPACITY_RATIO = 0.45;

/** A frame that is not live is drawn in grey. */
export function createRadarGroup({ timeMs, tileUrl, maxZoom }, { opacity, isLive }) {
  const maxOpacity = isLive ? opacity : opacity * STALE_OPACITY_RATIO;
  return {
    id: `radar-${timeMs}`,
    source: { type: 'raster', tiles: [tileUrl], tileSize: 256, maxzoom: maxZoom },
    layers: [
      {
        id: 'raster',
        level: 'radar',
        type: 'raster',
        paint: {
          'raster-opacity': interpolateZoom(
            [10, maxOpacity],
            [13, maxOpacity * STREET_OPACITY_RATIO],
          ),
          'raster-saturation': isLive ? 0 : -1,
          'raster-fade-duration': 0,
        },
      },
    ],
  };
}

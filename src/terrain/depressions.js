import { containsPosition } from '../geo/bounds.js';

// Elevation tiles do not tell the sea floor from land below sea level. These bounds contain such
// land and no ocean. `minElevationM` is the lowest land or lake surface inside them.
const DEPRESSIONS = [
  { name: 'Death Valley', bounds: [-117.6, 35.6, -116.3, 37], minElevationM: -86 },
  { name: 'Salton Trough', bounds: [-116.5, 32, -115, 33.9], minElevationM: -75 },
  { name: 'Lake Enriquillo', bounds: [-72, 18.35, -71.35, 18.6], minElevationM: -46 },
  { name: 'Laguna del Carbón', bounds: [-68.9, -49.8, -68.1, -49.4], minElevationM: -105 },
  { name: 'Chott Melrhir', bounds: [5.8, 33.6, 8.3, 34.6], minElevationM: -40 },
  { name: 'Qattara and Faiyum', bounds: [25, 28.5, 31.2, 30.6], minElevationM: -133 },
  { name: 'Jordan Rift Valley', bounds: [35.2, 30.4, 35.8, 33.1], minElevationM: -440 },
  { name: 'Danakil', bounds: [39.9, 13, 41, 14.5], minElevationM: -125 },
  { name: 'Lake Assal', bounds: [42.3, 11.58, 42.49, 11.8], minElevationM: -155 },
  { name: 'Caspian', bounds: [45, 36, 55, 50], minElevationM: -28 },
  { name: 'Turpan', bounds: [88, 42, 91, 43.3], minElevationM: -154 },
  { name: 'Lake Eyre', bounds: [136, -30, 139.5, -27.5], minElevationM: -15 },
];

/** Returns the elevation below which a tile's value at `position` is under water. */
export function getMinElevationM(position) {
  return DEPRESSIONS.find(({ bounds }) => containsPosition(bounds, position))?.minElevationM ?? 0;
}

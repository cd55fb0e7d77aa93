import { RADIANS_PER_DEGREE } from './distance.js';
import { projectPosition } from './mercator.js';

// A tile is `{ z, x, y }` in the XYZ scheme: rows count from the north.

const WORLD_SIZE_M = 2 * Math.PI * 6378137;

export const getTileKey = ({ z, x, y }) => `${z}/${x}/${y}`;

/** Returns the column in [0, 2^z) that equals `x` modulo the width of the world. */
export const wrapColumn = (x, z) => ((x % 2 ** z) + 2 ** z) % 2 ** z;

function formatMercatorBox({ z, x, y }) {
  const toMetres = (index) => (index / 2 ** z - 0.5) * WORLD_SIZE_M;
  return [toMetres(x), -toMetres(y + 1), toMetres(x + 1), -toMetres(y)].join();
}

/** Fills in `{z}`, `{x}`, `{y}` and `{bbox-epsg-3857}`, as MapLibre does. */
export function expandTileUrl(template, tile) {
  return template
    .replace(/\{([zxy])\}/g, (match, name) => tile[name])
    .replace('{bbox-epsg-3857}', () => formatMercatorBox(tile));
}

/** Returns `[west, south, east, north]`; `y` may be fractional. */
export function getTileBounds({ z, x, y }) {
  const getLon = (column) => (column / 2 ** z - 0.5) * 360;
  const getLat = (row) =>
    Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) / RADIANS_PER_DEGREE;
  return [getLon(x), getLat(y + 1), getLon(x + 1), getLat(y)];
}

function getTileRange([west, south, east, north], z) {
  const size = 2 ** z;
  const topLeft = projectPosition({ lat: north, lon: west });
  const bottomRight = projectPosition({ lat: south, lon: east < west ? east + 360 : east });
  const getRow = ({ y }) => Math.max(0, Math.min(size - 1, Math.floor(y * size)));
  const firstColumn = Math.floor(topLeft.x * size);
  return {
    firstColumn,
    firstRow: getRow(topLeft),
    columnCount: Math.max(1, Math.min(size, Math.ceil(bottomRight.x * size) - firstColumn)),
    rowCount: getRow(bottomRight) - getRow(topLeft) + 1,
  };
}

/** Returns the length of `listTiles(bounds, z)` in constant time. */
export function countTiles(bounds, z) {
  const { columnCount, rowCount } = getTileRange(bounds, z);
  return columnCount * rowCount;
}

/** Returns the tiles that intersect `bounds`, row by row. `bounds` may cross the antimeridian. */
export function listTiles(bounds, z) {
  const { firstColumn, firstRow, columnCount, rowCount } = getTileRange(bounds, z);
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    z,
    x: wrapColumn(firstColumn + (index % columnCount), z),
    y: firstRow + Math.floor(index / columnCount),
  }));
}

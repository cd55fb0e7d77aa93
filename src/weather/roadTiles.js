import { getDistanceM, offsetPosition, RADIANS_PER_DEGREE } from '../geo/distance.js';
import { getTileBounds, listTiles } from '../geo/tiles.js';

// Roads are requested and stored per tile. A tile of this zoom is about 3.5 km wide at 45° N.
const TILE_ZOOM = 13;
const MAX_VISIBLE_TILE_COUNT = 20;
const LOOK_AHEAD_M = 1000;

export const MIN_ROAD_MAP_ZOOM = 12;

const toTileKey = ({ x, y }) => `${x}_${y}`;

export function getRoadTileBounds(tileKey) {
  const [x, y] = tileKey.split('_').map(Number);
  return getTileBounds({ z: TILE_ZOOM, x, y });
}

/** Returns the keys of the tiles in `bounds`, nearest to the camera's centre first. */
export function listVisibleTileKeys({ center, zoom }, bounds) {
  if (zoom < MIN_ROAD_MAP_ZOOM || !bounds) return [];
  return listTiles(bounds, TILE_ZOOM)
    .map((tile) => {
      const [west, south, east, north] = getTileBounds(tile);
      const tileCenter = { lat: (south + north) / 2, lon: (west + east) / 2 };
      return { tile, distanceM: getDistanceM(center, tileCenter) };
    })
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, MAX_VISIBLE_TILE_COUNT)
    .map(({ tile }) => toTileKey(tile));
}

/** Returns the keys of the tile at `position` and of the tile that its course leads to. */
export function listDrivingTileKeys(position) {
  const angle = position.course * RADIANS_PER_DEGREE;
  const distanceM = position.course === null ? 0 : LOOK_AHEAD_M;
  const ahead = offsetPosition(position, distanceM * Math.sin(angle), distanceM * Math.cos(angle));
  const tiles = [position, ahead].flatMap(({ lat, lon }) =>
    listTiles([lon, lat, lon, lat], TILE_ZOOM),
  );
  return [...new Set(tiles.map(toTileKey))];
}

/** Returns each road of the tiles' `entries` once. */
export function mergeRoads(entries) {
  const roads = entries.flatMap(({ value }) => value ?? []);
  return [...new Map(roads.map((road) => [road.id, road])).values()];
}

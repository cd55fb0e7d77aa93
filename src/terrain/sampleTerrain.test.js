import {
  createGrid,
  createPlane,
  getPixelPosition,
  SAMPLE_TILE,
} from '../../test/helpers/elevationTiles.js';
import { sampleElevations, sampleSlopes } from './sampleTerrain.js';

const ZOOMS = { minZoom: 0, maxZoom: 13 };

const createLoader = (getElevationM) => jest.fn(async (tile) => createGrid(getElevationM, tile));
const createLongLine = () =>
  Array.from({ length: 300 }, (_, index) => getPixelPosition(256 * index + 100, 100));

test('interpolates elevation between pixel centres, also across a tile edge', async () => {
  const loadGrid = createLoader((column, row) => 1000 + column + 2 * row);
  const positions = [getPixelPosition(10.75, 20.5), getPixelPosition(256, 0)];

  const elevations = await sampleElevations(positions, ZOOMS, loadGrid);

  expect(elevations).toEqual([expect.closeTo(1050.25), expect.closeTo(1254.5)]);
});

test('the sea reads as 0', async () => {
  const loadGrid = createLoader(() => -180);

  expect(await sampleElevations([getPixelPosition(9, 9)], ZOOMS, loadGrid)).toEqual([0]);
});

test.each([
  ['Badwater Basin', 36.25, -116.82, -85],
  ['the Salton Sea shore', 33.35, -115.73, -68],
  ['the Dead Sea shore', 31.46, 35.4, -420],
])('land below sea level keeps its elevation at %s', async (name, lat, lon, elevationM) => {
  const loadGrid = createLoader(() => elevationM);

  expect(await sampleElevations([{ lat, lon }], ZOOMS, loadGrid)).toEqual([elevationM]);
});

test.each([
  ['the Gulf of California', 31.4, -114.6, 0],
  ['the Mediterranean off Haifa', 32.9, 34.95, 0],
  ['the Caspian Sea', 42, 50.5, -28],
])('%s reads as its surface, not its floor', async (name, lat, lon, surfaceM) => {
  const loadGrid = createLoader(() => -500);

  expect(await sampleElevations([{ lat, lon }], ZOOMS, loadGrid)).toEqual([surfaceM]);
});

test('land below sea level has a slope', async () => {
  const loadGrid = async () => createGrid((column) => -400 + column);

  const [slopeDegrees] = await sampleSlopes([{ lat: 31.46, lon: 35.4 }], loadGrid);

  expect(slopeDegrees).toBeCloseTo(3.5, 1);
});

test('only the positions in a missing tile are null', async () => {
  const loadGrid = async (tile) => (tile.x === SAMPLE_TILE.x ? createGrid(() => 700) : null);
  const positions = [getPixelPosition(100, 100), getPixelPosition(400, 100)];

  expect(await sampleElevations(positions, ZOOMS, loadGrid)).toEqual([700, null]);
  expect(await sampleSlopes(positions, loadGrid)).toEqual([0, null]);
});

test('loads a tile once for all the positions in it', async () => {
  const loadGrid = createLoader(() => 700);

  await sampleElevations([getPixelPosition(9, 9), getPixelPosition(200, 200)], ZOOMS, loadGrid);

  expect(loadGrid.mock.calls).toEqual([[SAMPLE_TILE]]);
});

test('reads the slope at a corner of a tile', async () => {
  const slopes = await sampleSlopes([getPixelPosition(0.5, 255.5)], createLoader(createPlane(33)));

  expect(slopes).toEqual([expect.closeTo(33, 1)]);
});

test('reads the elevations of a long line from at most 64 coarser tiles', async () => {
  const loadGrid = jest.fn(async () => null);

  await sampleElevations(createLongLine(), ZOOMS, loadGrid);

  expect(loadGrid.mock.calls.length).toBeLessThanOrEqual(64);
  expect(loadGrid.mock.calls[0][0].z).toBe(10);
});

test('reports unknown slopes for a line of more than 256 tiles, without loading any', async () => {
  const loadGrid = jest.fn();

  expect(await sampleSlopes(createLongLine(), loadGrid)).toEqual(Array(300).fill(null));
  expect(loadGrid).not.toHaveBeenCalled();
});

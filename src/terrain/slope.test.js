import { createGrid, createPlane, SAMPLE_TILE } from '../../test/helpers/elevationTiles.js';
import { computeSlopeGrid } from './computeSlopeGrid.js';
import { createSlopeImage } from './createSlopeImage.js';
import { padElevationGrid } from './padElevationGrid.js';
import { decodePng } from './png.js';
import { getSlopeBandIndex } from './slopeBands.js';

const OFFSETS = [-1, 0, 1];

function createGrids(getElevationM) {
  const { z, x, y } = SAMPLE_TILE;
  return OFFSETS.flatMap((rowOffset) =>
    OFFSETS.map((columnOffset) =>
      createGrid(getElevationM, { z, x: x + columnOffset, y: y + rowOffset }),
    ),
  );
}

const computeTileSlopes = (grids) => computeSlopeGrid(padElevationGrid(grids), SAMPLE_TILE);
const getMaxError = (slopes, expectedDegrees) =>
  slopes.reduce((maxError, degrees) => Math.max(maxError, Math.abs(degrees - expectedDegrees)), 0);

test.each([
  [26.99, -1],
  [27, 0],
  [29.99, 0],
  [30, 1],
  [34.99, 1],
  [35, 2],
  [45, 2],
  [45.01, 3],
])('%d° is in band %d', (degrees, expectedIndex) => {
  expect(getSlopeBandIndex(degrees)).toBe(expectedIndex);
});

test('a plane has its slope at every pixel', () => {
  expect(getMaxError(computeTileSlopes(createGrids(createPlane(38))), 38)).toBeLessThan(0.05);
});

test('the border comes from the adjacent tiles, so no seam appears', () => {
  const getElevationM = (column, row) => 5000 + ((column * 7 + row * row) % 89);

  const padded = padElevationGrid(createGrids(getElevationM));

  const isExpected = (elevationM, index) =>
    elevationM === getElevationM((index % 258) - 1, Math.floor(index / 258) - 1);
  expect(padded.every(isExpected)).toBe(true);
});

test('a plane keeps its slope at an edge whose adjacent tile is missing', () => {
  const grids = createGrids(createPlane(38)).map((grid, index) => (index === 4 ? grid : null));

  expect(getMaxError(computeTileSlopes(grids), 38)).toBeLessThan(0.05);
});

test('the sea floor has no slope and makes no cliff of a low shore', () => {
  const slopes = computeTileSlopes(createGrids((column) => (column < 100 ? 1 : -20 * column)));

  expect(getMaxError(slopes, 0)).toBeLessThan(5);
});

test.each([
  [20, [0, 0, 0, 0]],
  [28, [1, 2, 3, 255]],
  [50, [10, 11, 12, 255]],
])('the image of a %d° plane has the colour %j', (degrees, expectedColor) => {
  const bandColors = ['#010203', '#040506', '#070809', '#0a0b0c'];

  const png = createSlopeImage(createGrids(createPlane(degrees)), SAMPLE_TILE, bandColors);

  expect(decodePng(png, 256).every((byte, index) => byte === expectedColor[index % 4])).toBe(true);
});

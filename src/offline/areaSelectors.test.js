import { selectAreaInUse, selectUsesStoredGlyphs } from './areaSelectors.js';

const AREA = { state: 'ready', bbox: [10, 45, 10.1, 45.1], maxZoomBySource: { topo: 14 } };
const INSIDE = { center: { lat: 45.05, lon: 10.05 }, zoom: 12 };
const ADJACENT = { center: { lat: 45.05, lon: 10.12 }, zoom: 12 };
const DISTANT = { center: { lat: 35, lon: 139 }, zoom: 12 };

const createState = (areas, isOnline = true) => ({ offline: { areas }, device: { isOnline } });

test.each([true, false])('uses the area around the camera when isOnline is %s', (isOnline) => {
  expect(selectAreaInUse(createState([AREA], isOnline), 'topo', INSIDE)).toBe(AREA);
});

test('uses an area that is only in view when offline, but not when online', () => {
  expect(selectAreaInUse(createState([AREA], false), 'topo', ADJACENT)).toBe(AREA);
  expect(selectAreaInUse(createState([AREA], true), 'topo', ADJACENT)).toBeNull();
});

test('ignores an area that is not ready', () => {
  const state = createState([{ ...AREA, state: 'downloading' }]);

  expect(selectAreaInUse(state, 'topo', INSIDE)).toBeNull();
});

test('ignores an area that lacks the source', () => {
  expect(selectAreaInUse(createState([AREA]), 'satellite', INSIDE)).toBeNull();
});

test('ignores areas below the lowest stored zoom', () => {
  expect(selectAreaInUse(createState([AREA]), 'topo', { ...INSIDE, zoom: 3 })).toBeNull();
});

test('prefers the most detailed of overlapping areas', () => {
  const detailedArea = { ...AREA, maxZoomBySource: { topo: 16 } };

  expect(selectAreaInUse(createState([AREA, detailedArea]), 'topo', INSIDE)).toBe(detailedArea);
});

test('keeps the stored glyphs across the edge of an area, but not on another continent', () => {
  expect(selectUsesStoredGlyphs(createState([AREA]), ADJACENT)).toBe(true);
  expect(selectUsesStoredGlyphs(createState([AREA]), DISTANT)).toBe(false);
});

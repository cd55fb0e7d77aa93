import { createStore } from '../../app/createStore.js';
import { deviceSlice, setIsOnline } from '../../core/deviceSlice.js';
import { offlineSlice } from '../../offline/offlineSlice.js';
import { locationSlice, setPosition } from '../location/locationSlice.js';
import { mapSlice, setCamera } from '../mapSlice.js';
import { slopeSlice } from '../slope/slopeSlice.js';
import { coversPosition } from './coverage.js';
import { createInitialBaseMapController } from './initialBaseMap.js';
import { selectDrawnBaseMap } from './layerAvailability.js';
import { DOWNLOADABLE_LAYERS, getLayer, resolveTileSource } from './layerCatalog.js';
import {
  hideOverlay,
  layersSlice,
  selectBaseMapId,
  selectOverlayOpacity,
  setBaseMap,
  setOverlayOpacity,
  showOverlay,
} from './layersSlice.js';
import { selectLayerNotices } from './selectLayerNotices.js';
import { tileServerSlice } from './tileServerSlice.js';

const DENVER = { lat: 39.74, lon: -104.99 };
const INNSBRUCK = { lat: 47.27, lon: 11.39 };
const TILE_SOURCES = Object.fromEntries(
  DOWNLOADABLE_LAYERS.flatMap(({ sourceIds }) => sourceIds).map((id) => [id, { url: id }]),
);

function createMapStore({ center = DENVER, zoom = 13, actions = [] } = {}) {
  const slices = [deviceSlice, layersSlice, locationSlice, mapSlice, offlineSlice, slopeSlice];
  const store = createStore([...slices, tileServerSlice]);
  [setCamera({ center, zoom, bearing: 0 }), ...actions].forEach(store.dispatch);
  return store;
}

const listMessages = (store, tileSources = TILE_SOURCES) =>
  selectLayerNotices(store.getState(), tileSources).map(({ message }) => message);

test('a configured source overrides the catalog field by field', () => {
  const source = resolveTileSource({ topo: { url: 'topo', maxZoom: 12 } }, 'topo');

  expect(source).toMatchObject({ url: 'topo', type: 'raster', minZoom: 0, maxZoom: 12 });
});

test.each([
  ['Point Roberts', 48.98, -123.07, true],
  ['Northwest Angle', 49.35, -95.07, true],
  ['Isle Royale', 48.1, -88.55, true],
  ['Detroit', 42.33, -83.05, true],
  ['Niagara Falls', 43.09, -79.06, true],
  ['Fort Kent', 47.25, -68.59, true],
  ['Key West', 24.55, -81.78, true],
  ['Big Bend', 29.03, -103.2, true],
  ['El Paso', 31.76, -106.49, true],
  ['San Diego', 32.55, -117.1, true],
  ['Skagway', 59.46, -135.31, true],
  ['Attu', 52.9, 172.9, true],
  ['Hilo', 19.7, -155.08, true],
  ['San Juan', 18.46, -66.1, true],
  ['Vancouver', 49.28, -123.12, false],
  ['Toronto', 43.65, -79.38, false],
  ['Montreal', 45.5, -73.57, false],
  ['Whitehorse', 60.72, -135.05, false],
  ['Monterrey', 25.69, -100.32, false],
  ['Nassau', 25.05, -77.35, false],
])('topo coverage of %s (%d, %d) is %s', (name, lat, lon, isCovered) => {
  expect(coversPosition(resolveTileSource({}, 'topo'), { lat, lon })).toBe(isCovered);
});

describe('the first position', () => {
  function chooseBaseMap(positions, actions) {
    const store = createMapStore({ actions });
    createInitialBaseMapController({ store, tileSources: TILE_SOURCES }).start();
    positions.forEach((position) => store.dispatch(setPosition(position)));
    return selectBaseMapId(store.getState());
  }

  test('chooses Outdoor outside the topo coverage', () => {
    expect(chooseBaseMap([INNSBRUCK])).toBe('outdoor');
  });

  test('chooses Topo inside it, and later positions change nothing', () => {
    expect(chooseBaseMap([DENVER, INNSBRUCK])).toBe('topo');
  });

  test('does not replace a choice of the user', () => {
    expect(chooseBaseMap([INNSBRUCK], [setBaseMap('topo')])).toBe('topo');
  });
});

test.each([
  [0.2, 0.2],
  [0, 0.5],
])('an overlay turned off at opacity %d returns at %d', (opacity, expectedOpacity) => {
  const showSlope = showOverlay(getLayer('slope'));
  const changeOpacity = setOverlayOpacity({ id: 'slope', opacity });

  const store = createMapStore({
    actions: [showSlope, changeOpacity, hideOverlay('slope'), showSlope],
  });

  expect(selectOverlayOpacity(store.getState(), 'slope')).toBe(expectedOpacity);
});

describe('notices', () => {
  test('there is none for available layers', () => {
    expect(listMessages(createMapStore({ actions: [showOverlay(getLayer('slope'))] }))).toEqual([]);
  });

  test('Outdoor replaces a base map outside its coverage, and the map says so', () => {
    const store = createMapStore({ center: INNSBRUCK });

    const baseMap = selectDrawnBaseMap(store.getState(), TILE_SOURCES, store.getState().map.camera);

    expect(baseMap.id).toBe('outdoor');
    expect(listMessages(store)).toEqual(['No Topo data here. Showing Outdoor.']);
  });

  test.each([
    [6, []],
    [9, ['No Satellite data here. Showing Outdoor.']],
  ])('satellite imagery of Austria at zoom %d gives %j', (zoom, expectedMessages) => {
    const store = createMapStore({ center: INNSBRUCK, zoom, actions: [setBaseMap('satellite')] });

    expect(listMessages(store)).toEqual(expectedMessages);
  });

  test('an overlay outside its coverage is named', () => {
    const actions = [setBaseMap('street'), showOverlay(getLayer('watersheds'))];

    expect(listMessages(createMapStore({ center: INNSBRUCK, actions }))).toEqual([
      'No Watersheds data here',
    ]);
  });

  test('a layer with no address is named', () => {
    expect(listMessages(createMapStore(), {})).toEqual(['Topo is unavailable']);
  });

  test('the nautical warning comes first', () => {
    const store = createMapStore({ actions: [setBaseMap('nautical'), setIsOnline(false)] });

    expect(listMessages(store)).toEqual([
      'Not for navigation',
      'Offline — Nautical not downloaded here',
    ]);
  });

  test('the zoom notice moves the camera to a zoom that shows slope', () => {
    const store = createMapStore({ zoom: 11, actions: [showOverlay(getLayer('slope'))] });

    const [notice] = selectLayerNotices(store.getState(), TILE_SOURCES);

    expect(notice.message).toBe('Zoom in to see Slope angle');
    expect(notice.action.payload).toEqual({ center: DENVER, zoom: 12 });
  });

  test('offline, the notice offers a base map that is downloaded', () => {
    const area = { state: 'ready', bbox: [-106, 39, -104, 40], maxZoomBySource: { satellite: 15 } };
    const state = createMapStore({ actions: [setIsOnline(false)] }).getState();

    const notices = selectLayerNotices({ ...state, offline: { areas: [area] } }, TILE_SOURCES);

    expect(notices).toMatchObject([
      { actionLabel: 'Use Satellite', action: setBaseMap('satellite') },
    ]);
  });
});

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestRuntime } from '../../../test/helpers/createTestRuntime.js';
import { SAMPLE_TILE } from '../../../test/helpers/elevationTiles.js';
import { renderApp } from '../../../test/helpers/renderApp.js';
import { getTileKey } from '../../geo/tiles.js';
import { RuntimeContext } from '../../ui/runtimeContext.js';
import { createRootStyle } from '../mapStyle.js';
import { finishSlopeTile, setVisibleSlopeTiles } from '../slope/slopeSlice.js';
import { CatalogLayers } from './CatalogLayers.js';
import { BASE_MAPS, MAP_FONTS, TILE_OVERLAYS } from './layerCatalog.js';
import { MAP_ICONS } from './layerImages.js';
import { hideOverlay, setBaseMap, showOverlay } from './layersSlice.js';

const CAMERA = {
  center: { lat: 47.75, lon: -123.42 },
  zoom: 13,
  bearing: 0,
  bounds: [-123.44, 47.73, -123.4, 47.77],
};

// The native bindings throw when these receive a single value.
const ARRAY_PAINT_PATTERN = /^hillshade-(shadow-color|highlight-color|illumination-(dir|alt))/;

async function renderLayers({ showsOverlays = true, tileSources } = {}) {
  const runtime = await createTestRuntime();
  Object.assign(runtime.tileSources, tileSources);
  const failedTile = { ...SAMPLE_TILE, x: SAMPLE_TILE.x + 1 };
  const image = { path: 'cache/slope.png', isComplete: true };
  [
    setVisibleSlopeTiles([SAMPLE_TILE, failedTile]),
    finishSlopeTile({ key: getTileKey(SAMPLE_TILE), image }),
    finishSlopeTile({ key: getTileKey(failedTile), image: null }),
  ].forEach(runtime.store.dispatch);
  render(
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <NavigationContainer>
          <CatalogLayers camera={CAMERA} showsOverlays={showsOverlays} />
        </NavigationContainer>
      </Provider>
    </RuntimeContext>,
  );
  return runtime;
}

const dispatchActions = ({ store }, actions) => act(async () => actions.forEach(store.dispatch));

/** Returns the style that a map holds after inserting every rendered layer below its `beforeId`. */
function readStyle({ tileSources }) {
  const style = createRootStyle(tileSources.glyphs.url);
  for (const { props } of screen.getAllByTestId(/^map-source-/)) {
    style.sources[props.id] = props.source;
    for (const { beforeId, ...layer } of props.layers) {
      const index = style.layers.findIndex(({ id }) => id === beforeId);
      style.layers.splice(index, 0, {
        ...layer,
        ...(layer.type !== 'background' && { source: props.id }),
      });
    }
  }
  return style;
}

const getGroupName = (sourceId) => /^[a-z]+/.exec(sourceId)[0];

/** Returns the names of the groups in drawing order; a group that is split appears again. */
const listGroupNames = ({ layers }) =>
  layers
    .flatMap(({ source }) => (source ? getGroupName(source) : []))
    .filter((name, index, names) => name !== names[index - 1]);

describe.each(BASE_MAPS)('$title', ({ id }) => {
  test('is a valid style with every combination of overlays', async () => {
    const runtime = await renderLayers();
    for (let mask = 0; mask < 2 ** TILE_OVERLAYS.length; mask += 1) {
      const overlays = TILE_OVERLAYS.filter((_, index) => mask & (1 << index));
      await dispatchActions(runtime, [
        setBaseMap(id),
        ...TILE_OVERLAYS.map((overlay) => hideOverlay(overlay.id)),
        ...overlays.map(showOverlay),
      ]);

      const style = readStyle(runtime);

      expect(validateStyleMin(style)).toEqual([]);
      expect(listGroupNames(style)).toEqual(
        expect.arrayContaining([id, ...overlays.map((overlay) => overlay.id)]),
      );
    }
  });

  test('is valid with the overlays of every feature, and uses only what a phone has', async () => {
    const runtime = await renderLayers();
    const overlays = runtime.features.flatMap((feature) => feature.mapOverlays ?? []);

    await dispatchActions(runtime, [setBaseMap(id), ...overlays.map(showOverlay)]);
    await screen.findByTestId(/^map-source-radar/);

    const style = readStyle(runtime);
    const listValues = (name) => style.layers.flatMap(({ layout }) => layout?.[name] ?? []);
    const paintNames = style.layers.flatMap(({ paint = {} }) => Object.keys(paint));
    expect(validateStyleMin(style)).toEqual([]);
    expect(MAP_FONTS).toEqual(expect.arrayContaining(listValues('text-font')));
    expect(Object.keys(MAP_ICONS)).toEqual(expect.arrayContaining(listValues('icon-image')));
    expect(paintNames.filter((name) => ARRAY_PAINT_PATTERN.test(name))).toEqual([]);
  });
});

test.each([
  ['topo', ['topo', 'hillshade', 'slope', 'streams', 'watersheds']],
  ['nautical', ['underlay', 'nautical', 'hillshade', 'slope', 'streams', 'watersheds']],
  ['street', ['street', 'hillshade', 'slope', 'street', 'streams', 'watersheds', 'street']],
])('%s is drawn in the order %j', async (baseMapId, expectedNames) => {
  const runtime = await renderLayers();

  await dispatchActions(runtime, [...TILE_OVERLAYS.map(showOverlay), setBaseMap(baseMapId)]);

  expect(listGroupNames(readStyle(runtime))).toEqual(expectedNames);
});

test.each(BASE_MAPS)('$title and its overlays stay below routes and tracks', async ({ id }) => {
  const runtime = await renderLayers();

  await dispatchActions(runtime, [setBaseMap(id), ...TILE_OVERLAYS.map(showOverlay)]);

  const topLayerIds = readStyle(runtime)
    .layers.slice(-5)
    .map((layer) => layer.id);
  expect(topLayerIds).toEqual([
    'level-area',
    'level-route',
    'level-track',
    'level-point',
    'level-position',
  ]);
});

test('a preview map draws no overlay', async () => {
  const runtime = await renderLayers({ showsOverlays: false });

  await dispatchActions(runtime, TILE_OVERLAYS.map(showOverlay));

  expect(listGroupNames(readStyle(runtime))).toEqual(['topo']);
});

test('Outdoor is valid with no glyph or elevation address', async () => {
  const runtime = await renderLayers({ tileSources: { glyphs: {}, elevation: {} } });

  await dispatchActions(runtime, [setBaseMap('outdoor')]);

  expect(validateStyleMin(readStyle(runtime))).toEqual([]);
});

test('the slider of the Layers sheet changes the map while the sheet is open', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Layers' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Watersheds' }));

  fireEvent(screen.getByLabelText('Watersheds opacity'), 'valueChange', 35);

  const [layer] = screen.getByTestId(/^map-source-watersheds/).props.layers;
  expect(layer.paint).toEqual({ 'raster-opacity': 0.35 });
});

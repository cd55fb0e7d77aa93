import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry, View } from 'react-native';
import { SAMPLE_TILE } from '../../test/helpers/elevationTiles.js';
import {
  createHillshadeLayers,
  createStyleSource,
  createVectorLayers,
} from '../map/catalog/layerGroups.js';
import { VECTOR_STYLES } from '../map/catalog/styles/vectorStyles.js';
import { anchorLayer, createRootStyle } from '../map/mapStyle.js';
import { createSlopeImageGroup } from '../map/slope/slopeGroups.js';

// The library's JavaScript is real here; only its native modules are replaced.
const VIEW_STATE = { center: [-123, 47], zoom: 12, bearing: 0, bounds: [-124, 46, -122, 48] };
const nativeModule = {
  addHeader: jest.fn(),
  getViewState: jest.fn(async () => VIEW_STATE),
  onLog: () => ({ remove() {} }),
  setConnected: jest.fn(),
  setStop: jest.fn(),
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name.startsWith('MLRN') ? nativeModule : getEnforcing(name)));
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
const { configureMapRequests, MapSource, MapView } = require('./map.js');

const CAMERA = { center: { lat: 47, lon: -123 }, zoom: 12, bearing: 0, durationMs: 0 };
const LINE_SOURCE = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
const LINE_LAYERS = [{ id: 'line', type: 'line', beforeId: 'level-track' }];

const findNativeViews = (name) => screen.UNSAFE_root.findAll(({ type }) => type === name);
const emitMapEvent = (handlerName, nativeEvent) =>
  act(async () => findNativeViews('MLRNMapView')[0].props[handlerName]({ nativeEvent }));

async function renderMap(initialProps) {
  const handlers = { onCameraMove: jest.fn(), onCameraIdle: jest.fn(), onLongPress: jest.fn() };
  const defaultProps = { mapStyle: createRootStyle('glyphs'), camera: CAMERA, isInteractive: true };
  const createElement = (props) => (
    <MapView {...defaultProps} {...handlers} {...initialProps} {...props} />
  );
  render(createElement());
  fireEvent(screen.UNSAFE_getAllByType(View)[0], 'layout');
  await emitMapEvent('onDidFinishLoadingStyle');
  return { ...handlers, updateProps: (props) => screen.rerender(createElement(props)) };
}

function renderGroup({ id, source, layers }) {
  const anchoredLayers = layers.map((layer) => anchorLayer(id, layer));
  render(<MapSource id={id} source={source} layers={anchoredLayers} />);
}

beforeEach(() => jest.clearAllMocks());

test('sends the user agent, and keeps Android loading local files offline', () => {
  configureMapRequests('Headland/1.0.0');

  expect(nativeModule.addHeader.mock.calls).toEqual([
    ['user-agent', null, 'User-Agent', 'Headland/1.0.0'],
  ]);
  expect(nativeModule.setConnected.mock.calls).toEqual(Platform.OS === 'android' ? [[true]] : []);
});

test('reports the bounds of the initial camera without a region event', async () => {
  const { onCameraIdle } = await renderMap();

  expect(onCameraIdle.mock.calls).toEqual([
    [{ ...VIEW_STATE, center: { lat: 47, lon: -123 }, isUserGesture: false }],
  ]);
});

test('moves the camera once for each new camera object', async () => {
  const { updateProps } = await renderMap();
  const camera = { center: { lat: 48, lon: -122 }, zoom: 14, bearing: 90, durationMs: 450 };

  updateProps({ camera });
  updateProps({ camera });

  expect(nativeModule.setStop.mock.calls).toEqual([
    [1, { center: [-122, 48], zoom: 14, bearing: 90, duration: 450, easing: 'ease' }],
  ]);
});

test('wraps the longitude of a long press', async () => {
  const { onLongPress } = await renderMap();

  await emitMapEvent('onLongPress', { lngLat: [181, 52] });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 52, lon: -179 });
});

describe('a change of mapStyle', () => {
  const children = <MapSource id="track" source={LINE_SOURCE} layers={LINE_LAYERS} />;

  test('removes the sources until the new style has loaded', async () => {
    const { updateProps } = await renderMap({ children });

    updateProps({ mapStyle: createRootStyle('stored-glyphs') });
    expect(findNativeViews('MLRNLayer')).toHaveLength(0);

    await emitMapEvent('onDidFinishLoadingStyle');
    expect(findNativeViews('MLRNLayer')).toHaveLength(1);
  });

  test('keeps the sources when the content is equal, because no load follows', async () => {
    const { updateProps } = await renderMap({ children });

    updateProps({ mapStyle: createRootStyle('glyphs') });

    expect(findNativeViews('MLRNLayer')).toHaveLength(1);
  });
});

test.each(Object.keys(VECTOR_STYLES))('the library accepts each property of %s', (styleId) => {
  const layers = createVectorLayers(styleId, { units: 'imperial', hasGlyphs: true });
  const source = createStyleSource({ type: 'vector', url: 'tiles', minZoom: 0, maxZoom: 14 });

  renderGroup({ id: 'map', source, layers });

  expect(findNativeViews('MLRNLayer').map(({ props }) => [props.id, props.beforeId])).toEqual(
    layers.map(({ id, level }) => [`map/${id}`, `level-${level}`]),
  );
});

test('passes the Terrarium encoding and tile size of an elevation source', () => {
  const source = createStyleSource({ type: 'raster-dem', url: 'tiles', minZoom: 0, maxZoom: 13 });

  renderGroup({ id: 'relief', source, layers: createHillshadeLayers(1) });

  expect(findNativeViews('MLRNRasterDEMSource')[0].props).toMatchObject({
    tiles: ['tiles'],
    encoding: 'terrarium',
    tileSize: 256,
    maxzoom: 13,
  });
});

test('passes the corners of a slope image clockwise from the north-west', () => {
  renderGroup(createSlopeImageGroup({ tile: SAMPLE_TILE, url: 'file:///1.png', opacity: 0.5 }));

  const { url, coordinates } = findNativeViews('MLRNImageSource')[0].props;
  const [[west, north], northEast, [east, south], southWest] = coordinates;
  expect(url).toBe('file:///1.png');
  expect([northEast, southWest]).toEqual([
    [east, north],
    [west, south],
  ]);
  expect(west < east && south < north).toBe(true);
});

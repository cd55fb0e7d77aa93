import { act, fireEvent, screen } from '@testing-library/react-native';
import { island } from '../../dev/island.js';
import { createFix, ORIGIN } from '../../test/helpers/fixtures.js';
import { pressButton } from '../../test/helpers/pressButton.js';
import { renderApp } from '../../test/helpers/renderApp.js';
import { setUnits } from '../core/settingsSlice.js';
import { getBounds, padBounds } from '../geo/bounds.js';
import { getBearingDegrees, offsetPosition } from '../geo/distance.js';
import { showOverlay } from '../map/catalog/layersSlice.js';
import { closeSheet, setCamera } from '../map/mapSlice.js';
import { HOUR_MS } from './zonedTime.js';

const DENVER = { lat: 39.74, lon: -104.99 };
const TIDE_CURVE = 'Tide curve for today and tomorrow';
const NO_SERVICES = { weather: null, tides: null, radar: null, speedLimits: null };

const dispatchAction = ({ store }, action) => act(async () => store.dispatch(action));
const setIsOnline = ({ platform }, isOnline) => act(() => platform.network.setIsOnline(isOnline));
const turnOnOverlay = (runtime, id) =>
  dispatchAction(runtime, showOverlay({ id, defaultOpacity: 1 }));

function moveMap(runtime, center) {
  const bounds = padBounds(getBounds([center]), 1000);
  return dispatchAction(runtime, setCamera({ center, zoom: 13, bearing: 0, bounds }));
}

async function renderMap({ center = ORIGIN, scenarios = {}, services } = {}) {
  const runtime = await renderApp({ services });
  for (const [name, scenario] of Object.entries(scenarios))
    runtime.services[name].scenario = scenario;
  await moveMap(runtime, center);
  return runtime;
}

async function renderSheet(options) {
  const runtime = await renderMap(options);
  await pressButton(/^Weather & tides/);
  return runtime;
}

const getRadarPaints = () =>
  screen.getAllByTestId(/^map-source-radar-/).map(({ props }) => props.layers[0].paint);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('the sheet', () => {
  test('shows the forecast and the nearest tides in the chosen units', async () => {
    const runtime = await renderSheet();

    await dispatchAction(runtime, setUnits('imperial'));

    expect(await screen.findByLabelText(/^Now \d+ °F$/)).toBeOnTheScreen();
    expect(screen.getByText(/Port Alder · 3.6 mi away/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^High at .* ft$/).length).toBeGreaterThan(2);
  });

  test('keeps the tides when the forecast fails, and loads it on Retry', async () => {
    const runtime = await renderSheet({ scenarios: { weather: 'failing' } });
    expect(await screen.findByText('Could not load the forecast')).toBeOnTheScreen();
    expect(screen.getByLabelText(TIDE_CURVE)).toBeOnTheScreen();

    runtime.services.weather.scenario = 'normal';
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]));

    expect(await screen.findByLabelText(/^Now \d+ °C$/)).toBeOnTheScreen();
  });

  test('expands an alert', async () => {
    await renderSheet({ scenarios: { weather: 'alerts' } });

    fireEvent.press(await screen.findByText('High Wind Warning'));

    expect(screen.getByText(/Stay off ridges/)).toBeOnTheScreen();
  });

  test('does not report "no alerts" from an old check while a new one is pending', async () => {
    const runtime = await renderSheet();
    await screen.findByText(/^No active weather alerts/);
    await dispatchAction(runtime, closeSheet('weather'));

    runtime.services.weather.scenario = 'unresponsive';
    runtime.platform.clock.advanceTime(3 * HOUR_MS);
    await pressButton(/^Weather & tides/);

    expect(screen.getByText(/^Checking for weather alerts/)).toBeOnTheScreen();
  });

  test('links to Open-Meteo beside its forecast', async () => {
    const { platform } = await renderSheet({ center: DENVER });

    const link = await screen.findByRole('link', { name: 'Weather data by Open-Meteo.com' });
    await act(async () => fireEvent.press(link));

    expect(platform.effects).toContainEqual({
      type: 'openUrl',
      value: 'https://open-meteo.example',
    });
  });

  test('says that an inland place has no tide station', async () => {
    await renderSheet({ center: DENVER });

    expect(await screen.findByText('No tide station nearby')).toBeOnTheScreen();
  });

  test("never shows one place's forecast for another", async () => {
    const runtime = await renderSheet();
    await screen.findByLabelText(/^Now \d+ °C$/);

    await setIsOnline(runtime, false);
    await moveMap(runtime, offsetPosition(ORIGIN, 0, 5000));

    expect(screen.queryByLabelText(/^Now/)).toBeNull();
    expect(await screen.findByText(/^Connect to load the forecast/)).toBeOnTheScreen();
  });
});

test('every part says when it is not configured', async () => {
  const runtime = await renderMap({ services: NO_SERVICES });
  for (const id of ['radar', 'speedLimits', 'tideStations']) await turnOnOverlay(runtime, id);
  expect(screen.getAllByText(/has no source for/)).toHaveLength(3);

  fireEvent.press(screen.getByRole('button', { name: 'Weather & tides' }));

  expect(screen.getAllByText('Not available')).toHaveLength(2);
});

describe('radar', () => {
  test('shows the frame that the slider selects', async () => {
    await turnOnOverlay(await renderMap(), 'radar');

    fireEvent(await screen.findByLabelText('Radar time'), 'valueChange', 1);

    const maxOpacities = getRadarPaints().map(
      ({ 'raster-opacity': [, , , , firstStopOpacity] }) => firstStopOpacity,
    );
    expect(maxOpacities).toEqual([0, 1, 0, 0, 0, 0]);
    expect(screen.getByText('50 min ago')).toBeOnTheScreen();
  });

  test('plays from the oldest frame', async () => {
    await turnOnOverlay(await renderMap(), 'radar');

    fireEvent.press(await screen.findByRole('button', { name: 'Play radar' }));

    expect(screen.getByText('1 h ago')).toBeOnTheScreen();
    expect(await screen.findByText('50 min ago')).toBeOnTheScreen();
  });

  test('is grey when the provider is late', async () => {
    await turnOnOverlay(await renderMap({ scenarios: { radar: 'delayed' } }), 'radar');

    expect(await screen.findByText(/^Not live/)).toBeOnTheScreen();
    expect(getRadarPaints()).toMatchObject([{ 'raster-saturation': -1 }]);
  });

  test('is grey while offline', async () => {
    const runtime = await renderMap();
    await turnOnOverlay(runtime, 'radar');

    await setIsOnline(runtime, false);

    expect(screen.getByText(/^Offline — last updated at/)).toBeOnTheScreen();
    expect(getRadarPaints()).toMatchObject([{ 'raster-saturation': -1 }]);
  });
});

test('pressing a tide station opens its curve', async () => {
  await turnOnOverlay(await renderMap(), 'tideStations');

  fireEvent.press(screen.getByTestId('map-source-tide-stations'), { id: 'ALD1' });

  expect(await screen.findByLabelText(TIDE_CURVE)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Cedar Landing' })).toBeOnTheScreen();
});

test('the road sign shows the posted unit, not the chosen one', async () => {
  const way = island.ways.features.find(({ properties }) => properties.maxspeed === '55 mph');
  const [from, to] = way.geometry.coordinates.slice(50).map(([lon, lat]) => ({ lat, lon }));
  const heading = getBearingDegrees(from, to);
  const runtime = await renderMap();
  await turnOnOverlay(runtime, 'speedLimits');

  const fix = createFix({ latitude: from.lat, longitude: from.lon, speed: 20, heading });
  await act(() => runtime.location.receiveFixes([fix]));

  expect(await screen.findByLabelText('Speed limit 55 mph')).toBeOnTheScreen();
});

test('a camera move within the same tiles keeps the source of the speed limits', async () => {
  const bounds = padBounds(getBounds([ORIGIN]), 3000);
  const moveCenter = (eastM) =>
    setCamera({ center: offsetPosition(ORIGIN, eastM, 0), zoom: 13, bearing: 0, bounds });
  const getSource = () => screen.getByTestId('map-source-speed-limits').props.source;
  const runtime = await renderMap();
  await dispatchAction(runtime, moveCenter(-2000));
  await turnOnOverlay(runtime, 'speedLimits');
  const source = getSource();
  expect(source.data.features).not.toHaveLength(0);

  await dispatchAction(runtime, moveCenter(2000));

  expect(getSource()).toBe(source);
});

import { expect, test } from '../browser/fixtures.js';
import { dispatchAction, moveCamera, showOverlay } from '../browser/store.js';

const PORT_ALDER = { lat: 47.698556, lon: -123.427792 };

const setScenario = (phone, serviceName, scenario) =>
  phone.page.evaluate(
    ([name, value]) => void (window.devControls.runtime.services[name].scenario = value),
    [serviceName, scenario],
  );

test('weather sheet', async ({ launchPhone }) => {
  const phone = await launchPhone();
  const { page } = phone;
  await moveCamera(phone, { lat: 47.71, lon: -123.42 });
  await expect(page.getByText(/° · Wind \d/)).toBeVisible();
  await phone.saveScreenshot('weather-chip');
  await page.getByRole('button', { name: /^Weather & tides/ }).click();
  await expect(phone.getText('Tomorrow')).toBeVisible();
  await phone.saveScreenshot('weather-sheet');
  await page.getByText(/No active weather alerts/).scrollIntoViewIfNeeded();
  await phone.getLabel('Tide curve for today and tomorrow').click();
  await phone.saveScreenshot('weather-tide-cursor');

  await setScenario(phone, 'weather', 'alerts');
  await moveCamera(phone, { lat: 41.7, lon: -87.6 });
  await page.getByRole('button', { name: /High Wind Warning/ }).click();
  await phone.saveScreenshot('weather-alerts');

  await setScenario(phone, 'weather', 'unresponsive');
  await setScenario(phone, 'tides', 'failing');
  await moveCamera(phone, { lat: 47.79, lon: -123.54 });
  await expect(phone.getText('Could not load tides')).toBeVisible();
  await phone.saveScreenshot('weather-loading-and-error');

  await setScenario(phone, 'weather', 'noCoverage');
  await moveCamera(phone, { lat: 47, lon: -126 });
  await expect(phone.getText('No forecast for this place')).toBeVisible();
  await phone.saveScreenshot('weather-no-coverage');

  await phone.setControls({ isOffline: true });
  await moveCamera(phone, { lat: 47.71, lon: -123.31 });
  await expect(phone.getButton('Go to the nearest saved forecast')).toBeVisible();
  await phone.saveScreenshot('weather-offline-empty');
  await phone.pressButton('Go to the nearest saved forecast');
  await expect(phone.getText('Port Alder')).toBeVisible();
  await phone.saveScreenshot('weather-offline');
});

test('weather overlays', async ({ launchPhone }) => {
  const phone = await launchPhone();
  const { page } = phone;
  await moveCamera(phone, PORT_ALDER, 9.5);
  await showOverlay(phone, 'radar', 0.55);
  await showOverlay(phone, 'tideStations');
  await showOverlay(phone, 'speedLimits');
  await expect(phone.getButton('Play radar')).toBeVisible();
  await phone.saveScreenshot('weather-radar');
  await phone.setControls({ isOffline: true });
  await phone.saveScreenshot('weather-radar-offline');
  await phone.setControls({ isOffline: false });

  const stationPoint = await page.evaluate(
    ({ lat, lon }) => document.querySelector('.maplibregl-map').map.project([lon, lat]),
    PORT_ALDER,
  );
  await page.mouse.click(stationPoint.x, stationPoint.y);
  await expect(phone.getText('Tomorrow')).toBeVisible();
  await phone.saveScreenshot('weather-tide-station');
  await phone.pressButton('Done');

  await dispatchAction(phone, 'map/openSheet', { name: 'layers' });
  await phone.getLabel('Tide stations opacity').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('weather-layers');
  await phone.pressButton('Done');

  await phone.setControls({ path: 'road' });
  await phone.skipSeconds(60);
  await dispatchAction(phone, 'map/setIsFollowingUser', true);
  await expect(page.getByRole('img', { name: /^Speed limit \d/ })).toBeVisible();
  await phone.saveScreenshot('weather-speed-limits');
  await page.getByRole('button', { name: /^Record/ }).click();
  await phone.saveScreenshot('weather-while-recording');
});

test('speed limits in km/h', async ({ launchPhone }) => {
  const phone = await launchPhone({ controls: { path: 'road' } });
  await phone.page.evaluate(() => {
    const { speedLimits } = window.devControls.runtime.services;
    const { getRoads } = speedLimits;
    speedLimits.getRoads = async (bounds) =>
      (await getRoads(bounds)).map((road) => ({
        ...road,
        limit: { value: road.limit.value * 2, unit: 'km/h' },
      }));
  });
  await showOverlay(phone, 'speedLimits');
  await phone.skipSeconds(60);
  await expect(phone.getLabel('Speed limit 110 km/h')).toBeVisible();
  await phone.saveScreenshot('weather-speed-limits-metric');
});

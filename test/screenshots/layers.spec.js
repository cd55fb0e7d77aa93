import { expect, test } from '../browser/fixtures.js';
import { moveCamera } from '../browser/store.js';

const OSPREY_PEAK = { lat: 47.775, lon: -123.421 };
const PORT_ALDER = { lat: 47.695, lon: -123.428 };

async function chooseLayers(phone, baseMapTitle, ...toggledOverlayTitles) {
  await phone.pressButton('Layers');
  await phone.page.getByRole('radio', { name: baseMapTitle }).click();
  for (const name of toggledOverlayTitles) await phone.page.getByRole('switch', { name }).click();
  await phone.pressButton('Done');
}

test('layers', async ({ launchPhone }) => {
  const phone = await launchPhone({ controls: { isStill: true } });
  await phone.waitForMaps();
  await moveCamera(phone, OSPREY_PEAK, 12.5);
  await chooseLayers(phone, 'Topo', 'Slope angle', 'Streams and rivers');
  await expect(phone.getText('Slope · for planning only')).toBeVisible();
  await phone.saveScreenshot('layers-slope');
  await phone.pressButton('Layers');
  await phone.saveScreenshot('layers-sheet');
  await phone.pressButton('Done');

  await chooseLayers(phone, 'Satellite');
  await phone.saveScreenshot('layers-satellite');
  await phone.pressButton('Map credits');
  await phone.saveScreenshot('layers-credits');
  await phone.pressButton('Close');

  await chooseLayers(phone, 'Outdoor', 'Streams and rivers');
  await moveCamera(phone, OSPREY_PEAK, 10.5);
  await phone.saveScreenshot('layers-zoom-notice');

  await chooseLayers(phone, 'Outdoor', 'Slope angle');
  await moveCamera(phone, { lat: 47.755, lon: -123.416 }, 12.8);
  await phone.saveScreenshot('layers-outdoor');

  await moveCamera(phone, PORT_ALDER, 12);
  await chooseLayers(phone, 'Street', 'Hillshade', 'Watersheds');
  await phone.saveScreenshot('layers-street-watersheds');
  await chooseLayers(phone, 'Nautical', 'Hillshade', 'Watersheds');
  await phone.saveScreenshot('layers-nautical');

  await chooseLayers(phone, 'Topo');
  await moveCamera(phone, { lat: 49.5, lon: -123.4 }, 10);
  await phone.saveScreenshot('layers-outside-coverage');

  await moveCamera(phone, { lat: 47.775, lon: -123.53 }, 12);
  await phone.saveScreenshot('layers-topo');

  await phone.page.route('**/satellite/**', (route) => route.fulfill({ status: 429 }));
  await chooseLayers(phone, 'Satellite');
  await moveCamera(phone, { lat: 47.7, lon: -122.2 }, 12);
  await expect(phone.getText('Satellite is not loading')).toBeVisible();
  await phone.saveScreenshot('layers-server-failure');

  await moveCamera(phone, { lat: 47.775, lon: -123.53 }, 12);
  await phone.setControls({ isOffline: true });
  await chooseLayers(phone, 'Topo', 'Slope angle');
  await expect(phone.getText('No slope data in hatched areas')).toBeVisible();
  await phone.saveScreenshot('layers-offline');
});

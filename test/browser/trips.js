import { expect } from '@playwright/test';
import { readIsland } from '../../dev/servers/readIsland.js';
import { findPlace } from '../fakes/wayGraph.js';
import { createAccount } from '../helpers/emulatorAdmin.js';
import { planRoute, saveRoute, tapMap, waitForRoute } from './planner.js';
import { recordFor, saveRecording } from './recording.js';

const { places } = readIsland();

const chooseOption = (phone, name) =>
  phone.page.getByRole('radio', { name }).filter({ visible: true }).click();

async function chooseLayers(phone, { baseMap, overlays }) {
  await phone.pressButton('Layers');
  await chooseOption(phone, baseMap);
  for (const name of overlays) await phone.page.getByRole('switch', { name }).click();
  await phone.pressButton('Done');
}

async function takeHike(launchPhone, reachStep) {
  const phone = await launchPhone({
    ...(await createAccount('Taylor')),
    controls: { isStill: true },
  });
  await planRoute(
    phone,
    ['Kestrel Trailhead', 'Osprey Peak'].map((name) => findPlace(places, name)),
  );
  await saveRoute(phone, 'Osprey Peak');
  await phone.getText('Download for offline').click();
  await chooseOption(phone, 'Standard');
  await phone.pressButton('Download');
  await expect(phone.getText(/is ready to use offline/)).toBeVisible({ timeout: 120_000 });
  await reachStep(phone, 'hike-downloaded');

  await phone.setControls({ isOffline: true, isStill: false });
  await phone.pressButton('Follow');
  await phone.pressButton('Start to finish');
  await recordFor(phone, 900);
  await phone.restartProcess();
  await expect(phone.getText('Recording recovered')).toBeVisible();
  await expect(phone.getText('Remaining')).toBeVisible();
  await reachStep(phone, 'hike-recovered');

  await saveRecording(phone, 'Up Fireweed Creek');
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.setControls({ isOffline: false });
  await expect(phone.getText('Synced')).toBeVisible();
  await phone.pressButton('Share link');
  await phone.pressButton('Create link');
  await phone.pressButton('Send link');
  expect(await phone.listEffects('shareText')).toEqual([expect.stringContaining('/viewShare/')]);
  await phone.page.evaluate(() => window.devControls.runtime.platform.backButton.pressButton());

  await phone.pressButton('Post to community');
  await phone.pressButton('Publish');
  await expect(phone.getButton('Edit post')).toBeVisible();
  await reachStep(phone, 'hike-posted');
}

async function takeRoadTrip(launchPhone, reachStep) {
  const phone = await launchPhone({
    ...(await createAccount('Taylor')),
    controls: { path: 'road' },
  });
  await phone.openTab('Circle');
  await phone.pressButton('Create a circle');
  await phone.pressButton('Create and start sharing');
  await expect(phone.getText('Sharing my location')).toBeVisible();
  await phone.openTab('Map');
  await phone.pressButton('Vehicle');
  await phone.pressButton('Scan for adapters');
  await phone.pressButton('Connect to OBDLink CX');
  await expect(phone.getText('Connected')).toBeVisible();
  await phone.pressButton('Back');
  await chooseLayers(phone, { baseMap: 'Street', overlays: ['Weather radar', 'Speed limits'] });
  await reachStep(phone, 'road-driving');

  await recordFor(phone, 120);

  await expect(phone.getLabel(/^Speed limit \d+/)).toBeVisible();
  await expect(phone.getLabel(/^RPM: \d/)).toBeVisible();
  await expect(phone.getButton(/^Play/)).toBeVisible();
  await reachStep(phone, 'road-recording');
  await phone.pressButton('Back to start');
  await expect(phone.getText('Remaining')).toBeVisible();
  await reachStep(phone, 'road-following');
}

async function takeBoatTrip(launchPhone, reachStep) {
  const phone = await launchPhone({ controls: { path: 'water', isStill: true } });
  await expect(phone.getLabel('Your position')).toBeVisible();
  await chooseLayers(phone, { baseMap: 'Nautical', overlays: ['Tide stations'] });
  await expect(phone.getText('Not for navigation')).toBeVisible();
  await reachStep(phone, 'boat-chart');
  await phone.pressButton(/^Weather/);
  await expect(phone.getText(/^(Rising|Falling)/)).toBeVisible();
  await reachStep(phone, 'boat-weather');
  await phone.pressButton(/^Close/);

  await phone.pressButton('Plan route');
  await chooseOption(phone, 'Straight');
  const start = await phone.page.evaluate(
    () => window.devControls.runtime.store.getState().location.position,
  );
  await tapMap(phone, start);
  await tapMap(phone, { lat: start.lat - 0.003, lon: start.lon + 0.002 });
  await waitForRoute(phone);
  await reachStep(phone, 'boat-planner');
  await saveRoute(phone, 'Out of the inlet');
  await phone.pressButton('Follow');
  await phone.pressButton('Start to finish');

  await expect(phone.getText('Remaining')).toBeVisible();
  await reachStep(phone, 'boat-following');
}

/** Each trip crosses many features, and awaits `reachStep(phone, name)` at its main screens. */
export const TRIPS = {
  'a hiker plans, downloads, follows and records offline, restarts, shares and posts': takeHike,
  'a family drives with a circle, gauges, radar, speed limits and a recording': takeRoadTrip,
  'a boater reads the chart, tides and forecast, and follows a straight route': takeBoatTrip,
};

import { readIsland } from '../../dev/servers/readIsland.js';
import { expect, test } from '../browser/fixtures.js';
import { planRoute, saveRoute } from '../browser/planner.js';
import { findPlace } from '../fakes/wayGraph.js';

const STOPS = ['Kestrel Trailhead', 'Osprey Peak'].map((name) =>
  findPlace(readIsland().places, name),
);

test('check 12: the off-route warning appears after 30 s away from the route', async ({
  launchPhone,
}) => {
  const phone = await launchPhone();
  await planRoute(phone, STOPS);
  await saveRoute(phone, 'Osprey Peak');
  await phone.pressButton('Follow');
  await phone.pressButton('Start to finish');
  await expect(phone.getText('Remaining')).toBeVisible();
  await phone.skipSeconds(120);

  // At 3 m/s, the simulated walker is about 60 m from the trail after 20 s.
  await phone.setControls({ isOffRoute: true });
  await phone.skipSeconds(20);
  await expect(phone.getText('Off route')).toBeHidden();
  await phone.skipSeconds(40);

  await expect(phone.getText('Off route')).toBeVisible();
  await expect(phone.page.getByText(/^The route is \d+ m to the [a-z-]+$/)).toBeVisible();
  expect(await phone.listEffects('speakText')).toHaveLength(1);

  await phone.restartProcess();
  await expect(phone.getText('Off route')).toBeVisible();

  await phone.setControls({ isOffRoute: false });
  await phone.skipSeconds(40);
  await expect(phone.getText('Off route')).toBeHidden();
});

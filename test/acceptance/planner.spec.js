import { readIsland } from '../../dev/servers/readIsland.js';
import { offsetPosition } from '../../src/geo/distance.js';
import { expect, test } from '../browser/fixtures.js';
import { saveRoute, tapMap, waitForRoute } from '../browser/planner.js';
import { findPlace } from '../fakes/wayGraph.js';

const TRAILHEAD = findPlace(readIsland().places, 'Kestrel Trailhead');

test('a route drawn with taps survives a restart, is saved, and reopens in the planner', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ controls: { isStill: true } });
  await expect(phone.getLabel('Your position')).toBeVisible();
  await phone.pressButton('Plan route');
  await phone.pressButton('Start at my location');
  await tapMap(phone, offsetPosition(TRAILHEAD, 500, 500));
  await expect(phone.page.getByLabel(/^Total climb: \d+ m$/)).toBeVisible();
  await waitForRoute(phone);
  const distanceLabel = await phone.page.getByLabel(/^Distance: /).getAttribute('aria-label');

  await phone.restartProcess();
  await phone.pressButton('Plan route');
  await expect(phone.getLabel(distanceLabel)).toBeVisible();
  await waitForRoute(phone);
  await saveRoute(phone, 'Lower trail');
  await phone.pressButton('Edit route');

  await expect(phone.getText('Editing “Lower trail”')).toBeVisible();
  await expect(phone.getButton('Stop 2')).toBeVisible();
});

import { expect, test } from '../browser/fixtures.js';

const LONG_NAME = 'Osprey Peak, Trapper Lake and everything north of the forest road to Otter Bay';

test('offline areas', async ({ launchPhone }) => {
  const phone = await launchPhone({ controls: { isStill: true } });
  const { page } = phone;
  await expect(phone.getLabel('Your position')).toBeVisible();
  await phone.waitForMaps();
  await phone.openTab('Settings');
  await page.getByRole('button', { name: /^Offline areas/ }).click();
  await phone.saveScreenshot('offline-empty');
  await phone.pressButton('Download an area');
  await phone.saveScreenshot('offline-choose');
  await phone.getLabel('Top left corner').hover();
  await page.mouse.down();
  await page.mouse.move(80, 260, { steps: 4 });
  await page.mouse.up();
  await phone.saveScreenshot('offline-choose-resized');
  await phone.pressButton('Use this area');
  await phone.getLabel('Name').fill('Kestrel Trailhead');
  await phone.saveScreenshot('offline-form');
  await phone.pressButton('Download');
  await expect(page.getByText(/^Ready/)).toBeVisible({ timeout: 120_000 });

  await phone.pressButton('Download an area');
  await phone.pressButton('Use this area');
  await phone.getLabel('Name').fill(LONG_NAME);
  await phone.getLabel('Satellite').click();
  await phone.pressButton('Adjust');
  await phone.saveScreenshot('offline-adjust');
  await page.mouse.move(180, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText(/allows in one download|at most 2 GB/)).toBeVisible({
      timeout: 1500,
    });
  }).toPass();
  await phone.saveScreenshot('offline-too-large');
  await phone.pressButton('Back');
  await page.route('**/topo/12/**', (route) =>
    route.fulfill({ status: 429, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.pressButton('Download');
  await expect(page.getByText(/^Downloading · [1-9]/).last()).toBeVisible();
  await phone.saveScreenshot('offline-downloading');
  await expect(phone.getButton('Retry')).toBeVisible({ timeout: 60_000 });
  await phone.saveScreenshot('offline-failed');
  await phone.setControls({ isOffline: true });
  await phone.pressButton('Retry');
  await phone.pressButton('Cancel');
  await phone.saveScreenshot('offline-cancel');
  await phone.pressButton('Cancel download');
  await phone.getText('Kestrel Trailhead').click();
  await phone.saveScreenshot('offline-detail');
  await phone.pressButton('Show on map');
  await phone.saveScreenshot('offline-map');

  await phone.setControls({ isStill: false });
  await phone.pressButton('Record');
  await expect(phone.getText('Recording')).toBeVisible();
  await phone.skipSeconds(300);
  await phone.saveScreenshot('search-while-recording');
  await phone.pressButton('Stop');
  await phone.pressButton('Save');
  await phone.getText('Download for offline').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('offline-line-row');
  await phone.getText('Download for offline').click();
  await phone.saveScreenshot('offline-line-form');
});

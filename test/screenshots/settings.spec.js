import { test } from '../browser/fixtures.js';

test('settings', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.page.waitForTimeout(2000);
  await phone.saveScreenshot('map');
  await phone.openTab('Settings');
  await phone.saveScreenshot('settings');
});

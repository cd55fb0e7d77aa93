import { test } from '../browser/fixtures.js';

test('settings', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.openTab('Settings');
  await phone.saveScreenshot('settings');
});

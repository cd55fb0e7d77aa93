import { test } from '../browser/fixtures.js';

test('settings', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.openTab('Settings');
  await phone.saveScreenshot('settings');
  await phone.getText('About Headland').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('settings-end');
  await phone.getText('About Headland').click();
  await phone.saveScreenshot('about');
});

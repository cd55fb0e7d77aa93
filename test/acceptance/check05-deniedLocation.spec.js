import { expect, test } from '../browser/fixtures.js';

test('check 5: with location denied, Record links to settings and records nothing', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ controls: { permissionLevel: 'denied' } });

  await phone.pressButton('Record');
  await phone.pressButton('Open settings');
  await phone.skipSeconds(60);

  expect(await phone.listEffects('openSettings')).toHaveLength(1);
  await expect(phone.getText('Location is not allowed')).toBeVisible();
  await expect(phone.getButton('Stop')).toBeHidden();
  await expect(phone.getButton('Record')).toBeVisible();
});

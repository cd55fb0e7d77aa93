import { expect, test } from '../browser/fixtures.js';

test('check 3: stopping at once refuses to save', async ({ launchPhone }) => {
  const phone = await launchPhone({ controls: { isStill: true } });

  await phone.pressButton('Record');
  await phone.pressButton('Stop');

  await expect(phone.getText('Too short to save')).toBeVisible();
  await expect(phone.getButton('Save')).toBeHidden();
});

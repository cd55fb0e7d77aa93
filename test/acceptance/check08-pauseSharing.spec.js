import { expect, test } from '../browser/fixtures.js';
import { readDocument, seedCircle } from '../helpers/circleFixtures.js';
import { createAccount } from '../helpers/emulatorAdmin.js';

test('check 8: a member who turns sharing off is shown as "Paused"', async ({ launchPhone }) => {
  const accounts = [await createAccount('Ana'), await createAccount('Ben')];
  const { circleId } = await seedCircle(accounts);
  const ana = await launchPhone(accounts[0]);
  await ana.openTab('Circle');
  await ana.getLabel('Share my location').click();
  const ben = await launchPhone(accounts[1]);
  await ben.openTab('Circle');
  await expect(ben.getButton('Ana on the map')).toBeVisible({ timeout: 60_000 });

  await ana.getLabel('Share my location').click();

  await expect(ben.getText('Paused')).toBeVisible({ timeout: 30_000 });
  await expect(ben.getButton('Ana on the map')).toBeHidden();
  await ana.skipSeconds(60);
  const share = await readDocument(`locationShares/${circleId}_${accounts[0].uid}`);
  expect(share.sharing).toBe(false);
  expect(share).not.toHaveProperty('lat');
});

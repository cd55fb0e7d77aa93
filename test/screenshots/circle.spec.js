import { offsetPosition } from '../../src/geo/distance.js';
import { expect, test } from '../browser/fixtures.js';
import { seedCircle, seedShare } from '../helpers/circleFixtures.js';
import { createAccount } from '../helpers/emulatorAdmin.js';
import { ORIGIN } from '../helpers/fixtures.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmond';

async function seedFamily() {
  const names = ['Morgan', 'Jo', 'Sam', 'Robin', 'Alex', LONG_NAME];
  const accounts = await Promise.all(names.map((name) => createAccount(name)));
  const [, jo, sam, robin, alex] = accounts;
  const { circleId } = await seedCircle(accounts);
  const getPosition = (eastM, northM) => offsetPosition(ORIGIN, eastM, northM);
  await seedShare(circleId, jo.uid, { position: getPosition(700, 1700), battery: 82 });
  await seedShare(circleId, sam.uid, { position: getPosition(-900, 600), battery: 12, ageMs: 2e5 });
  await seedShare(circleId, robin.uid, { battery: 64, ageMs: 1.5e6 });
  await seedShare(circleId, alex.uid, { position: getPosition(-2100, 2000), ageMs: 1.1e7 });
  return accounts;
}

test('circle', async ({ launchPhone }) => {
  const phone = await launchPhone((await seedFamily())[0]);
  await phone.openTab('Circle');
  await phone.getLabel('Share my location').click();
  await expect(phone.getText(/^Sent /)).toBeVisible();
  await phone.saveScreenshot('circle-members');
  await phone.pressButton('Invite');
  await phone.saveScreenshot('circle-invite');
  await phone.pressButton('Back');
  await phone.pressButton(/^Robin, /);
  await phone.saveScreenshot('circle-member-paused');
  await phone.pressButton('Back');
  await phone.pressButton(/^Jo, /);
  await phone.saveScreenshot('circle-member');
  await phone.pressButton('Show on map');
  await phone.saveScreenshot('circle-main-map');

  await phone.openTab('Settings');
  await phone.getLabel('Nearest member').click();
  await phone.getLabel(/^Widget preview/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('widgets-circle');
  await phone.getLabel('Recording').click();
  await phone.saveScreenshot('widgets-not-recording');

  await phone.setControls({ permissionLevel: 'whileInUse', isOffline: true });
  await phone.restartProcess();
  await phone.openTab('Circle');
  await expect(phone.getText(/^Offline — last updated at/)).toBeVisible();
  await phone.saveScreenshot('circle-offline');
  await phone.setControls({ isOffline: false });
  await phone.getButton('Leave circle').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('circle-options');
  await phone.pressButton(/^Maximiliana/);
  await phone.pressButton('Remove from circle');
  await phone.saveScreenshot('circle-remove');
  await phone.pressButton('Remove');
  await expect(phone.getText('5 of 12')).toBeVisible();
  await phone.pressButton('Rename circle');
  await phone.getLabel('Circle name').fill('The Featherstonehaugh family road trip');
  await phone.pressButton('Save');
  await expect(phone.getButton('Save')).toBeHidden();
  await phone.setControls({ permissionLevel: 'denied' });
  await phone.saveScreenshot('circle-denied');
  await phone.pressButton('Leave circle');
  await phone.saveScreenshot('circle-leave');
  await phone.pressButton('Leave');
  await expect(phone.getButton('Create a circle')).toBeDisabled();
});

test('circle at one position', async ({ launchPhone }) => {
  const names = ['Morgan', LONG_NAME, 'Jo', 'Sam', 'Robin'];
  const accounts = await Promise.all(names.map((name) => createAccount(name)));
  const { circleId } = await seedCircle(accounts);
  const phone = await launchPhone(accounts[0]);
  await expect(phone.getLabel('Your position')).toBeAttached();
  const { lat, lon } = await phone.page.evaluate(
    () => window.devControls.runtime.store.getState().location.position,
  );
  for (const { uid } of accounts.slice(1))
    await seedShare(circleId, uid, { position: { lat, lon } });
  await expect(phone.getButton(/Robin on the map$/)).toBeVisible();
  await phone.saveScreenshot('circle-group-main-map');
  await phone.pressButton(/Robin on the map$/);
  await expect(phone.getText('+4')).toBeVisible();
  await phone.saveScreenshot('circle-group');
});

test('circle entry', async ({ launchPhone }) => {
  const { code } = await seedCircle([await createAccount('Jo'), await createAccount('Sam')]);
  const phone = await launchPhone();
  await phone.openTab('Circle');
  await phone.saveScreenshot('circle-guest');
  await phone.signIn((await createAccount('Morgan')).email);
  await expect(phone.getButton('Create a circle')).toBeVisible();
  await phone.saveScreenshot('circle-none');
  await phone.pressButton('Create a circle');
  await phone.saveScreenshot('circle-create');
  await phone.pressButton('Create and start sharing');
  await expect(phone.getText(/^Sent /)).toBeVisible();
  await phone.saveScreenshot('circle-alone');
  await phone.pressButton('Invite');
  await phone.pressButton('Join with a code');
  await phone.getLabel('Invite code').fill('000 000');
  await phone.pressButton('Find circle');
  await expect(phone.getText(/^No circle has this code/)).toBeVisible();
  await phone.saveScreenshot('circle-join-refused');
  await phone.page.mouse.click(180, 40);
  await expect(phone.getButton('Keep editing')).toBeInViewport();
  await phone.saveScreenshot('circle-join-discard');
  await phone.pressButton('Keep editing');
  await expect(phone.getLabel('Invite code')).toHaveValue('000 000');
  await expect(phone.getLabel('Invite code')).toBeInViewport();
  await phone.getLabel('Invite code').fill(code);
  await phone.pressButton('Find circle');
  await expect(phone.getButton('Join and start sharing')).toBeVisible();
  await phone.saveScreenshot('circle-join');
  await phone.pressButton('Join and start sharing');
  await expect(phone.getText('3 of 12')).toBeVisible();
  await expect(phone.getText(/^Sent /)).toBeVisible();
});

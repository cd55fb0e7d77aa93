import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { expect, test } from '../browser/fixtures.js';
import { createAccount } from '../helpers/emulatorAdmin.js';
import { createPoints } from '../helpers/fixtures.js';

const LONG_NAME =
  'The long way round by Trapper Lake, Kestrel Point and the old fire lookout trail';

const createTrack = (phone, fields) =>
  phone.page.evaluate(
    ([track, points]) => window.devControls.runtime.library.createRecord(track, points),
    [
      { kind: 'track', activity: 'hike', durationS: 3000, movingS: 2800, ...fields },
      createPoints(600),
    ],
  );

const openLink = (phone, url) =>
  phone.page.evaluate((link) => window.devControls.runtime.platform.links.deliverUrl(link), url);

async function saveSignInScreens(phone, email) {
  await phone.pressButton('Sign in');
  await phone.saveScreenshot('account-sign-in');
  await phone.pressButton('Create an account');
  await phone.pressButton('Create account');
  await phone.saveScreenshot('account-create-errors');
  await phone.pressButton('I already have an account');
  await phone.getLabel('Email').fill(email);
  await phone.pressButton('Forgot your password?');
  await phone.pressButton('Send reset link');
  await expect(phone.getText('Check your email')).toBeVisible();
  await phone.saveScreenshot('account-reset-sent');
  await phone.pressButton('Back to sign in');
  await phone.getLabel('Password').fill('not the password');
  await phone.pressButton('Sign in');
  await expect(phone.page.getByText('don’t match')).toBeVisible();
  await phone.saveScreenshot('account-sign-in-failure');
}

test('welcome', async ({ launchPhone }) => {
  const phone = await launchPhone({ showsWelcome: true });
  await expect(phone.getButton('Continue as guest')).toBeVisible();
  await phone.saveScreenshot('account-welcome');
});

test('sign-in and settings', async ({ launchPhone }) => {
  const { email } = await createAccount('Alexandria Montgomery-Featherstonehaugh');
  const phone = await launchPhone();
  await createTrack(phone, { name: LONG_NAME });
  await phone.openTab('Settings');
  await phone.saveScreenshot('account-settings-guest');
  await saveSignInScreens(phone, email);
  await phone.getLabel('Password').fill(TEST_PASSWORD);
  await phone.pressButton('Sign in');
  await expect(phone.getButton('Add to my account')).toBeVisible();
  await phone.saveScreenshot('account-guest-offer');
  await phone.pressButton('Not now');
  await expect(phone.getText('Up to date')).toBeVisible();
  await phone.saveScreenshot('account-settings');
  await phone.pressButton('Delete account');
  await phone.saveScreenshot('account-delete');
  await phone.pressButton('Cancel');

  await createTrack(phone, { name: LONG_NAME, distanceM: -1 });
  await phone.openTab('Tracks');
  await expect(phone.getButton('Retry')).toBeVisible();
  await phone.page.getByText('A change could not be synced').click();
  await phone.saveScreenshot('sync-refused');
  await phone.setControls({ isOffline: true });
  await phone.openTab('Settings');
  await phone.pressButton('Sign out');
  await phone.saveScreenshot('account-sign-out-pending');
});

test('share link', async ({ launchPhone }) => {
  const phone = await launchPhone({ email: 'morgan@headland.test' });
  await phone.openTab('Tracks');
  await expect(phone.getText('Osprey Peak')).toBeVisible();
  await expect(phone.getText('Getting your tracks…')).toBeHidden();
  await phone.saveScreenshot('sync-tracks');
  await phone.getText('Osprey Peak').click();
  await phone.pressButton('Share link');
  await phone.saveScreenshot('share-preview');
  await phone.pressButton('Create link');
  await expect(phone.getButton('Copy link')).toBeVisible();
  await phone.saveScreenshot('share-active');
  await phone.pressButton('Send link');
  const url = (await phone.listEffects('shareText'))[0].split('\n')[1];
  const deepLink = `headland://share/${url.split('/').at(-1)}`;

  const page = await phone.page.context().newPage();
  const savePage = async (name) => {
    await page.goto(url);
    const path = `output/screenshots/${page.viewportSize().width}/${name}.png`;
    await page.screenshot({ path });
  };
  await savePage('share-page');
  await phone.page.evaluate(() => window.devControls.runtime.platform.backButton.pressButton());
  await openLink(phone, deepLink);
  await expect(phone.getButton('Save as route')).toBeVisible();
  await phone.saveScreenshot('share-opened');

  await phone.pressButton('Back');
  await phone.pressButton('Share link');
  await phone.saveScreenshot('share-reopened');
  await phone.pressButton('Stop sharing');
  await phone.saveScreenshot('share-revoke');
  await phone.pressButton('Turn off link');
  await phone.getText('The link no longer works').click();
  await savePage('share-page-revoked');
  await openLink(phone, deepLink);
  await expect(phone.getText('This link no longer works')).toBeVisible();
  await phone.saveScreenshot('share-revoked');
});

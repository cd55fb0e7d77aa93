import { expect, test } from '../browser/fixtures.js';
import { recordFor, saveRecording } from '../browser/recording.js';
import { createAccount, getAdminFirestore } from '../helpers/emulatorAdmin.js';

test('check 10: a track saved offline is pending, and synced after reconnecting', async ({
  launchPhone,
}) => {
  const { uid, email } = await createAccount();
  const phone = await launchPhone({ email });
  await phone.setControls({ isOffline: true });

  await recordFor(phone, 180);
  await saveRecording(phone, 'Ridge');
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.restartProcess();
  await phone.openTab('Tracks');
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.setControls({ isOffline: false });

  await expect(phone.getText('Synced')).toBeVisible();
  const { docs } = await getAdminFirestore().collection('tracks').where('ownerId', '==', uid).get();
  expect(docs.map((track) => track.get('name'))).toEqual(['Ridge']);
});

test("a guest's track joins the account, and its link opens for another guest", async ({
  launchPhone,
}) => {
  const { email } = await createAccount();
  const owner = await launchPhone();
  await recordFor(owner, 600);
  await saveRecording(owner, 'Ridge');
  await owner.signIn(email);
  await owner.pressButton('Add to my account');
  await expect(owner.getText('Synced')).toBeVisible();
  await owner.pressButton('Share link');
  await owner.pressButton('Create link');
  await owner.pressButton('Copy link');
  const [url] = await owner.listEffects('copyText');

  const friend = await launchPhone({ showsWelcome: true });
  await friend.page.goto(url);
  const deepLink = await friend.page
    .getByRole('link', { name: 'Open in Headland' })
    .getAttribute('href');
  await friend.page.goto(`${process.env.HEADLAND_URL}/?link=${deepLink}`);
  await friend.pressButton('Save as route');

  await expect(friend.getText('On this phone')).toBeVisible();
  await friend.pressButton('Back');
  await friend.openTab('Tracks');
  await expect(friend.getText('Ridge')).toBeVisible();
});

import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { expect, test } from '../browser/fixtures.js';
import { createAccount, getAdminAuth, getAdminFirestore } from '../helpers/emulatorAdmin.js';

test('check 1: a fresh install that signs in shows the empty message', async ({ launchPhone }) => {
  const { email } = await createAccount();
  const phone = await launchPhone({ showsWelcome: true });

  await phone.pressButton('Sign in with email');
  await phone.getLabel('Email').fill(email);
  await phone.getLabel('Password').fill(TEST_PASSWORD);
  await phone.pressButton('Sign in');
  await phone.openTab('Tracks');

  await expect(phone.getText('No tracks yet — tap record on the map.')).toBeVisible();
  await expect(phone.getText('Getting your tracks…')).toBeHidden();
});

test('an account is created, opens offline after a restart, and is deleted', async ({
  launchPhone,
}) => {
  const email = `${randomUUID()}@headland.test`;
  const phone = await launchPhone({ showsWelcome: true });
  await phone.pressButton('Sign in with email');
  await phone.getLabel('Email').fill(email);
  await phone.getLabel('Password').fill(TEST_PASSWORD);
  await phone.pressButton('Sign in');
  await expect(phone.page.getByText('That email and password don’t match')).toBeVisible();

  await phone.pressButton('Create an account');
  await phone.getLabel('Your name').fill('Kit');
  await phone.getLabel('Password').fill(TEST_PASSWORD);
  await phone.pressButton('Create account');
  await phone.openTab('Settings');
  const { uid } = await getAdminAuth().getUserByEmail(email);
  const readName = async () =>
    (await getAdminFirestore().doc(`users/${uid}`).get()).get('displayName');
  await expect.poll(readName).toBe('Kit');

  await phone.setControls({ isOffline: true });
  await phone.restartProcess();
  await phone.openTab('Settings');
  await expect(phone.getText(email)).toBeVisible();

  await phone.setControls({ isOffline: false });
  await phone.pressButton('Delete account');
  await phone.getLabel('Password').fill(TEST_PASSWORD);
  await phone.pressButton('Delete my account');
  await expect(phone.getText('You’re exploring as a guest')).toBeVisible();
  expect(await readName()).toBeUndefined();
});

import { expect, test } from '../browser/fixtures.js';
import { seedCircle } from '../helpers/circleFixtures.js';
import { createAccount, getAdminFirestore } from '../helpers/emulatorAdmin.js';

test('check 7: a code older than 48 hours is refused with "Code expired"', async ({
  launchPhone,
}) => {
  const owner = await createAccount('Ana');
  const { circleId } = await seedCircle([owner], { inviteAgeHours: 49 });
  const ana = await launchPhone(owner);
  await ana.openTab('Circle');
  await ana.pressButton('Invite');
  const code = await ana.page.getByTestId('invite-code').textContent();
  await ana.openTab('Map');
  const circleRef = getAdminFirestore().doc(`circles/${circleId}`);
  const expiresAtMs = (await circleRef.get()).get('inviteExpiresAt').toMillis();
  await circleRef.update({ inviteExpiresAt: new Date(expiresAtMs - 48 * 3_600_000) });

  const ben = await launchPhone(await createAccount('Ben'));
  await ben.openTab('Circle');
  await ben.pressButton('Join with a code');
  await ben.getLabel('Invite code').fill(code);
  await ben.pressButton('Find circle');

  await expect(ben.getText('Code expired')).toBeVisible();
  expect((await circleRef.get()).get('memberIds')).toEqual([owner.uid]);
});

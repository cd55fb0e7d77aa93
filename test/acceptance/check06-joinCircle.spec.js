import { expect, test } from '../browser/fixtures.js';
import { createAccount } from '../helpers/emulatorAdmin.js';

test('check 6: after joining with a code, each member sees the other on the map', async ({
  launchPhone,
}) => {
  const ana = await launchPhone(await createAccount('Ana'));
  await ana.openTab('Circle');
  await ana.pressButton('Create a circle');
  await expect(ana.getText('This starts sharing your location')).toBeVisible();
  await ana.pressButton('Create and start sharing');
  await ana.pressButton('Invite');
  const code = await ana.page.getByTestId('invite-code').textContent();
  await ana.openTab('Map');

  const ben = await launchPhone(await createAccount('Ben'));
  await ben.openTab('Circle');
  await ben.pressButton('Join with a code');
  await ben.getLabel('Invite code').fill(`${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await ben.pressButton('Find circle');
  await expect(ben.getText(/^Ana and anyone who joins later will see/)).toBeVisible();
  await ben.pressButton('Join and start sharing');
  await expect(ben.getText('Sharing my location')).toBeVisible();
  await ben.openTab('Map');

  await Promise.all([
    expect(ana.getButton('Ben on the map')).toBeInViewport({ timeout: 60_000 }),
    expect(ben.getButton('Ana on the map')).toBeInViewport({ timeout: 60_000 }),
  ]);
  await ben.pressButton('Ana on the map');
  await expect(ben.getButton('Show on map')).toBeVisible();
});

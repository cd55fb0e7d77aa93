import { readFileSync } from 'node:fs';
import { expect, test } from '../browser/fixtures.js';

async function recordThreeMinutes(phone) {
  await phone.pressButton('Record');
  await expect(phone.getText('Recording')).toBeVisible();
  await phone.skipSeconds(180);
}

async function saveRecording(phone, name) {
  await phone.pressButton('Stop');
  await phone.getLabel('Name').fill(name);
  await phone.pressButton('Save');
  await expect(phone.page.getByRole('heading', { name })).toBeVisible();
}

test('check 2: a recorded walk is saved with a distance and listed', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await recordThreeMinutes(phone);

  await saveRecording(phone, 'Ridge');

  await expect(phone.page.getByLabel(/^Distance: [1-9]\d\d m$/)).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('Tracks');
  await expect(phone.getText('Ridge')).toBeVisible();
});

test('a recording survives a restart, and its track reopens and exports', async ({
  launchPhone,
}) => {
  const phone = await launchPhone();
  await recordThreeMinutes(phone);

  await phone.restartProcess();
  await expect(phone.getText('Recording recovered')).toBeVisible();
  await saveRecording(phone, 'Ridge & <Lake> 1/2');
  await phone.restartProcess();
  await phone.openTab('Tracks');
  await phone.getText('Ridge & <Lake> 1/2').click();
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton('Export GPX'),
  ]);

  expect(readFileSync(await download.path(), 'utf8')).toContain(
    '<name>Ridge &amp; &lt;Lake&gt; 1/2</name>',
  );
});

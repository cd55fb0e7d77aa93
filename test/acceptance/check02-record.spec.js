import { readFileSync } from 'node:fs';
import { expect, test } from '../browser/fixtures.js';
import { recordFor, saveRecording } from '../browser/recording.js';

test('check 2: a recorded walk is saved with a distance and listed', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await recordFor(phone, 180);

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
  await recordFor(phone, 180);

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

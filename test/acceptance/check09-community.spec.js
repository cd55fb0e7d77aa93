import { randomUUID } from 'node:crypto';
import {
  addPhotos,
  getPostCard,
  getSeedPhotoPath,
  pressLocationMap,
  reportOpenPost,
} from '../browser/community.js';
import { expect, test } from '../browser/fixtures.js';
import { createAccount } from '../helpers/emulatorAdmin.js';

test('check 9: a condition report with a photo appears nearby, and three reports hide it', async ({
  launchPhone,
}) => {
  const title = `Ice on the bridge ${randomUUID()}`;
  const [author, ...reporters] = await Promise.all(
    ['Ash', 'Bo', 'Cy', 'Di'].map((name) => createAccount(name)),
  );
  const phone = await launchPhone({ email: author.email, controls: { isStill: true } });
  await phone.openTab('Community');
  await phone.pressButton('Post');
  await phone.page.getByRole('radio', { name: 'Condition' }).click();
  await phone.getLabel('Title').fill(title);
  await addPhotos(phone, getSeedPhotoPath('osprey-peak'));
  await expect(phone.getButton('Remove photo 1')).toBeVisible();
  await pressLocationMap(phone);
  await phone.pressButton('Publish');
  await expect(phone.getButton('Open photo 1 of 1')).toBeVisible();

  for (const reporter of reporters) {
    await phone.signIn(reporter.email);
    await phone.pressButton('Back');
    const card = getPostCard(phone, title);
    await expect(card).toHaveAccessibleName(/Condition, by Ash, .*, \d+ m away$/);
    await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 600);
    await card.click();
    await reportOpenPost(phone, 'Wrong or unsafe advice');
    await expect(phone.getButton('Send report')).toBeHidden();
  }
  await expect(phone.getText('Post unavailable')).toBeVisible();

  await phone.signIn(author.email);
  await expect(phone.getText('This post is hidden')).toBeVisible();
  await phone.pressButton('Back');
  await expect(getPostCard(phone, 'Ice above the tree line')).toBeVisible();
  await expect(getPostCard(phone, title)).toBeHidden();
  await phone.pressButton('My posts');
  await expect(getPostCard(phone, title)).toContainText('Hidden');
});

import {
  addPhotos,
  getPostCard,
  getSeedPhotoPath,
  openSampleTrack,
  pressLocationMap,
} from '../browser/community.js';
import { expect, test } from '../browser/fixtures.js';
import { createAccount, getAdminFirestore } from '../helpers/emulatorAdmin.js';
import { storePost } from '../helpers/postFixtures.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';
const LONG_TITLE =
  'The long way round to Osprey Peak by the old miners’ path, with a stop for lunch at the upper falls';

const scrollTo = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'end' }));

test('community feed and post detail', async ({ launchPhone }) => {
  const phone = await launchPhone();
  const save = (name) => phone.saveScreenshot(`community-${name}`);
  await phone.openTab('Community');
  await save('guest');
  await phone.signIn((await createAccount()).email);
  await expect(getPostCard(phone, 'Ice above the tree line')).toBeVisible();
  await save('feed');
  await phone.page.getByRole('button', { name: /^Distance: / }).click();
  await save('radius');
  await phone.page.getByRole('radio', { checked: true }).click();

  await getPostCard(phone, 'Ice above the tree line').click();
  await save('detail');
  await phone.pressButton('Open photo 2 of 3');
  await save('viewer');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await getPostCard(phone, 'Mica Lake the quiet way').click();
  await expect(phone.getButton('Follow')).toBeVisible();
  await save('detail-route');
  await scrollTo(phone.getButton('Show on map'));
  await save('detail-route-end');
  await phone.pressButton('Show on map');
  await save('on-map');
  await phone.pressButton('Open post');
  await phone.pressButton('Report');
  await phone.page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await save('report');
  await phone.page.evaluate(() => window.devControls.runtime.platform.backButton.pressButton());
  await phone.pressButton('Back');

  await phone.pressButton('My posts');
  await expect(phone.getText('No posts yet')).toBeVisible();
  await save('empty');
  await phone.pressButton('All');
  await expect(getPostCard(phone, 'Ice above the tree line')).toBeVisible();
  await phone.setControls({ isOffline: true });
  await save('offline');
  await getPostCard(phone, 'Osprey Peak from Kestrel Trailhead').click();
  await save('detail-offline');
});

test('community form', async ({ launchPhone }) => {
  const author = await createAccount(LONG_NAME);
  await storePost(getAdminFirestore(), { author, title: LONG_TITLE, hidden: true });
  const phone = await launchPhone({ email: author.email });
  const save = (name) => phone.saveScreenshot(`community-${name}`);
  await phone.openTab('Community');
  await phone.pressButton('My posts');
  await expect(getPostCard(phone, LONG_TITLE)).toBeVisible();
  await save('own');
  await getPostCard(phone, LONG_TITLE).click();
  await save('detail-hidden');
  await phone.pressButton('Delete post');
  await save('delete');
  await phone.pressButton('Delete');

  await phone.pressButton('Post');
  await save('form');
  await phone.pressButton('Publish');
  await save('form-errors');
  await phone.getLabel('Title').fill('Fresh snow at the pass');
  await addPhotos(phone, ['mount-raven', 'mica-lake'].map(getSeedPhotoPath));
  await expect(phone.getButton('Remove photo 2')).toBeVisible();
  await pressLocationMap(phone);
  await phone.setControls({ isOffline: true });
  await phone.pressButton('Publish');
  await save('form-failed');
  await phone.setControls({ isOffline: false });
  await phone.restartProcess();
  await phone.openTab('Community');
  await phone.pressButton('Post');
  await save('form-restored');
  await phone.pressButton('Back');
  await phone.pressButton('Discard');

  await openSampleTrack(phone, LONG_TITLE.slice(0, 80));
  await phone.pressButton('Post to community');
  await scrollTo(phone.getLabel('Hide start and end'));
  await save('form-track');
  await scrollTo(phone.getButton('Use map centre'));
  await save('form-track-end');
  await phone.pressButton('Remove attached line');
  await phone.pressButton('Attach a track or route');
  await save('form-picker');
});

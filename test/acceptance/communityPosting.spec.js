import { readFileSync } from 'node:fs';
import {
  addPhotos,
  getPostCard,
  getSeedPhotoPath,
  openSampleTrack,
  pressLocationMap,
} from '../browser/community.js';
import { expect, test } from '../browser/fixtures.js';
import { createAccount, getAdminFirestore } from '../helpers/emulatorAdmin.js';

const METADATA_TEXT = 'GPSLatitude 47.75';

/** Returns a JPEG upload with METADATA_TEXT in an EXIF (APP1) segment. */
function createPhotoWithMetadata() {
  const jpeg = readFileSync(getSeedPhotoPath('mica-lake'));
  const payload = Buffer.from(`Exif\0\0${METADATA_TEXT}`);
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
  return { name: 'lake.jpg', mimeType: 'image/jpeg', buffer };
}

const queryOwnDocuments = async (collectionName, { uid }) =>
  (await getAdminFirestore().collectionGroup(collectionName).where('authorId', '==', uid).get())
    .docs;

test('a track is posted without its ends, then saved as a route, followed and deleted', async ({
  launchPhone,
}) => {
  const author = await createAccount();
  const phone = await launchPhone({ email: author.email });
  await openSampleTrack(phone, 'Ridge');
  await phone.pressButton('Post to community');
  await expect(phone.getLabel('Title')).toHaveValue('Ridge');
  await phone.pressButton('Publish');
  await expect(phone.getLabel('Distance: 6.9 km')).toBeVisible();

  await phone.pressButton('Edit post');
  await phone.getLabel('Title').fill('Ridge in winter');
  await phone.pressButton('Save changes');
  await expect(phone.getText('Ridge in winter')).toBeVisible();

  await phone.pressButton('Save as route');
  await expect(phone.getButton('Post to community')).toBeVisible();
  const routes = getAdminFirestore().collection('routes').where('ownerId', '==', author.uid);
  await expect
    .poll(async () => (await routes.get()).docs.map((route) => route.get('source')))
    .toEqual(['community']);

  await phone.page.evaluate(() => window.devControls.runtime.navigator.openScreen('Map'));
  await phone.openTab('Community');
  await phone.pressButton('Follow');
  await phone.pressButton('Start to finish');
  await expect(phone.getText('Remaining')).toBeVisible();

  await phone.openTab('Community');
  await phone.pressButton('Delete post');
  await phone.pressButton('Delete');
  await expect(getPostCard(phone, 'Ice above the tree line')).toBeVisible();
  await expect(getPostCard(phone, 'Ridge in winter')).toBeHidden();
  await expect.poll(() => queryOwnDocuments('lines', author)).toEqual([]);
});

test('a draft survives a failed send, and its photo is stored without metadata', async ({
  launchPhone,
}) => {
  const author = await createAccount();
  const phone = await launchPhone({ email: author.email });
  await phone.openTab('Community');
  await phone.pressButton('Post');
  await phone.getLabel('Title').fill('Lake is open');
  const unreadablePhoto = {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  };
  await addPhotos(phone, [unreadablePhoto, createPhotoWithMetadata()]);
  await expect(phone.getText('1 photo could not be read. Try a different one.')).toBeVisible();
  await pressLocationMap(phone);

  await phone.setControls({ isOffline: true });
  await phone.pressButton('Publish');
  await expect(phone.getText('Not sent')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton('Keep editing');
  await phone.setControls({ isOffline: false });
  await phone.pressButton('Retry');

  await expect(phone.getButton('Open photo 1 of 1')).toBeVisible();
  expect(await queryOwnDocuments('posts', author)).toHaveLength(1);
  const [photo] = await queryOwnDocuments('photos', author);
  expect(photo.get('jpeg').includes(METADATA_TEXT)).toBe(false);
});

test('a draft that failed offline is published after a process restart', async ({
  launchPhone,
}) => {
  const author = await createAccount();
  const phone = await launchPhone({ email: author.email });
  await phone.openTab('Community');
  await phone.pressButton('Post');
  await phone.getLabel('Title').fill('Bridge is out');
  await addPhotos(phone, [getSeedPhotoPath('mica-lake')]);
  await expect(phone.getButton('Remove photo 1')).toBeVisible();
  await pressLocationMap(phone);
  await phone.setControls({ isOffline: true });
  await phone.pressButton('Publish');
  await expect(phone.getText('Not sent')).toBeVisible();
  await phone.setControls({ isOffline: false });

  await phone.restartProcess();
  await phone.openTab('Community');
  await phone.pressButton('Post');
  await phone.pressButton('Publish');

  await expect(phone.getButton('Open photo 1 of 1')).toBeVisible();
  const posts = await queryOwnDocuments('posts', author);
  expect(posts.map((post) => post.get('title'))).toEqual(['Bridge is out']);
});

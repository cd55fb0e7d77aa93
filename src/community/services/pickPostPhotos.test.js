import { createFakePhotoPicker } from '../../../test/fakes/fakePhotoPicker.js';
import { pickPostPhotos } from './pickPostPhotos.js';

const PLAIN_PHOTO = { bytesPerPixel: 0.1 };

function pickPhotos(photos, maxCount = 4) {
  const photoPicker = createFakePhotoPicker();
  photoPicker.selectPhotos(photos);
  return pickPostPhotos({ photoPicker, createId: () => crypto.randomUUID() }, maxCount);
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('reduces a detailed photo until it fits 300 KB, and its thumbnail 30 KB', async () => {
  const { photos } = await pickPhotos([{ bytesPerPixel: 1.2 }]);

  expect(Buffer.byteLength(photos[0].jpeg, 'base64')).toBeLessThanOrEqual(300_000);
  expect(Buffer.byteLength(photos[0].thumbnail, 'base64')).toBeLessThanOrEqual(30_000);
});

test('counts an unreadable photo and keeps the others', async () => {
  const { photos, unreadableCount } = await pickPhotos([{ isUnreadable: true }, PLAIN_PHOTO]);

  expect([photos.length, unreadableCount]).toEqual([1, 1]);
});

test('counts the photos beyond maxCount when the picker ignores the limit', async () => {
  const { photos, excessCount } = await pickPhotos(Array(5).fill(PLAIN_PHOTO), 2);

  expect([photos.length, excessCount]).toEqual([2, 3]);
});

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import {
  ATTACHMENT_FIELDS,
  createBytes,
  createLineData,
  createPhotoData,
  createPostData,
  LINE_PATH,
  PHOTO_PATH,
  POST_PATH,
} from '../helpers/communityRulesFixtures.js';
import { setUpRulesEnvironment } from '../helpers/rulesEnvironment.js';

const { getUserDatabase, getGuestDatabase, seedDocument } = setUpRulesEnvironment();

describe.each([
  {
    collectionName: 'photos',
    path: PHOTO_PATH,
    createData: createPhotoData,
    largestContent: { jpeg: createBytes(300_000) },
    oversizedContent: { jpeg: createBytes(300_001) },
  },
  {
    collectionName: 'lines',
    path: LINE_PATH,
    createData: createLineData,
    largestContent: { points: 'a'.repeat(400_000) },
    oversizedContent: { points: 'a'.repeat(400_001) },
  },
])('$collectionName', ({ collectionName, path, createData, largestContent, oversizedContent }) => {
  const getReference = (userId) => doc(getUserDatabase(userId), path);

  async function seedPost(postFields) {
    await seedDocument(path, createData({ expiresAt: null }));
    await seedDocument(POST_PATH, createPostData({ ...ATTACHMENT_FIELDS, ...postFields }));
  }

  test('accepts an upload of the largest size before the post exists', async () => {
    await assertSucceeds(setDoc(getReference('author'), createData(largestContent)));
  });

  test.each([
    ['content over the size limit', oversizedContent],
    ["another user's authorId", { authorId: 'reader' }],
    ['no expiry', { expiresAt: null }],
    ['an unknown field', { caption: 'a' }],
  ])('refuses an upload with %s', async (_, overrides) => {
    await assertFails(setDoc(getReference('author'), createData(overrides)));
  });

  test("refuses an upload to another user's post", async () => {
    await assertFails(setDoc(getReference('reader'), createData({ authorId: 'reader' })));
  });

  test('refuses an upload by a deleted account', async () => {
    await seedDocument('deletedUsers/author', {});

    await assertFails(setDoc(getReference('author'), createData()));
  });

  test('lets only the author clear the expiry', async () => {
    await seedDocument(path, createData());

    await assertFails(updateDoc(getReference('reader'), { expiresAt: null }));
    await assertSucceeds(updateDoc(getReference('author'), { expiresAt: null }));
  });

  test('refuses any other change', async () => {
    await seedPost();

    await assertFails(updateDoc(getReference('author'), largestContent));
    await assertFails(updateDoc(getReference('author'), { expiresAt: Timestamp.now() }));
  });

  test('lets only the author delete', async () => {
    await seedPost();

    await assertFails(deleteDoc(getReference('reader')));
    await assertSucceeds(deleteDoc(getReference('author')));
  });

  test('lets a signed-in user, and no guest, read those of a visible post', async () => {
    await seedPost();

    await assertSucceeds(getDoc(getReference('reader')));
    await assertFails(getDoc(doc(getGuestDatabase(), path)));
  });

  test('lets only the author read those of a hidden post', async () => {
    await seedPost({ hidden: true });

    await assertFails(getDoc(getReference('reader')));
    await assertSucceeds(getDoc(getReference('author')));
  });

  test('refuses a read when the post does not list the attachment', async () => {
    await seedPost({ photoUrls: [], trackId: null });

    await assertFails(getDoc(getReference('reader')));
  });

  test('refuses a read when the post does not exist', async () => {
    await seedDocument(path, createData());

    await assertFails(getDoc(getReference('reader')));
  });

  test('refuses a query', async () => {
    await assertFails(getDocs(collectionGroup(getUserDatabase('reader'), collectionName)));
  });
});

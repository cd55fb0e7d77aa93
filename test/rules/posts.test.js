import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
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

const getPostReference = (userId) => doc(getUserDatabase(userId), POST_PATH);
const createPost = (overrides) => setDoc(getPostReference('author'), createPostData(overrides));
const editPost = (userId, changes) =>
  updateDoc(getPostReference(userId), { updatedAt: serverTimestamp(), ...changes });
const listPosts = (userId, ...constraints) =>
  getDocs(query(collection(getUserDatabase(userId), 'posts'), ...constraints));

beforeEach(async () => {
  await seedDocument('users/author', { displayName: 'Ash' });
  await seedDocument('users/reader', { displayName: 'Ash' });
  await seedDocument(PHOTO_PATH, createPhotoData());
  await seedDocument(LINE_PATH, createLineData());
});

describe('creating a post', () => {
  test('accepts the longest title and body, with attachments', async () => {
    await assertSucceeds(
      createPost({ ...ATTACHMENT_FIELDS, title: 'é'.repeat(100), body: '山'.repeat(2000) }),
    );
  });

  const withPhotoUrls = (photoUrls) => ({ ...ATTACHMENT_FIELDS, photoUrls });
  const withSummary = (fields) => ({
    ...ATTACHMENT_FIELDS,
    lineSummary: { ...ATTACHMENT_FIELDS.lineSummary, ...fields },
  });

  test.each([
    ["another user's authorId", { authorId: 'reader' }],
    ['a name other than the profile name', { authorName: 'Park Ranger' }],
    ['an unknown type', { type: 'advert' }],
    ['an empty title', { title: '' }],
    ['a blank title', { title: '   ' }],
    ['a title of 101 characters', { title: 'a'.repeat(101) }],
    ['a body of 2001 characters', { body: 'a'.repeat(2001) }],
    ['no location', { lat: null, lon: null }],
    ['a latitude out of range', { lat: 91 }],
    ['prefixes of different geohashes', { geohashPrefixes: ['c', 'u0', 'c22', 'c22d', 'c22dk'] }],
    ['a reportCount other than 0', { reportCount: -5 }],
    ['hidden set', { hidden: true }],
    ['a createdAt chosen by the client', { createdAt: new Timestamp(4e9, 0) }],
    ['an unknown field', { isPinned: true }],
    ['another formatVersion', { formatVersion: 2 }],
    ['the same photo twice', withPhotoUrls([PHOTO_PATH, PHOTO_PATH])],
    ['a photo that is not uploaded', withPhotoUrls([PHOTO_PATH, `${POST_PATH}/photos/absent`])],
    ["another post's photo", withPhotoUrls(['posts/reader_first/photos/cover'])],
    ['a thumbnail over 30 KB', { ...ATTACHMENT_FIELDS, thumbnail: createBytes(30_001) }],
    ['a line that is not uploaded', { ...ATTACHMENT_FIELDS, trackId: 'absent' }],
    ['a negative line distance', withSummary({ distanceM: -1 })],
    ['a line preview of 2001 characters', withSummary({ preview: 'a'.repeat(2001) })],
  ])('refuses %s', async (_, overrides) => {
    await assertFails(createPost(overrides));
  });

  test.each(Object.keys(createPostData()))('refuses a post without %s', async (field) => {
    const { [field]: omittedValue, ...data } = createPostData();

    await assertFails(setDoc(getPostReference('author'), data));
  });

  test('refuses 5 photos and accepts 4', async () => {
    const photoUrls = [1, 2, 3, 4, 5].map((number) => `${PHOTO_PATH}${number}`);
    for (const path of photoUrls) await seedDocument(path, createPhotoData());

    await assertFails(createPost(withPhotoUrls(photoUrls)));
    await assertSucceeds(createPost(withPhotoUrls(photoUrls.slice(0, 4))));
  });

  test("refuses an id with another user's prefix", async () => {
    await assertFails(setDoc(getPostReference('reader'), createPostData({ authorId: 'reader' })));
  });

  test('refuses a guest', async () => {
    await assertFails(setDoc(doc(getGuestDatabase(), POST_PATH), createPostData()));
  });

  test('refuses a deleted account', async () => {
    await seedDocument('deletedUsers/author', {});

    await assertFails(createPost());
  });
});

describe('a visible post', () => {
  beforeEach(() => seedDocument(POST_PATH, createPostData({ reportCount: 2 })));

  test('is readable by a signed-in user', async () => {
    await assertSucceeds(getDoc(getPostReference('reader')));
    await assertSucceeds(listPosts('reader', where('hidden', '==', false), limit(20)));
  });

  test('is not readable by a guest', async () => {
    await assertFails(getDoc(doc(getGuestDatabase(), POST_PATH)));
  });

  test('is not listed without a limit of at most 20', async () => {
    await assertFails(listPosts('reader', where('hidden', '==', false)));
    await assertFails(listPosts('reader', where('hidden', '==', false), limit(21)));
  });

  test('is edited and deleted by its author', async () => {
    await assertSucceeds(editPost('author', { title: 'Thaw' }));
    await assertSucceeds(deleteDoc(getPostReference('author')));
  });

  test('is not edited or deleted by another user', async () => {
    await assertFails(editPost('reader', { title: 'Thaw' }));
    await assertFails(deleteDoc(getPostReference('reader')));
  });

  test.each([
    ['reportCount', 0],
    ['hidden', true],
    ['authorId', 'reader'],
    ['authorName', 'Park Ranger'],
    ['createdAt', serverTimestamp()],
    ['title', ''],
  ])('refuses an invalid edit of %s by its author', async (field, value) => {
    await assertFails(editPost('author', { [field]: value }));
  });
});

describe('a hidden post', () => {
  beforeEach(() => seedDocument(POST_PATH, createPostData({ reportCount: 3, hidden: true })));

  test('is not readable by another user', async () => {
    await assertFails(getDoc(getPostReference('reader')));
    await assertFails(listPosts('reader', limit(20)));
    await assertFails(listPosts('reader', where('authorId', '==', 'author'), limit(20)));
  });

  test('is readable by its author', async () => {
    await assertSucceeds(getDoc(getPostReference('author')));
    await assertSucceeds(listPosts('author', where('authorId', '==', 'author'), limit(20)));
  });

  test('stays hidden after an edit', async () => {
    await editPost('author', { title: 'Thaw' });

    expect((await getDoc(getPostReference('author'))).get('hidden')).toBe(true);
  });

  test('is not unhidden or overwritten by its author', async () => {
    await assertFails(editPost('author', { hidden: false }));
    await assertFails(createPost());
  });
});

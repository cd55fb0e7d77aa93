import { randomUUID } from 'node:crypto';
import { deleteUserPosts } from '../../functions/community/deleteUserPosts.js';
import { cleanUpDeletedPost, hideReportedPost } from '../../functions/community/index.js';
import { createAccount, getAdminFirestore } from '../helpers/emulatorAdmin.js';
import { createPoints } from '../helpers/fixtures.js';
import { JPEG_BYTES, storePost, storePosts } from '../helpers/postFixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';

const firestore = getAdminFirestore();

const createAuthor = () => ({ uid: randomUUID(), displayName: 'Ash' });
const readPost = async (postId) => (await firestore.doc(`posts/${postId}`).get()).data();

function storeFullPost(author = createAuthor()) {
  return storePost(firestore, { author, jpegs: [JPEG_BYTES, JPEG_BYTES], points: createPoints(5) });
}

async function storeReport(postId, reporterId) {
  const reference = firestore.doc(`reports/${postId}_${reporterId}`);
  await reference.set({ postId, reporterId, reason: 'spam' });
  return reference.get();
}

/** Stores a report and runs the handler, in addition to the emulator's own delivery of the event. */
async function deliverReport(postId, reporterId) {
  await hideReportedPost.run({ data: await storeReport(postId, reporterId) });
}

async function countDependents(postId) {
  const results = await Promise.all([
    firestore.collection(`posts/${postId}/photos`).get(),
    firestore.collection(`posts/${postId}/lines`).get(),
    firestore.collection('reports').where('postId', '==', postId).get(),
  ]);
  return results.reduce((sum, { size }) => sum + size, 0);
}

describe('hideReportedPost', () => {
  test('hides a post at 3 concurrent reports', async () => {
    const postId = await storeFullPost();

    await Promise.all(['first', 'second', 'third'].map((userId) => storeReport(postId, userId)));

    await waitUntil(async () => (await readPost(postId)).hidden);
    expect((await readPost(postId)).reportCount).toBe(3);
  });

  test('counts a repeated report and a redelivered event once', async () => {
    const postId = await storeFullPost();

    for (const userId of ['first', 'first', 'first', 'second']) await deliverReport(postId, userId);

    expect(await readPost(postId)).toMatchObject({ reportCount: 2, hidden: false });
  });

  test("does not count the author's report", async () => {
    const author = createAuthor();
    const postId = await storeFullPost(author);

    for (const userId of [author.uid, 'first', 'second']) await deliverReport(postId, userId);

    expect(await readPost(postId)).toMatchObject({ reportCount: 2, hidden: false });
  });

  test('keeps a post hidden when fewer than 3 reports remain', async () => {
    const postId = await storePost(firestore, { author: createAuthor(), hidden: true });

    await deliverReport(postId, 'first');

    expect((await readPost(postId)).hidden).toBe(true);
  });

  test('does not recreate a deleted post', async () => {
    const postId = `author_${randomUUID()}`;

    await deliverReport(postId, 'first');

    expect(await readPost(postId)).toBeUndefined();
  });
});

describe('cleanUpDeletedPost', () => {
  test('deletes the photos, the line and the reports', async () => {
    const postId = await storeFullPost();
    await deliverReport(postId, 'first');
    expect(await countDependents(postId)).toBe(4);

    await firestore.doc(`posts/${postId}`).delete();

    await waitUntil(async () => (await countDependents(postId)) === 0);
  });

  test('deletes nothing when the post exists again', async () => {
    const postId = await storeFullPost();

    await cleanUpDeletedPost.run({ params: { postId } });

    expect(await countDependents(postId)).toBe(3);
  });
});

describe('updateAuthorName', () => {
  test("copies a new profile name to more than one page of the author's posts", async () => {
    const author = await createAccount('Ash');
    await storePosts(firestore, Array(51).fill({ author, location: { lat: 60, lon: 60 } }));
    const renamedPosts = firestore
      .collection('posts')
      .where('authorId', '==', author.uid)
      .where('authorName', '==', 'Rowan');

    await firestore.doc(`users/${author.uid}`).update({ displayName: 'Rowan' });

    await waitUntil(async () => (await renamedPosts.get()).size === 51, { intervalMs: 500 });
  });
});

describe('deleteUserPosts', () => {
  test("deletes the user's posts, unpublished uploads and reports, and can be repeated", async () => {
    const author = createAuthor();
    const [ownPostId, otherPostId] = [await storeFullPost(author), await storeFullPost()];
    const draftId = `${author.uid}_draft`;
    await firestore.doc(`posts/${draftId}/photos/cover`).set({ authorId: author.uid });
    await firestore.doc(`posts/${draftId}/lines/trail`).set({ authorId: author.uid });
    await deliverReport(ownPostId, 'first');
    await deliverReport(otherPostId, author.uid);

    await deleteUserPosts(author.uid);
    await deleteUserPosts(author.uid);

    expect(await readPost(ownPostId)).toBeUndefined();
    expect(await Promise.all([ownPostId, draftId, otherPostId].map(countDependents))).toEqual([
      0, 0, 3,
    ]);
    expect(await readPost(otherPostId)).toBeDefined();
  });
});

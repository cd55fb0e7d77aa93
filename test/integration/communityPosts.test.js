import { randomUUID } from 'node:crypto';
import { runTransaction } from 'firebase/firestore';
import { createDraftLine, EMPTY_DRAFT } from '../../src/community/postDraft.js';
import { createPostId } from '../../src/community/services/postDocuments.js';
import { ConnectionError } from '../../src/core/ConnectionError.js';
import { setIsOnline } from '../../src/core/deviceSlice.js';
import { getLineLengthM } from '../../src/geo/distance.js';
import { createCommunityRuntime } from '../helpers/communityRuntime.js';
import { createAccount, getAdminFirestore } from '../helpers/emulatorAdmin.js';
import { createClient, deleteClients } from '../helpers/emulatorClient.js';
import { createPoints, ORIGIN } from '../helpers/fixtures.js';
import { JPEG_BYTES } from '../helpers/postFixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';

jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual('firebase/firestore');
  return { ...sdk, runTransaction: jest.fn(sdk.runTransaction) };
});

const sdk = jest.requireActual('firebase/firestore');
const firestore = getAdminFirestore();
const TRACK_POINTS = createPoints(300);

let author;
let reader;

async function createUser(displayName) {
  const account = await createAccount(displayName);
  return { account, ...createCommunityRuntime({ account, firebase: await createClient(account) }) };
}

beforeAll(async () => {
  [author, reader] = await Promise.all([createUser('Ash'), createUser('Reader')]);
});
afterEach(() => runTransaction.mockImplementation(sdk.runTransaction));
afterAll(deleteClients);

function createFullDraft() {
  const base64 = JPEG_BYTES.toString('base64');
  return {
    ...EMPTY_DRAFT,
    title: 'Ice',
    location: ORIGIN,
    photos: Array.from({ length: 4 }, () => ({
      id: randomUUID(),
      jpeg: base64,
      thumbnail: base64,
    })),
    line: createDraftLine({ id: randomUUID(), record: { kind: 'track' }, points: TRACK_POINTS }),
  };
}

function createRequest() {
  const postId = createPostId(author.account.uid, randomUUID());
  return { postId, draft: createFullDraft(), onProgress: jest.fn() };
}

const readPost = async ({ postId }) => (await firestore.doc(`posts/${postId}`).get()).data();

async function listAttachments({ postId }) {
  const results = await Promise.all(
    ['photos', 'lines'].map((name) => firestore.collection(`posts/${postId}/${name}`).get()),
  );
  return results.flatMap(({ docs }) => docs);
}

/** Rejects the transaction at `failingIndex`, after it has committed when `isCommitted`. */
function failTransaction(failingIndex, { isCommitted }) {
  let index = -1;
  runTransaction.mockImplementation(async (...transactionArguments) => {
    index += 1;
    if (index !== failingIndex) return sdk.runTransaction(...transactionArguments);
    if (isCommitted) await sdk.runTransaction(...transactionArguments);
    throw new Error('Connection lost');
  });
}

test("publishes a post under the author's id and profile name, reporting each step", async () => {
  const request = createRequest();

  await author.posts.savePost(request);

  expect(await readPost(request)).toMatchObject({
    authorId: author.account.uid,
    authorName: 'Ash',
    reportCount: 0,
    hidden: false,
  });
  expect(request.onProgress.mock.calls.map(([{ completedCount }]) => completedCount)).toEqual([
    0, 1, 2, 3, 4, 5,
  ]);
  expect((await listAttachments(request)).map((snapshot) => snapshot.get('expiresAt'))).toEqual(
    Array(5).fill(null),
  );
});

test('stores the line without times and without its first and last 200 m', async () => {
  const request = createRequest();
  await author.posts.savePost(request);

  const points = await reader.posts.readLine(request.postId, request.draft.line.id);

  expect(getLineLengthM(points)).toBeCloseTo(getLineLengthM(TRACK_POINTS) - 400, -1);
  const storedText = (await listAttachments(request)).at(-1).get('points');
  expect(Object.keys(JSON.parse(storedText))).toEqual([
    'formatVersion',
    'segmentLengths',
    'line',
    'ele',
  ]);
});

test('does not publish when an upload fails', async () => {
  const request = createRequest();
  failTransaction(2, { isCommitted: false });

  await expect(author.posts.savePost(request)).rejects.toThrow('Connection lost');

  expect(await readPost(request)).toBeUndefined();
});

test.each([
  ['an upload that failed', 2, false],
  ['an upload whose response was lost', 2, true],
  ['a publication whose response was lost', 5, true],
])('stores one complete post when retried after %s', async (_, failingIndex, isCommitted) => {
  const request = createRequest();
  failTransaction(failingIndex, { isCommitted });
  await expect(author.posts.savePost(request)).rejects.toThrow('Connection lost');

  await author.posts.savePost(request);

  const { photoUrls } = await readPost(request);
  expect(await Promise.all(photoUrls.map(reader.posts.readPhoto))).toEqual(request.draft.photos);
  expect(await listAttachments(request)).toHaveLength(5);
});

test('rejects a save while offline without sending anything', async () => {
  const { store, posts } = createCommunityRuntime({ account: author.account, firebase: null });
  store.dispatch(setIsOnline(false));

  await expect(posts.savePost(createRequest())).rejects.toThrow(ConnectionError);
});

test('deletes the attachments that an edit replaces', async () => {
  const request = createRequest();
  await author.posts.savePost(request);
  const draft = createFullDraft();

  await author.posts.savePost({ ...request, draft, editedPost: await readPost(request) });

  const expectedIds = [...draft.photos, draft.line].map(({ id }) => id);
  expect((await listAttachments(request)).map(({ id }) => id).sort()).toEqual(expectedIds.sort());
});

test('keeps a post hidden, with its attachments, when its text is edited', async () => {
  const request = createRequest();
  await author.posts.savePost(request);
  const editedPost = await readPost(request);
  await firestore.doc(`posts/${request.postId}`).update({ hidden: true, reportCount: 3 });

  await author.posts.savePost({
    ...request,
    draft: { ...request.draft, title: 'Thaw' },
    editedPost,
  });

  expect(await readPost(request)).toMatchObject({ title: 'Thaw', hidden: true, reportCount: 3 });
  expect(await listAttachments(request)).toHaveLength(5);
});

test('does not recreate a deleted post from an edit', async () => {
  const request = createRequest();
  await author.posts.savePost(request);
  const editedPost = await readPost(request);
  await author.posts.deletePost(request.postId);

  await expect(author.posts.savePost({ ...request, editedPost })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('tells a reader that an open post was removed when it becomes hidden', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const request = createRequest();
  await author.posts.savePost(request);
  const statuses = [];
  reader.posts.observePost(request.postId, ({ status }) => statuses.push(status));
  await waitUntil(() => statuses.includes('current'));

  await firestore.doc(`posts/${request.postId}`).update({ hidden: true });

  await waitUntil(() => statuses.length > 1);
  expect(statuses).toEqual(['current', 'removed']);
});

import { getDocs } from 'firebase/firestore/lite';
import {
  selectFeedStatus,
  selectHasNextPage,
  selectVisiblePosts,
  setCategory,
} from '../../src/community/communitySlice.js';
import { getDistanceM, offsetPosition } from '../../src/geo/distance.js';
import { createCommunityRuntime } from '../helpers/communityRuntime.js';
import { createAccount, getAdminFirestore } from '../helpers/emulatorAdmin.js';
import { createClient, deleteClients } from '../helpers/emulatorClient.js';
import { createPoints, START_MS } from '../helpers/fixtures.js';
import { storePosts } from '../helpers/postFixtures.js';
import { createRandom } from '../helpers/random.js';

jest.mock('firebase/firestore/lite', () => {
  const sdk = jest.requireActual('firebase/firestore/lite');
  return { ...sdk, getDocs: jest.fn(sdk.getDocs) };
});

// The emulator has no indexes and scans every post once per cell, so its duration is not asserted.
jest.mock('p-timeout', () => ({
  ...jest.requireActual('p-timeout'),
  __esModule: true,
  default: (promise) => promise,
}));

const MAX_PAGE_READ_COUNT = 80;
const author = { uid: 'author', displayName: 'Ash' };

let account;
let firebase;

beforeAll(async () => {
  account = await createAccount();
  firebase = await createClient(account);
});
afterAll(deleteClients);

/** Stores the posts one minute apart, the first being the newest. */
function storeFeed(fieldsList) {
  return storePosts(
    getAdminFirestore(),
    fieldsList.map((fields, index) => ({
      author,
      createdAtMs: START_MS - index * 60_000,
      ...fields,
    })),
  );
}

function openFeed(center, ...actions) {
  const runtime = createCommunityRuntime({ account, firebase, center });
  actions.forEach(runtime.store.dispatch);
  return runtime;
}

const listPostIds = (runtime) => runtime.select(selectVisiblePosts).map(({ id }) => id);

async function countReads(loadPage) {
  getDocs.mockClear();
  await loadPage();
  const snapshots = await Promise.all(getDocs.mock.results.map(({ value }) => value));
  return snapshots.reduce((sum, { size }) => sum + size, 0);
}

async function readAllPostIds(runtime) {
  await runtime.feed.updateFeed();
  while (runtime.select(selectHasNextPage)) {
    await runtime.feed.loadNextPage();
    expect(runtime.select(selectFeedStatus)).toBe('idle');
  }
  return listPostIds(runtime);
}

test.each([
  ['the corner of four top-level cells', { lat: 0, lon: 90 }],
  ['the antimeridian', { lat: -16.8, lon: 179.99 }],
])('finds the posts within the radius around %s', async (_, center) => {
  const offsetsM = [
    [17_000, 17_000],
    [-17_000, 17_000],
    [17_000, -17_000],
    [-24_900, 0],
    [25_100, 0],
    [-18_000, -18_000],
  ];
  const postIds = await storeFeed(
    offsetsM.map((offsetM) => ({ location: offsetPosition(center, ...offsetM) })),
  );

  expect(await readAllPostIds(openFeed(center))).toEqual(postIds.slice(0, 4));
});

test('filters by type and omits hidden posts', async () => {
  const location = { lat: 10, lon: 10 };
  const postIds = await storeFeed([
    { location, type: 'tip' },
    { location, type: 'condition', hidden: true },
    { location, type: 'condition' },
  ]);

  expect(await readAllPostIds(openFeed(location, setCategory('condition')))).toEqual([postIds[2]]);
});

test("lists the user's own posts at any distance, including hidden ones", async () => {
  const location = { lat: 20, lon: 20 };
  const postIds = await storeFeed([{ location, author: account, hidden: true }, { location }]);

  expect(await readAllPostIds(openFeed({ lat: -20, lon: -20 }, setCategory('own')))).toEqual([
    postIds[0],
  ]);
});

test('pages through posts with equal timestamps without gaps or duplicates', async () => {
  const location = { lat: 30, lon: 30 };
  const postIds = await storeFeed(Array(45).fill({ location, createdAtMs: START_MS }));

  expect((await readAllPostIds(openFeed(location))).sort()).toEqual(postIds.sort());
});

test('reaches a post behind 100 newer ones that are just outside the radius', async () => {
  const center = { lat: 40, lon: 40 };
  const outsidePosts = Array(100).fill({ location: offsetPosition(center, 20_000, 20_000) });
  const postIds = await storeFeed([...outsidePosts, { location: center }]);
  const runtime = openFeed(center);

  expect(await countReads(runtime.feed.updateFeed)).toBe(MAX_PAGE_READ_COUNT);
  await runtime.feed.loadNextPage();

  expect(listPostIds(runtime)).toEqual([postIds[100]]);
});

test('lists a post whose line preview is damaged, without the preview', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const location = { lat: 50, lon: 50 };
  const lineSummary = { preview: '{"formatVersion":1', distanceM: 10, gainM: null };
  await storeFeed([{ location, points: createPoints(3), lineSummary }]);
  const runtime = openFeed(location);

  await runtime.feed.updateFeed();

  expect(runtime.select(selectVisiblePosts)).toMatchObject([{ lineSummary: { preview: null } }]);
});

test('reads a bounded number of documents per page among 10,000 posts', async () => {
  const center = { lat: -40, lon: -70 };
  const random = createRandom('feed');
  const createOffsetM = () => (random() - 0.5) * 400_000;
  const posts = Array.from({ length: 10_000 }, (_, index) => ({
    location: offsetPosition(center, createOffsetM(), createOffsetM()),
    createdAtMs: START_MS - index * 1000,
  }));
  const postIds = [];
  for (let index = 0; index < posts.length; index += 500) {
    postIds.push(...(await storeFeed(posts.slice(index, index + 500))));
  }
  const runtime = openFeed(center);

  expect(await countReads(runtime.feed.updateFeed)).toBeLessThanOrEqual(MAX_PAGE_READ_COUNT);
  expect(await countReads(runtime.feed.loadNextPage)).toBeLessThanOrEqual(MAX_PAGE_READ_COUNT);

  const loadedIds = listPostIds(runtime);
  const expectedIds = postIds.filter(
    (_, index) => getDistanceM(center, posts[index].location) <= 25_000,
  );
  expect(loadedIds.length).toBeGreaterThanOrEqual(16);
  expect(loadedIds).toEqual(expectedIds.slice(0, loadedIds.length));
}, 300_000);

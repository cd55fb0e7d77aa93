import { createCommunityRuntime } from '../../../test/helpers/communityRuntime.js';
import { ORIGIN } from '../../../test/helpers/fixtures.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';
import { setUser } from '../../account/accountSlice.js';
import { ConnectionError } from '../../core/ConnectionError.js';
import { setIsOnline } from '../../core/deviceSlice.js';
import { offsetPosition } from '../../geo/distance.js';
import {
  invalidateFeed,
  selectFeed,
  selectFeedStatus,
  selectVisiblePosts,
  setCategory,
} from '../communitySlice.js';
import { readFeedPage } from './readFeedPage.js';

jest.mock('./readFeedPage.js', () => ({ QUERY_LIMIT: 20, readFeedPage: jest.fn() }));

const TIP = { ...ORIGIN, id: 'tip', type: 'tip', hidden: false };
const ROUTE = { ...ORIGIN, id: 'route', type: 'route', hidden: false };

const createRuntime = (options) =>
  createCommunityRuntime({ account: { uid: 'reader' }, firebase: {}, ...options });

async function createLoadedRuntime() {
  const runtime = createRuntime();
  await runtime.feed.updateFeed();
  await waitUntil(() => runtime.backend.values.size > 0);
  return runtime;
}

async function restartOffline({ backend }, options) {
  const runtime = createRuntime({ backend, ...options });
  runtime.store.dispatch(setIsOnline(false));
  await runtime.feed.updateFeed();
  return runtime;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  readFeedPage.mockReset().mockResolvedValue({ posts: [TIP, ROUTE], cursor: { postId: 'route' } });
});

test('does not reload a current feed', async () => {
  const { feed } = await createLoadedRuntime();

  await feed.updateFeed();

  expect(readFeedPage).toHaveBeenCalledTimes(1);
});

test.each([
  ['the map moved', ({ moveMap }) => moveMap(offsetPosition(ORIGIN, 500, 0))],
  ['the category changed', ({ store }) => store.dispatch(setCategory('tip'))],
  ['a post was saved', ({ store }) => store.dispatch(invalidateFeed())],
  ['11 minutes passed', ({ platform }) => platform.clock.advanceTime(11 * 60_000)],
])('reloads after %s', async (_, changeState) => {
  const runtime = await createLoadedRuntime();
  changeState(runtime);

  await runtime.feed.updateFeed();

  expect(readFeedPage).toHaveBeenCalledTimes(2);
});

test('ignores the response to a superseded request', async () => {
  const { feed, store, select } = createRuntime();
  let resolveFirstPage;
  readFeedPage.mockReturnValueOnce(new Promise((resolve) => (resolveFirstPage = resolve)));
  const firstUpdate = feed.updateFeed();
  store.dispatch(setCategory('tip'));
  await feed.updateFeed();

  resolveFirstPage({ posts: [], cursor: null });
  await firstUpdate;

  expect(select(selectVisiblePosts)).toEqual([TIP]);
});

test('requests the next page once for concurrent calls', async () => {
  const { feed } = await createLoadedRuntime();

  await Promise.all([feed.loadNextPage(), feed.loadNextPage()]);

  expect(readFeedPage).toHaveBeenCalledTimes(2);
});

test.each([
  ['unreachable', new ConnectionError('No response')],
  ['failed', new Error('Index is missing')],
])('keeps the posts when a refresh ends as %s', async (expectedStatus, error) => {
  const { feed, select } = await createLoadedRuntime();
  readFeedPage.mockRejectedValue(error);

  await feed.refreshFeed();

  expect(select(selectFeedStatus)).toBe(expectedStatus);
  expect(select(selectVisiblePosts)).toEqual([TIP, ROUTE]);
});

test('shows the last page and its time after an offline restart', async () => {
  const previousRuntime = await createLoadedRuntime();

  const { select } = await restartOffline(previousRuntime);

  expect(select(selectVisiblePosts)).toEqual([TIP, ROUTE]);
  expect(select(selectFeed).updatedAtMs).toBe(previousRuntime.select(selectFeed).updatedAtMs);
});

test("does not restore another user's page", async () => {
  const { select } = await restartOffline(await createLoadedRuntime(), {
    account: { uid: 'other' },
  });

  expect(select(selectFeed)).toBeNull();
});

test('loads the feed when the stored page is damaged', async () => {
  const { backend } = await createLoadedRuntime();
  backend.values.forEach((_, path) => backend.values.set(path, '{"formatVersion"'));
  const { feed, select } = createRuntime({ backend });

  await feed.updateFeed();

  expect(select(selectVisiblePosts)).toEqual([TIP, ROUTE]);
});

test('erases the feed and the stored page on sign-out', async () => {
  const { backend, store, select } = await createLoadedRuntime();

  store.dispatch(setUser(null));

  await waitUntil(() => backend.values.size === 0);
  expect(select(selectFeed)).toBeNull();
});

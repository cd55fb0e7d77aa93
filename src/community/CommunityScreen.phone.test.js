import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createPoints, ORIGIN, START_MS } from '../../test/helpers/fixtures.js';
import { layOutMaps, renderApp } from '../../test/helpers/renderApp.js';
import { setUser } from '../account/accountSlice.js';
import { FEATURES } from '../app/features.js';
import { offsetPosition } from '../geo/distance.js';
import { createLinePreview } from '../geo/linePreview.js';
import { setCamera } from '../map/mapSlice.js';
import { communityFeature } from './communityFeature.js';
import { createDraftStorage } from './services/draftStorage.js';
import { createFeedController } from './services/feedController.js';
import { readFeedPage } from './services/readFeedPage.js';

jest.mock('./services/readFeedPage.js', () => ({ QUERY_LIMIT: 20, readFeedPage: jest.fn() }));

const POST = {
  ...offsetPosition(ORIGIN, 0, 3100),
  id: 'jo_first',
  authorId: 'jo',
  authorName: 'Jo',
  type: 'route',
  title: 'Ridge',
  body: '',
  photoUrls: ['posts/jo_first/photos/cover'],
  thumbnail: '/9j/',
  trackId: 'line',
  lineSummary: { preview: createLinePreview(createPoints(50)), distanceM: 9400, gainM: 612 },
  createdAt: START_MS - 2 * 3600_000,
  updatedAt: START_MS - 2 * 3600_000,
  hidden: false,
};
const CARD_LABEL = 'Ridge. Route, by Jo, 2 h ago, 3.1 km away';

/** Renders the Community tab, signed in, with `posts` in place of the post service. */
async function renderCommunity(posts = {}) {
  const createControllers = (runtime) => ({
    feed: createFeedController({ ...runtime, firebase: {} }),
    postDrafts: createDraftStorage(runtime),
    posts,
  });
  const runtime = await renderApp({
    features: FEATURES.map((feature) =>
      feature === communityFeature ? { ...feature, createControllers } : feature,
    ),
  });
  // Set after start-up, so that only the community treats the project as configured.
  runtime.firebase = {};
  await act(async () => {
    runtime.store.dispatch(
      setUser({ uid: 'morgan', email: 'morgan@headland.test', displayName: 'Morgan' }),
    );
    runtime.store.dispatch(setCamera({ center: ORIGIN, zoom: 12, bearing: 0 }));
    runtime.navigator.openScreen('Community');
  });
  return runtime;
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(() => {
  jest.useFakeTimers();
  readFeedPage.mockReset().mockResolvedValue({ posts: [POST], cursor: null });
});
afterEach(() => jest.useRealTimers());

test('says that the community is unavailable without a Firebase project', async () => {
  const { navigator } = await renderApp();

  await act(async () => navigator.openScreen('Community'));

  expect(screen.getByText('Community is unavailable')).toBeOnTheScreen();
});

test('shows an error with Retry when the feed cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  readFeedPage.mockRejectedValueOnce(new Error('Index is missing'));
  await renderCommunity();
  expect(screen.getByText('Posts could not be loaded.')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByLabelText(CARD_LABEL)).toBeOnTheScreen();
});

test('replaces the posts on pull to refresh', async () => {
  await renderCommunity();
  readFeedPage.mockResolvedValue({ posts: [], cursor: null });

  await act(() => screen.UNSAFE_getByType(FlatList).props.refreshControl.props.onRefresh());

  expect(screen.getByText('No posts yet')).toBeOnTheScreen();
});

test('offers older posts, instead of the empty state, after an empty page with a cursor', async () => {
  readFeedPage.mockResolvedValueOnce({ posts: [], cursor: { postId: 'outside' } });
  await renderCommunity();

  await pressButton('Load older posts');

  expect(screen.getByLabelText(CARD_LABEL)).toBeOnTheScreen();
});

test('shows a post whose line is damaged, without Follow', async () => {
  await renderCommunity({ observePost: () => () => {}, readLine: async () => null });

  await pressButton(CARD_LABEL);

  expect(screen.getByText('The attached line is damaged and cannot be shown.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
});

test('shows upload progress, and retries a failure with the same post id and draft', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  let rejectSave;
  const savePost = jest.fn(({ onProgress }) => {
    onProgress({ completedCount: 0, stepCount: 2 });
    return new Promise((_, reject) => (rejectSave = reject));
  });
  const { platform } = await renderCommunity({ savePost });
  await pressButton('Post');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Ice');
  platform.photoPicker.selectPhotos([{ bytesPerPixel: 0.001 }]);
  await pressButton('Add photos');
  await pressButton('Use map centre');
  await pressButton('Publish');
  expect(screen.getByText('Uploading 1 of 1…')).toBeOnTheScreen();

  await act(async () => rejectSave(new Error('Connection lost')));
  await pressButton('Retry');

  const [[{ postId, draft }], [retry]] = savePost.mock.calls;
  expect(draft).toMatchObject({ title: 'Ice', location: ORIGIN, photos: [expect.any(Object)] });
  expect(retry).toMatchObject({ postId, draft });
});

describe('a typed post', () => {
  async function renderTypedPost(posts) {
    const runtime = await renderCommunity(posts);
    await pressButton('Post');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Ice');
    await pressButton('Use map centre');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    return runtime;
  }

  test('is stored without being sent', async () => {
    const { postDrafts } = await renderTypedPost();

    expect(await postDrafts.findDraft()).toMatchObject({ draft: { title: 'Ice' } });
  });

  test('is deleted from storage when it is discarded', async () => {
    const { postDrafts } = await renderTypedPost();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await postDrafts.findDraft()).toBeUndefined();
  });

  test('stays stored when the form closes during the request', async () => {
    const { postDrafts } = await renderTypedPost({ savePost: () => new Promise(() => {}) });

    await pressButton('Publish');
    await pressButton('Back');
    await pressButton('Leave');

    expect(await postDrafts.findDraft()).toMatchObject({ draft: { title: 'Ice' } });
  });

  test('is deleted from storage when the request succeeds after the form closed', async () => {
    let resolveSave;
    const savePost = () => new Promise((resolve) => (resolveSave = resolve));
    const { postDrafts } = await renderTypedPost({ savePost });
    await pressButton('Publish');
    await pressButton('Back');
    await pressButton('Leave');

    await act(async () => resolveSave());

    expect(await postDrafts.findDraft()).toBeUndefined();
  });
});

test('explains that a short track has nothing left, until its ends are shown', async () => {
  const { library, navigator } = await renderCommunity();
  await act(async () => {
    const record = await library.createRecord(
      { kind: 'track', name: 'Lane', activity: 'hike' },
      createPoints(20),
    );
    navigator.openScreen('PostEditor', { recordId: record.id });
  });
  expect(screen.getByText('Nothing is left to show')).toBeOnTheScreen();

  await act(async () =>
    fireEvent.press(screen.getByRole('switch', { name: 'Hide start and end' })),
  );
  await act(async () => layOutMaps());

  expect(screen.getByTestId('map-source-published-line')).toBeOnTheScreen();
  expect(screen.getByText('Start of the line. Tap to move it.')).toBeOnTheScreen();
});

import { selectOnlineUserId, selectUserId } from '../../account/accountSlice.js';
import { observeSignOut } from '../../account/observeSignOut.js';
import { ConnectionError } from '../../core/ConnectionError.js';
import { observeStore } from '../../core/observeStore.js';
import { getDistanceM } from '../../geo/distance.js';
import { selectMapCenter } from '../../map/mapSlice.js';
import {
  appendPage,
  selectCriteria,
  selectFeed,
  selectHasNextPage,
  selectIsFeedBusy,
  selectIsFeedForCriteria,
  setFeed,
  setFeedStatus,
} from '../communitySlice.js';
import { createFeedCache } from './feedCache.js';
import { readFeedPage } from './readFeedPage.js';

const MAX_CENTER_OFFSET_M = 100;
const MAX_FEED_AGE_MS = 10 * 60_000;

/** Loads the feed for the current filters and map centre. Only the latest request takes effect. */
export function createFeedController({ store, firebase, platform: { clock, files } }) {
  const cache = createFeedCache(files);
  const select = (selector) => selector(store.getState());
  let latestRequest = null;

  const canRequest = () => select(selectOnlineUserId) !== null;

  function cancelRequest() {
    latestRequest = null;
    store.dispatch(setFeedStatus('idle'));
  }

  async function requestPage(status, request, createAction) {
    latestRequest = request;
    store.dispatch(setFeedStatus(status));
    try {
      const page = await readFeedPage(firebase.firestore, request);
      if (latestRequest !== request) return;
      store.dispatch(createAction(page));
      store.dispatch(setFeedStatus('idle'));
    } catch (error) {
      console.warn('Reading a feed page failed', error);
      if (latestRequest !== request) return;
      store.dispatch(setFeedStatus(error instanceof ConnectionError ? 'unreachable' : 'failed'));
    }
  }

  async function loadFirstPage(status) {
    if (!canRequest()) return;
    const request = { criteria: select(selectCriteria), center: select(selectMapCenter) };
    await requestPage(status, request, (page) =>
      setFeed({ ...request, ...page, updatedAtMs: clock.now(), isStale: false }),
    );
  }

  function isCurrent(feed) {
    return (
      select(selectIsFeedForCriteria) &&
      !feed.isStale &&
      getDistanceM(feed.center, select(selectMapCenter)) <= MAX_CENTER_OFFSET_M &&
      clock.now() - feed.updatedAtMs <= MAX_FEED_AGE_MS
    );
  }

  async function restoreFeed() {
    const userId = select(selectUserId);
    const feed = await cache.readFeed(userId);
    if (feed && select(selectFeed) === null && select(selectUserId) === userId) {
      store.dispatch(setFeed(feed));
    }
  }

  return {
    start() {
      observeSignOut(store, () => {
        cancelRequest();
        store.dispatch(setFeed(null));
        cache.deleteFeed();
      });
      observeStore(store, selectFeed, (feed, previousFeed) => {
        if (feed && feed.posts !== previousFeed?.posts) cache.writeFeed(select(selectUserId), feed);
      });
    },

    /** Loads the first page unless the loaded feed is recent and matches the filters and the map. */
    async updateFeed() {
      if (isCurrent(select(selectFeed))) {
        cancelRequest();
        return;
      }
      await Promise.all([select(selectFeed) ?? restoreFeed(), loadFirstPage('loading')]);
    },

    refreshFeed: () => loadFirstPage('refreshing'),

    async loadNextPage() {
      if (!select(selectHasNextPage) || select(selectIsFeedBusy) || !canRequest()) return;
      const { criteria, center, cursor } = select(selectFeed);
      await requestPage('loadingMore', { criteria, center, cursor }, appendPage);
    },
  };
}

import { accountSlice, setUser } from '../../src/account/accountSlice.js';
import { createStore } from '../../src/app/createStore.js';
import { communitySlice } from '../../src/community/communitySlice.js';
import { createFeedController } from '../../src/community/services/feedController.js';
import { createPostService } from '../../src/community/services/postService.js';
import { deviceSlice } from '../../src/core/deviceSlice.js';
import { settingsSlice } from '../../src/core/settingsSlice.js';
import { mapSlice, setCamera } from '../../src/map/mapSlice.js';
import { createFakeClock } from '../fakes/fakePlatform.js';
import { createFakeFiles, createMemoryBackend } from '../fakes/fakeStorage.js';
import { ORIGIN } from './fixtures.js';

/** Returns the community's controllers on a store of their own, signed in as `account`. */
export function createCommunityRuntime({
  account,
  firebase,
  center = ORIGIN,
  backend = createMemoryBackend(),
}) {
  const store = createStore([accountSlice, communitySlice, deviceSlice, mapSlice, settingsSlice]);
  const platform = { clock: createFakeClock(Date.now), files: createFakeFiles(backend) };
  const moveMap = (position) =>
    store.dispatch(setCamera({ center: position, zoom: 12, bearing: 0 }));
  store.dispatch(setUser(account));
  moveMap(center);
  const feed = createFeedController({ store, firebase, platform });
  feed.start();
  const deletionHandlers = [];
  const accountController = { addDeletionHandler: (handler) => deletionHandlers.push(handler) };
  const posts = createPostService({ store, firebase, platform, account: accountController });
  posts.start();
  return {
    store,
    platform,
    backend,
    feed,
    posts,
    moveMap,
    deletionHandlers,
    select: (selector) => selector(store.getState()),
  };
}

import { selectSessionUserId, selectUserId } from '../../account/accountSlice.js';
import { showNotice } from '../../core/noticeSlice.js';
import { observeStore } from '../../core/observeStore.js';
import {
  receiveCircle,
  receiveShares,
  selectCircle,
  setIsDisconnected,
  switchUser,
} from '../circleSlice.js';

const RETRY_DELAY_MS = 30_000;

/** Keeps the signed-in user's circle and its shares in the store. */
export function createCircleObserver({ store, platform: { clock } }, backend) {
  let stopCircle = null;
  let sharesListener = null;
  let retryTimer;
  let hasRestarted = false;

  const onDisconnect = () => store.dispatch(setIsDisconnected(true));

  // An error ends a listener permanently. The end of a membership causes one on the shares, and
  // the circle's listener can miss that change, so the first restart is immediate.
  function onError(error) {
    console.warn('A circle listener ended', error);
    if (!hasRestarted) {
      hasRestarted = true;
      restartListeners();
      return;
    }
    onDisconnect();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(restartListeners, RETRY_DELAY_MS);
  }

  function observeShares(circleId) {
    if (sharesListener?.circleId === circleId) return;
    sharesListener?.stopShares();
    sharesListener = null;
    if (!circleId) return;
    const stopShares = backend.observeShares(circleId, {
      onValue(sharesByUserId) {
        hasRestarted = false;
        store.dispatch(receiveShares({ sharesByUserId, nowMs: clock.now() }));
      },
      onDisconnect,
      onError,
    });
    sharesListener = { circleId, stopShares };
  }

  function handleCircle(circle) {
    const previousCircle = selectCircle(store.getState());
    store.dispatch(receiveCircle({ circle, nowMs: clock.now() }));
    if (previousCircle && !circle) {
      store.dispatch(showNotice(`You are no longer in ${previousCircle.name}.`));
    }
    observeShares(circle?.id);
  }

  function restartListeners() {
    clearTimeout(retryTimer);
    stopCircle?.();
    observeShares(undefined);
    const userId = selectSessionUserId(store.getState());
    stopCircle = userId
      ? backend.observeCircle(userId, { onValue: handleCircle, onDisconnect, onError })
      : null;
  }

  return {
    start() {
      store.dispatch(switchUser(selectUserId(store.getState())));
      observeStore(store, selectUserId, (userId) => store.dispatch(switchUser(userId)));
      observeStore(store, selectSessionUserId, restartListeners);
      restartListeners();
    },
    retryConnection() {
      store.dispatch(setIsDisconnected(false));
      restartListeners();
    },
  };
}

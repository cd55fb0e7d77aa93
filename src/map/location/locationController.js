import pLimit from 'p-limit';
import { selectIsForeground } from '../../core/deviceSlice.js';
import { showErrorNotice } from '../../core/noticeSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { readPosition } from '../../geo/fix.js';
import { createSubscriptions } from './createSubscriptions.js';
import { planSubscriptions } from './planSubscriptions.js';
import { selectPermission, selectPosition, setPermission, setPosition } from './locationSlice.js';

/** Owns the GPS subscription, runs it only while a consumer needs it, and distributes fixes. */
export function createLocationController(runtime) {
  const { store } = runtime;
  const { location } = runtime.platform;
  const enqueueChange = pLimit(1);
  const demandsByConsumer = new Map();
  const fixListeners = [];
  let isActive = false;
  const subscriptions = createSubscriptions(location, { receiveFixes, reportError });

  async function refreshPermission() {
    store.dispatch(setPermission(await location.getPermission()));
  }

  async function receiveFixes(fixes) {
    await runtime.ready;
    const sortedFixes = [...fixes].sort((a, b) => a.timestamp - b.timestamp);
    const position = sortedFixes.map(readPosition).filter(Boolean).at(-1);
    if (position && !(position.t <= selectPosition(store.getState())?.t)) {
      store.dispatch(setPosition(position));
    }
    // Listeners run concurrently, so a slow network consumer cannot delay the next journal write.
    const results = await Promise.allSettled(
      fixListeners.map(async (listener) => listener(sortedFixes)),
    );
    for (const { status, reason } of results) {
      if (status === 'rejected') console.error('Fix listener failed', reason);
    }
  }

  function reportError(error) {
    console.warn('Location updates reported an error', error);
    return refreshPermission();
  }

  async function applyDemands() {
    const state = store.getState();
    const isForeground = selectIsForeground(state);
    const plan = planSubscriptions(
      [...demandsByConsumer.values()],
      selectPermission(state),
      isForeground,
    );
    await subscriptions.applyTask(plan.task, isForeground);
    await subscriptions.applyWatcher(plan.watchProfile);
  }

  function updateSubscriptions() {
    if (!isActive) return Promise.resolve();
    return enqueueChange(applyDemands).catch((error) => {
      console.warn('Changing the location subscription failed', error);
      store.dispatch(
        showErrorNotice('Location could not be started. Check the location settings.'),
      );
    });
  }

  async function handleForegroundChange(isForeground) {
    if (isForeground) {
      // The system can end the task silently, so every return restarts it.
      subscriptions.invalidateTask();
      await refreshPermission();
    }
    await updateSubscriptions();
  }

  return {
    start: refreshPermission,
    refreshPermission,
    receiveFixes,
    reportError,

    /** Called once, after every consumer has restored its demand. */
    activate() {
      isActive = true;
      observeStore(store, selectIsForeground, handleForegroundChange);
      observeStore(store, selectPermission, updateSubscriptions);
      return updateSubscriptions();
    },

    /**
     * Declares what a consumer needs, or null for nothing: `{ profile, description? }`. `profile`
     * is 'high' or 'low'. A `description`, shown in Android's notification, asks for background fixes.
     */
    setDemand(consumerName, demand) {
      if (demand) demandsByConsumer.set(consumerName, demand);
      else demandsByConsumer.delete(consumerName);
      return updateSubscriptions();
    },

    /** `listener(fixes)` receives LocationObjects in time order; the location task awaits it. */
    addFixListener(listener) {
      fixListeners.push(listener);
    },

    /** Shows the system prompt for `scope`, 'foreground' or 'background'. */
    async requestPermission(scope) {
      await (scope === 'background'
        ? location.requestBackgroundPermission()
        : location.requestForegroundPermission());
      await refreshPermission();
    },
  };
}

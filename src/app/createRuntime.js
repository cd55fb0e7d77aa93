import { deviceSlice, setIsForeground, setIsOnline } from '../core/deviceSlice.js';
import { noticeSlice } from '../core/noticeSlice.js';
import { createNavigator } from './createNavigator.js';
import { createStore } from './createStore.js';
import { FEATURES } from './features.js';
import { createStatePersistence } from './statePersistence.js';

const collectLists = (features, field) => features.flatMap((feature) => feature[field] ?? []);
const mergeObjects = (features, field) =>
  Object.assign({}, ...features.map((feature) => feature[field]));

function observeDevice({ platform: { appState, network }, store }) {
  store.dispatch(setIsForeground(appState.getIsForeground()));
  appState.subscribe((isForeground) => store.dispatch(setIsForeground(isForeground)));
  network.subscribe((isOnline) => store.dispatch(setIsOnline(isOnline)));
  return network.getIsOnline().then((isOnline) => store.dispatch(setIsOnline(isOnline)));
}

/** Routes `headland://<name>/<argument>` to the feature that registered `name`. */
function openLink(runtime, url) {
  const linkHandlers = mergeObjects(runtime.features, 'links');
  const [, name, argument] = /^headland:\/\/([\w-]+)(?:\/([\w-]+))?/.exec(url ?? '') ?? [];
  if (Object.hasOwn(linkHandlers, name)) linkHandlers[name](runtime, argument);
}

/**
 * Builds the store and the long-lived controllers outside React. `runtime.ready` resolves when
 * stored state is loaded and every controller has started; it never waits for the network.
 * `firebase` is null when no project is configured.
 */
export function createRuntime({ features = FEATURES, ...dependencies }) {
  const store = createStore([deviceSlice, noticeSlice, ...collectLists(features, 'slices')]);
  const screens = mergeObjects(features, 'screens');
  const persistence = createStatePersistence({
    store,
    platform: dependencies.platform,
    entries: collectLists(features, 'persistedState'),
  });
  const runtime = {
    ...dependencies,
    store,
    features,
    screens,
    mapSheets: mergeObjects(features, 'mapSheets'),
    mapPanels: collectLists(features, 'mapPanels'),
    navigator: createNavigator(screens),
    flushState: persistence.flushState,
    openInitialLink: async () => openLink(runtime, await runtime.platform.links.getInitialUrl()),
  };
  const controllers = features.flatMap((feature) => {
    const controllersByName = feature.createControllers?.(runtime) ?? {};
    Object.assign(runtime, controllersByName);
    return Object.values(controllersByName);
  });

  async function startRuntime() {
    await Promise.all([persistence.restoreState(), observeDevice(runtime)]);
    for (const controller of controllers) await controller.start?.();
    // Fixes that arrive earlier wait for `ready`, so every consumer receives them.
    await runtime.location.activate();
    runtime.platform.links.subscribe((url) => openLink(runtime, url));
  }

  runtime.ready = startRuntime();
  return runtime;
}

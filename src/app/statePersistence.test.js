import { createFakeKeyValue, createMemoryBackend } from '../../test/fakes/fakeStorage.js';
import { noticeSlice, selectNotice } from '../core/noticeSlice.js';
import { selectUnits, settingsSlice, setUnits } from '../core/settingsSlice.js';
import { createStore } from './createStore.js';
import { createStatePersistence } from './statePersistence.js';

async function launchStore(keyValue) {
  const store = createStore([settingsSlice, noticeSlice]);
  const { restoreState, flushState } = createStatePersistence({
    store,
    platform: { keyValue, clock: { now: () => 7 } },
    entries: [{ slice: settingsSlice, formatVersion: 1, fields: ['units'] }],
  });
  await restoreState();
  return { store, flushState };
}

const createKeyValue = () => createFakeKeyValue(createMemoryBackend());

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('restores the last change in a new process', async () => {
  const keyValue = createKeyValue();
  const { store } = await launchStore(keyValue);

  store.dispatch(setUnits('metric'));
  store.dispatch(setUnits('imperial'));
  await new Promise(setImmediate);

  expect(selectUnits((await launchStore(keyValue)).store.getState())).toBe('imperial');
});

test('keeps a copy of a value in an unknown format', async () => {
  const keyValue = createKeyValue();
  await keyValue.setItem('state/settings', '{"formatVersion":9}');

  await launchStore(keyValue);

  expect(await keyValue.getItem('unreadable/state/settings/7')).toBe('{"formatVersion":9}');
});

test('reports a failed write and retries it', async () => {
  const keyValue = createKeyValue();
  const { store } = await launchStore(keyValue);
  jest.spyOn(keyValue, 'setItem').mockRejectedValueOnce(new Error('No space left on device'));

  store.dispatch(setUnits('imperial'));
  await new Promise(setImmediate);

  expect(selectNotice(store.getState()).message).toMatch('could not be saved');
  expect(await keyValue.getItem('state/settings')).toMatch('imperial');
});

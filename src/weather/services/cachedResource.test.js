import { createFakeClock } from '../../../test/fakes/fakePlatform.js';
import { createFakeFiles, createMemoryBackend } from '../../../test/fakes/fakeStorage.js';
import { START_MS } from '../../../test/helpers/fixtures.js';
import { createStore } from '../../app/createStore.js';
import { deviceSlice, setIsOnline } from '../../core/deviceSlice.js';
import { RequestError } from '../../core/requestHttp.js';
import { createCachedResource, RETRY_DELAY_MS } from './cachedResource.js';

const MAX_AGE_MS = 60_000;
const SERVER_ERROR = new RequestError('status', 'HTTP 503', { status: 503 });

function createContext({ backend = createMemoryBackend(), isOnline = true } = {}) {
  const store = createStore([deviceSlice]);
  store.dispatch(setIsOnline(isOnline));
  const platform = { clock: createFakeClock(() => START_MS), files: createFakeFiles(backend) };
  const fetchValue = jest.fn(async (key) => `value of ${key}`);
  const resource = createCachedResource(
    { store, platform },
    { directory: 'documents/test', maxFileCount: 2, maxAgeMs: MAX_AGE_MS, fetchValue },
  );
  const refreshKeys = (...keys) => resource.refreshEntries(keys, new AbortController().signal);
  return { ...platform, backend, store, fetchValue, resource, refreshKeys };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('fetches a key once for concurrent and repeated refreshes', async () => {
  const { refreshKeys, fetchValue } = createContext();

  await Promise.all([refreshKeys('a'), refreshKeys('a')]);
  await refreshKeys('a');

  expect(fetchValue).toHaveBeenCalledTimes(1);
});

test.each([
  ['is older than its maximum age', MAX_AGE_MS],
  ['has a time in the future', -1],
])('fetches again, into one file, when a value %s', async (name, elapsedMs) => {
  const { refreshKeys, clock, backend } = createContext();
  await refreshKeys('a');

  clock.advanceTime(elapsedMs);
  await refreshKeys('a');

  expect(await backend.listKeys()).toEqual([`documents/test/a@${START_MS + elapsedMs}.json`]);
});

test('a new process has the stored value and its time while offline', async () => {
  const first = createContext();
  await first.refreshKeys('a');
  const { refreshKeys, resource, fetchValue } = createContext({
    backend: first.backend,
    isOnline: false,
  });

  await refreshKeys('a', 'b');

  expect(resource.getEntry('a')).toMatchObject({ value: 'value of a', updatedAtMs: START_MS });
  expect(resource.getEntry('b').value).toBeUndefined();
  expect(fetchValue).not.toHaveBeenCalled();
});

test('a failure keeps the last value and its time', async () => {
  const { refreshKeys, resource, fetchValue, clock } = createContext();
  await refreshKeys('a');

  clock.advanceTime(MAX_AGE_MS);
  fetchValue.mockRejectedValue(SERVER_ERROR);
  await refreshKeys('a');

  expect(resource.getEntry('a')).toMatchObject({
    value: 'value of a',
    updatedAtMs: START_MS,
    failure: { error: SERVER_ERROR },
  });
});

test('after a failure, fetches nothing until the retry delay has passed', async () => {
  const { refreshKeys, fetchValue, clock } = createContext();
  fetchValue.mockRejectedValueOnce(SERVER_ERROR);

  await refreshKeys('a', 'b');
  await refreshKeys('a', 'b');
  clock.advanceTime(RETRY_DELAY_MS);
  await refreshKeys('a', 'b');

  expect(fetchValue.mock.calls.flat()).toEqual(['a', 'a', 'b']);
});

test('a failed key is fetched at once when the connection returns', async () => {
  const { refreshKeys, resource, fetchValue, store } = createContext();
  fetchValue.mockRejectedValueOnce(SERVER_ERROR);
  await refreshKeys('a');

  for (const isOnline of [false, true]) {
    store.dispatch(setIsOnline(isOnline));
    await refreshKeys('a');
  }

  expect(resource.getEntry('a').value).toBe('value of a');
});

test('a rate limit holds back other keys and manual retries', async () => {
  const { refreshKeys, resource, fetchValue } = createContext();
  fetchValue.mockRejectedValue(new RequestError('status', 'HTTP 429', { status: 429 }));

  await refreshKeys('a');
  await refreshKeys('b');
  await resource.reloadEntry('a');

  expect(fetchValue).toHaveBeenCalledTimes(1);
});

test('an aborted refresh skips its remaining keys', async () => {
  const { resource, fetchValue } = createContext();
  const controller = new AbortController();
  fetchValue.mockImplementation(async () => controller.abort() ?? 'value');

  await resource.refreshEntries(['a', 'b'], controller.signal);

  expect(fetchValue).toHaveBeenCalledTimes(1);
});

test('deletes the oldest file beyond the maximum count', async () => {
  const { refreshKeys, files } = createContext();

  await refreshKeys('a', 'b', 'c');

  expect(await files.listDirectory('documents/test')).toEqual([
    `b@${START_MS}.json`,
    `c@${START_MS}.json`,
  ]);
});

test('fetches a value whose file is unreadable', async () => {
  const backend = createMemoryBackend([[`documents/test/a@${START_MS}.json`, '{"formatV']]);
  const { refreshKeys, resource } = createContext({ backend });

  await refreshKeys('a');

  expect(resource.getEntry('a').value).toBe('value of a');
});

test('keeps a fetched value in memory when the disk is full', async () => {
  const { refreshKeys, resource, files } = createContext();
  jest.spyOn(files, 'writeFile').mockRejectedValue(new Error('disk is full'));

  await refreshKeys('a');

  expect(resource.getEntry('a')).toMatchObject({ value: 'value of a', failure: null });
});

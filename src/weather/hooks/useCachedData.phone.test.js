import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createStore } from '../../app/createStore.js';
import { deviceSlice, setIsForeground } from '../../core/deviceSlice.js';
import { EMPTY_ENTRY } from '../services/cachedResource.js';
import { useCachedValue } from './useCachedData.js';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

function renderCachedValue() {
  const store = createStore([deviceSlice]);
  store.dispatch(setIsForeground(true));
  const requestedKeys = [];
  const resource = {
    getEntry: () => EMPTY_ENTRY,
    subscribe: () => () => {},
    refreshEntries: (keys, signal) => !signal.aborted && requestedKeys.push(...keys),
  };
  const hook = renderHook((key) => useCachedValue(resource, key), {
    initialProps: 'start',
    wrapper: (props) => <Provider store={store} {...props} />,
  });
  return { ...hook, store, requestedKeys };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('panning requests data only where it starts and stops', () => {
  const { rerender, requestedKeys } = renderCachedValue();

  for (const key of ['a', 'b', 'c', 'd', 'end']) {
    jest.advanceTimersByTime(400);
    rerender(key);
  }
  jest.advanceTimersByTime(1000);

  expect(requestedKeys).toEqual(['start', 'end']);
});

test('refreshes periodically, but not in the background', () => {
  const { store, requestedKeys } = renderCachedValue();

  jest.advanceTimersByTime(20_000);
  act(() => void store.dispatch(setIsForeground(false)));
  jest.advanceTimersByTime(60_000);

  expect(requestedKeys).toEqual(['start', 'start']);
});

test('leaves no timer after unmounting', () => {
  renderCachedValue().unmount();

  expect(jest.getTimerCount()).toBe(0);
});

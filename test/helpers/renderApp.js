import { setTimeout as sleep } from 'node:timers/promises';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { enterAsGuest } from '../../src/account/accountSlice.js';
import { App } from '../../src/app/App.js';
import { createTestRuntime } from './createTestRuntime.js';

// The tab navigator sets state on a 32 ms timer after it mounts.
const TAB_SETTLE_MS = 50;

/** Gives every mounted MapCanvas a size, which makes it render its map. */
export function layOutMaps() {
  for (const canvas of screen.queryAllByTestId('map-canvas')) {
    fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 390, height: 754 } } });
  }
}

/** Renders the whole app past the welcome screen. `options` go to createTestRuntime. */
export async function renderApp(options) {
  const runtime = await createTestRuntime(options);
  runtime.store.dispatch(enterAsGuest());
  render(<App runtime={runtime} />);
  await screen.findByRole('tab', { name: 'Map' }, { timeout: 20_000 });
  await act(async () => {
    layOutMaps();
    await sleep(TAB_SETTLE_MS);
  });
  return runtime;
}

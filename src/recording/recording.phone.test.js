import { act, fireEvent, screen } from '@testing-library/react-native';
import { createWalk } from '../../test/helpers/fixtures.js';
import { pressButton } from '../../test/helpers/pressButton.js';
import { renderApp } from '../../test/helpers/renderApp.js';
import { selectRecords } from '../tracks/librarySlice.js';

async function recordWalk() {
  const runtime = await renderApp();
  await pressButton('Record');
  runtime.platform.clock.advanceTime(400_000);
  await act(() => runtime.platform.location.deliverFixes(createWalk({ durationS: 400 })));
  return runtime;
}

test('says that it is waiting for GPS while no fix arrives', async () => {
  await renderApp();

  await pressButton('Record');

  expect(await screen.findByText('Waiting for GPS')).toBeOnTheScreen();
});

test('shows the live distance', async () => {
  await recordWalk();

  expect(screen.getByLabelText('Distance: 500 m')).toBeOnTheScreen();
});

test('requires a name', async () => {
  await recordWalk();
  await pressButton('Stop');

  fireEvent.changeText(screen.getByLabelText('Name'), '  ');
  await pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('saves the chosen name and activity', async () => {
  const { store } = await recordWalk();
  await pressButton('Stop');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Ridge');
  fireEvent.press(screen.getByRole('radio', { name: 'Hunt' }));
  await pressButton('Save');

  expect(selectRecords(store.getState())).toMatchObject([{ name: 'Ridge', activity: 'hunt' }]);
});

test('keeps the recording when the back button closes the form', async () => {
  const { platform } = await recordWalk();
  await pressButton('Stop');

  await act(async () => platform.backButton.pressButton());

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 500 m')).toBeOnTheScreen();
});

test('discards only after a confirmation', async () => {
  const { recorder } = await recordWalk();
  await pressButton('Stop');
  await pressButton('Discard');
  expect(recorder.getPoints()).not.toEqual([]);

  await pressButton('Discard recording');

  expect(recorder.getPoints()).toEqual([]);
});

test('shows the time spent in the background as soon as the app returns', async () => {
  const { platform } = await recordWalk();
  await act(() => platform.appState.setIsForeground(false));
  platform.clock.advanceTime(200_000);

  await act(() => platform.appState.setIsForeground(true));

  expect(screen.getByText('0:10:00')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPoints } from '../../test/helpers/fixtures.js';
import { renderApp } from '../../test/helpers/renderApp.js';
import { selectRecords } from './librarySlice.js';

const pressText = async (text) => {
  const element = (await screen.findAllByText(text)).at(-1);
  await act(async () => fireEvent.press(element));
};

async function openTracks(names) {
  const runtime = await renderApp();
  for (const name of names) {
    const fields = { kind: 'track', name, activity: 'hike', durationS: 500, movingS: 495 };
    await act(() => runtime.library.createRecord(fields, createPoints(100)));
  }
  jest.spyOn(runtime.platform.files, 'readText');
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Tracks' })));
  return runtime;
}

async function openMenu() {
  const runtime = await openTracks(['Ridge']);
  await pressText('Ridge');
  fireEvent.press(await screen.findByRole('button', { name: 'More' }));
  return runtime;
}

test('shows a guest the empty message', async () => {
  await openTracks([]);

  expect(await screen.findByText('No tracks yet — tap record on the map.')).toBeOnTheScreen();
});

test('lists tracks without reading their points', async () => {
  const { platform } = await openTracks(['Ridge']);

  expect(await screen.findByText('Ridge')).toBeOnTheScreen();
  expect(platform.files.readText).not.toHaveBeenCalledWith(expect.stringContaining('points/'));
});

test('renames a track', async () => {
  const { store } = await openMenu();
  await pressText('Rename');

  fireEvent.changeText(screen.getByLabelText('Name'), ' North ridge ');
  await pressText('Save');

  expect(selectRecords(store.getState())).toMatchObject([{ name: 'North ridge' }]);
});

test('deletes a track after a confirmation that names it', async () => {
  const { store } = await openMenu();
  await pressText('Delete');
  expect(screen.getByText('Delete “Ridge”?')).toBeOnTheScreen();

  await pressText('Delete track');

  expect(selectRecords(store.getState())).toEqual([]);
});

test('reports a points file that cannot be read', async () => {
  const { platform, store } = await openTracks(['Ridge']);
  const [{ pointsId }] = selectRecords(store.getState());
  await platform.files.writeFile(`documents/points/${pointsId}.json`, '{"formatVer');

  await pressText('Ridge');

  expect(await screen.findByText('The line could not be read')).toBeOnTheScreen();
});

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../test/helpers/createTestRuntime.js';
import { createPoints } from '../../test/helpers/fixtures.js';
import { renderApp } from '../../test/helpers/renderApp.js';
import { OWNER, TRACK_FIELDS } from '../../test/helpers/syncDevice.js';
import { App } from '../app/App.js';
import { updateRecording } from '../recording/recordingSlice.js';
import { selectRecords } from '../tracks/librarySlice.js';
import { setUser } from './accountSlice.js';

const openSettings = () => fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
const signIn = ({ store }) => act(async () => store.dispatch(setUser(OWNER)));
const saveTrack = ({ library }) => act(() => library.createRecord(TRACK_FIELDS, createPoints(10)));

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function listRouteNames({ navigator }) {
  return navigator.containerRef.getRootState().routes.map(({ name }) => name);
}

async function renderFirstLaunch(options) {
  const runtime = await createTestRuntime(options);
  render(<App runtime={runtime} />);
  await act(() => runtime.ready);
  return runtime;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('leaves the welcome and sign-in screens when a user appears', async () => {
  const runtime = await renderFirstLaunch();
  await pressButton('Sign in with email');

  await signIn(runtime);

  expect(listRouteNames(runtime)).toEqual(['Tabs']);
});

test('opens a shared link on a first launch, above the tabs', async () => {
  const runtime = await renderFirstLaunch({ initialUrl: 'headland://share/abc' });

  await screen.findByText('Shared link');

  await waitFor(() => expect(listRouteNames(runtime)).toEqual(['Tabs', 'SharedLine']));
});

test('says that accounts are unavailable when no project is configured', async () => {
  await renderFirstLaunch();

  await pressButton('Sign in with email');

  expect(await screen.findByText('Accounts aren’t available')).toBeOnTheScreen();
});

test("adds the guest's tracks from Settings after the offer was declined", async () => {
  const runtime = await renderApp();
  await saveTrack(runtime);
  await signIn(runtime);
  await pressButton('Not now');
  expect(selectRecords(runtime.store.getState())).toEqual([]);

  openSettings();
  fireEvent.press(await screen.findByText('Add your guest tracks'));
  await pressButton('Add to my account');

  await waitFor(() => expect(screen.queryByText('Add your guest tracks')).toBeNull());
  expect(selectRecords(runtime.store.getState())).toMatchObject([{ syncState: 'pending' }]);
});

test('warns about a pending track before sign-out', async () => {
  const runtime = await renderApp({ isOnline: false });
  await signIn(runtime);
  await saveTrack(runtime);

  openSettings();
  await pressButton('Sign out');

  expect(await screen.findByText(/^Not synced yet: 1 track\./)).toBeOnTheScreen();
});

test('disables sign-out and deletion during a recording', async () => {
  const runtime = await renderApp();
  await signIn(runtime);
  openSettings();

  await act(async () => runtime.store.dispatch(updateRecording({ status: 'paused' })));

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('asks before sign-in drops a typed address', async () => {
  const runtime = await renderFirstLaunch();
  runtime.firebase = {};
  await pressButton('Sign in with email');
  fireEvent.changeText(await screen.findByLabelText('Email'), OWNER.email);

  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER.email);

  await signIn(runtime);
  expect(listRouteNames(runtime)).toEqual(['Tabs']);
});

describe('the share sheet', () => {
  async function openShareSheet(runtime) {
    runtime.firebase = { functionsUrl: 'test://functions' };
    const { id } = await saveTrack(runtime);
    await act(async () => runtime.navigator.openScreen('TrackDetail', { recordId: id }));
    await pressButton('Share link');
  }

  test('asks a guest to sign in', async () => {
    await openShareSheet(await renderApp());

    expect(screen.getByText(/^Sign in to send this track/)).toBeOnTheScreen();
  });

  test('tells an offline user why the link must wait', async () => {
    const runtime = await renderApp({ isOnline: false });
    await signIn(runtime);

    await openShareSheet(runtime);

    expect(screen.getByText(/has to wait for a connection/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create link' })).toBeNull();
  });
});

import { PortalProvider } from '@gorhom/portal';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createFakeDocument } from '../../../test/fakes/fakeDocumentPicker.js';
import { createTestRuntime } from '../../../test/helpers/createTestRuntime.js';
import { createPoints, START_MS } from '../../../test/helpers/fixtures.js';
import { selectNotice } from '../../core/noticeSlice.js';
import { writeGpx } from '../../gpx/writeGpx.js';
import { selectRecordsById } from '../../tracks/librarySlice.js';
import { Button } from '../../ui/Button.js';
import { RuntimeContext } from '../../ui/runtimeContext.js';
import { ImportButton } from './components/ImportButton.js';
import { useGpxImport } from './useGpxImport.js';

const createRoute = (name) =>
  `<rte><name>${name}</name><rtept lat="47" lon="8"/><rtept lat="47.001" lon="8"/></rte>`;
const WAYPOINT = '<wpt lat="47" lon="8"><name>Camp</name></wpt>';
const COLLECTION = `<gpx>${WAYPOINT}${createRoute('North')}${createRoute('South')}</gpx>`;

function PlannerStub({ onLineChosen }) {
  const { startImport, importSheet } = useGpxImport({ onLineChosen });
  return (
    <>
      <Button label="Import" onPress={startImport} />
      {importSheet}
    </>
  );
}

const listRecords = ({ store }) => Object.values(selectRecordsById(store.getState()));
const waitForNotice = ({ store }, message) =>
  waitFor(() => expect(selectNotice(store.getState())?.message).toBe(message));

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    await jest.advanceTimersByTimeAsync(100);
  });
}

async function importContent(content, element = <ImportButton />) {
  const runtime = await createTestRuntime();
  const { SafeAreaProvider, documentPicker } = runtime.platform;
  const document = createFakeDocument('walk.GPX', content);
  runtime.navigator.openScreen = jest.fn();
  documentPicker.queueDocument(document);
  render(
    <SafeAreaProvider>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <PortalProvider>{element}</PortalProvider>
        </Provider>
      </RuntimeContext>
    </SafeAreaProvider>,
  );
  await pressButton('Import');
  return { ...runtime, document };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.useRealTimers());

describe('from Tracks', () => {
  test('saves a single timed line as a track and opens it', async () => {
    const runtime = await importContent(
      writeGpx({ name: 'Ridge', kind: 'track', activity: 'boat', points: createPoints(13) }),
    );

    const [record] = listRecords(runtime);
    expect(record).toMatchObject({
      kind: 'track',
      name: 'Ridge',
      activity: 'boat',
      createdAt: START_MS,
      durationS: 60,
      pointCount: 13,
    });
    expect(runtime.navigator.openScreen).toHaveBeenCalledWith('TrackDetail', {
      recordId: record.id,
    });
  });

  test('saves only the chosen lines and waypoints', async () => {
    const runtime = await importContent(COLLECTION);

    fireEvent.press(await screen.findByRole('checkbox', { name: /North/ }));
    await pressButton('Import 2 items');

    await waitForNotice(runtime, 'Imported 1 route and 1 waypoint');
    expect(listRecords(runtime)).toMatchObject([
      { kind: 'route', name: 'South', source: 'gpx', gainM: null },
      { kind: 'waypoint', name: 'Camp', ele: null, note: '' },
    ]);
  });

  test('says that a file of waypoints contains no line', async () => {
    await importContent(`<gpx>${WAYPOINT}${WAYPOINT}</gpx>`);

    expect(await screen.findByText('This file contains no line, only waypoints.')).toBeVisible();
  });

  test('resumes after a failed write without saving anything twice', async () => {
    const runtime = await importContent(COLLECTION);
    const { files } = runtime.platform;
    const { writeFile } = files;
    jest
      .spyOn(files, 'writeFile')
      .mockImplementationOnce(writeFile)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Import 3 items');
    await screen.findByText(/^Only 1 route could be saved/);
    await pressButton('Retry');

    await waitForNotice(runtime, 'Imported 2 routes and 1 waypoint');
    expect(listRecords(runtime).map(({ name }) => name)).toEqual(['North', 'South', 'Camp']);
  });

  test('stores nothing from a truncated file, and deletes the cached copy', async () => {
    const runtime = await importContent(COLLECTION.slice(0, -10));

    await screen.findByText(/^This file is incomplete/);

    expect(listRecords(runtime)).toEqual([]);
    expect(runtime.document.isReleased).toBe(true);
  });
});

describe('from the planner', () => {
  test('passes on the only line without a question', async () => {
    const onLineChosen = jest.fn();

    await importContent(
      `<gpx>${createRoute('North')}</gpx>`,
      <PlannerStub onLineChosen={onLineChosen} />,
    );

    await waitFor(() =>
      expect(onLineChosen).toHaveBeenCalledWith({ name: 'North', points: expect.any(Array) }),
    );
  });

  test('passes on the line that the user chooses', async () => {
    const onLineChosen = jest.fn();
    await importContent(COLLECTION, <PlannerStub onLineChosen={onLineChosen} />);

    await pressButton(/South/);

    expect(onLineChosen.mock.calls).toMatchObject([[{ name: 'South' }]]);
  });

  test.each([
    ['an empty file', '', /^This file is empty/],
    ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), /^This is not a GPX file/],
    ['only waypoints', `<gpx>${WAYPOINT}${WAYPOINT}</gpx>`, /no line, only 2 waypoints/],
  ])('names the cause for %s and leaves the route alone', async (_, content, expectedMessage) => {
    const onLineChosen = jest.fn();
    await importContent(content, <PlannerStub onLineChosen={onLineChosen} />);

    await screen.findByText(expectedMessage);

    expect(onLineChosen).not.toHaveBeenCalled();
  });
});

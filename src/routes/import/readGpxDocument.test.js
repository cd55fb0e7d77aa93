import { createFakeDocument } from '../../../test/fakes/fakeDocumentPicker.js';
import { readGpxDocument } from './readGpxDocument.js';

const POINTS = '<rtept lat="47" lon="8"/><rtept lat="47.001" lon="8"/>';

function readDocument(document, options) {
  const { signal } = new AbortController();
  return readGpxDocument(document, { signal, onProgress() {}, ...options });
}

const readContent = (content) =>
  readDocument(createFakeDocument('walk.GPX', `<gpx>${content}</gpx>`));

test('refuses a file over 50 MB without reading it', async () => {
  const document = { name: 'a.gpx', sizeBytes: 50 * 1024 * 1024 + 1, readBytes: jest.fn() };

  await expect(readDocument(document)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(document.readBytes).not.toHaveBeenCalled();
});

test('stops at the next step after an abort', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const document = createFakeDocument('a.gpx', `<gpx><rte>${POINTS.repeat(10_000)}</rte></gpx>`);

  expect(await readDocument(document, { signal: controller.signal, onProgress })).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test.each([
  ['the file', `<rte>${POINTS}</rte>`, ['walk']],
  ['the document', `<name>Coast</name><rte>${POINTS}</rte>`, ['Coast']],
  ['the file and their number', `<rte>${POINTS}</rte>`.repeat(2), ['walk 1', 'walk 2']],
])('names unnamed lines after %s', async (_, content, expectedNames) => {
  const { lines } = await readContent(content);

  expect(lines.map(({ name }) => name)).toEqual(expectedNames);
});

test('cuts a name to 80 characters without splitting an emoji', async () => {
  const { lines } = await readContent(`<rte><name>${'a'.repeat(79)}🌲</name>${POINTS}</rte>`);

  expect(lines[0].name).toBe('a'.repeat(79));
});

test("turns a waypoint's description and comment into its note", async () => {
  const { waypoints } = await readContent(
    '<wpt lat="1" lon="2"><cmt>Dry in May</cmt><desc>Spring</desc></wpt>',
  );

  expect(waypoints).toEqual([
    { kind: 'waypoint', name: 'Waypoint 1', note: 'Spring\nDry in May', lat: 1, lon: 2, ele: null },
  ]);
});

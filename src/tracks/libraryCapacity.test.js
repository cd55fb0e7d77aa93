import { createPoints } from '../../test/helpers/fixtures.js';
import { launchRecorder } from '../../test/helpers/recorderHarness.js';
import { selectUnreadableCount } from './librarySlice.js';

async function saveTracks(trackCount, pointCount) {
  const app = await launchRecorder();
  const points = createPoints(pointCount);
  for (let index = 0; index < trackCount; index += 1) {
    await app.library.createRecord(
      { kind: 'track', name: `Track ${index}`, activity: 'hike' },
      points,
    );
  }
  return app;
}

test('30 tracks of 5,000 points open and use under 60 KB of key-value storage', async () => {
  const app = await (await saveTracks(30, 5000)).relaunch();

  const lines = await Promise.all(app.getRecords().map(app.library.readPoints));

  expect(lines.map((points) => points.length)).toEqual(Array(30).fill(5000));
  const { keyValue } = app.platform;
  expect(
    (await keyValue.multiGet(await keyValue.getAllKeys())).flat().join('').length,
  ).toBeLessThan(60_000);
});

test('an unreadable record is kept and does not hide the others', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await saveTracks(2, 10);
  await app.platform.keyValue.setItem('record/damaged', '{"formatVersion":1,"val');

  const relaunched = await app.relaunch();

  expect(relaunched.getRecords()).toHaveLength(2);
  expect(selectUnreadableCount(relaunched.store.getState())).toBe(1);
  expect(await relaunched.platform.keyValue.getItem('record/damaged')).not.toBeNull();
});

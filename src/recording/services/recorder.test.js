import { createFix, createWalk, START_MS } from '../../../test/helpers/fixtures.js';
import { launchRecorder } from '../../../test/helpers/recorderHarness.js';
import { getElapsedS } from '../recordingSlice.js';

const DETAILS = { name: 'Ridge', activity: 'hike' };

/** Returns a process that has recorded 500 m in 400 s. */
async function recordWalk(options) {
  const app = await launchRecorder(options);
  await app.recorder.startRecording();
  await app.deliverFixes(createWalk({ durationS: 400 }));
  return app;
}

describe('states', () => {
  test('goes from none to recording, paused, recording and none', async () => {
    const { recorder, getRecording } = await launchRecorder();
    const statuses = [getRecording().status];

    for (const command of [
      'startRecording',
      'pauseRecording',
      'startRecording',
      'discardRecording',
    ]) {
      await recorder[command]();
      statuses.push(getRecording().status);
    }

    expect(statuses).toEqual(['none', 'recording', 'paused', 'recording', 'none']);
  });

  test('ignores Start while recording', async () => {
    const app = await recordWalk();
    const before = app.getRecording();

    await app.recorder.startRecording();

    expect(app.getRecording()).toEqual(before);
  });

  test('refuses to save fewer than 2 points', async () => {
    const app = await launchRecorder();
    await app.recorder.startRecording();
    await app.deliverFixes([createFix()]);

    await expect(app.recorder.saveRecording(DETAILS)).rejects.toThrow('pointCount is 1');
    expect(app.getRecords()).toEqual([]);
  });

  test('saves the values that were shown live', async () => {
    const app = await recordWalk();
    const { distanceM, gainM } = app.getRecording();
    const livePoints = [...app.recorder.getPoints()];

    await app.recorder.saveRecording(DETAILS);

    const relaunched = await app.relaunch();
    const [record] = relaunched.getRecords();
    expect(record).toMatchObject({ ...DETAILS, distanceM, gainM, durationS: 400 });
    expect(await relaunched.library.readPoints(record)).toEqual(livePoints);
  });

  test('excludes a stop from the moving time', async () => {
    const app = await recordWalk();
    await app.deliverFixes(createWalk({ startS: 1000, durationS: 100, northM: 500 }));

    const { durationS, movingS } = await app.recorder.saveRecording(DETAILS);

    expect(durationS).toBe(1100);
    expect(movingS).toBeCloseTo(500, -1.5);
  });

  test('computes the elapsed time from timestamps while timers are suspended', async () => {
    const app = await recordWalk();

    expect(getElapsedS(app.getRecording(), START_MS + 1_000_000)).toBe(1000);
  });

  test('runs the background task only while recording', async () => {
    const app = await recordWalk();
    expect(app.platform.location.task).toMatchObject({ profile: 'high' });

    await app.recorder.pauseRecording();

    expect(app.platform.location.task).toBeNull();
  });
});

describe('fix delivery', () => {
  const createStepFix = (timeS) => createFix({ timeS, northM: timeS * 3 });

  async function recordBatches(deliverBatches) {
    const app = await launchRecorder();
    await app.recorder.startRecording();
    await deliverBatches(app);
    return (await app.relaunch()).recorder.getPoints();
  }

  async function deliverSeparately(app, fixes) {
    for (const fix of fixes) await app.deliverFixes([fix]);
  }

  test('a batch equals separate callbacks', async () => {
    const fixes = createWalk({ startS: 5, durationS: 55 });

    const points = await recordBatches((app) => app.deliverFixes(fixes));

    expect(points).toHaveLength(12);
    expect(points).toEqual(await recordBatches((app) => deliverSeparately(app, fixes)));
  });

  test('processes duplicated and reordered fixes once each, in time order', async () => {
    const points = await recordBatches(async (app) => {
      await app.deliverFixes([10, 20, 15, 20].map(createStepFix));
      await app.deliverFixes([5, 25].map(createStepFix));
    });

    expect(points.map(({ t }) => (t - START_MS) / 1000)).toEqual([10, 15, 20, 25]);
  });

  test('overlapping task invocations on slow storage equal sequential ones', async () => {
    const fixes = createWalk({ durationS: 45 });

    const points = await recordBatches(async (app) => {
      const { appendText } = app.platform.files;
      app.platform.files.appendText = (path, text) =>
        new Promise(setImmediate).then(() => appendText(path, text));
      await Promise.all([app.deliverFixes(fixes.slice(0, 5)), app.deliverFixes(fixes.slice(5))]);
    });

    expect(points).toEqual(await recordBatches((app) => deliverSeparately(app, fixes)));
  });

  test('a fix from the future does not hide later fixes', async () => {
    const points = await recordBatches(async (app) => {
      await app.location.receiveFixes([createFix({ timeS: 86_400 })]);
      await app.deliverFixes(createWalk({ durationS: 10 }));
    });

    expect(points).toHaveLength(3);
  });
});

describe('permissions', () => {
  test.each([{ level: 'denied' }, { isPrecise: false }, { areServicesEnabled: false }])(
    'does not start with %j',
    async (permission) => {
      const app = await launchRecorder({ permission });

      await app.recorder.startRecording();

      expect(app.getRecording().status).toBe('none');
    },
  );

  test('keeps recording in the background with the "always" permission', async () => {
    const app = await recordWalk();

    await app.setIsForeground(false);
    await app.deliverFixes(createWalk({ startS: 405, durationS: 75, northM: 506.25 }));

    expect(app.getRecording()).toMatchObject({
      status: 'recording',
      distanceM: expect.closeTo(600, 0),
    });
  });

  test('pauses in the background without it, and does not count the movement', async () => {
    const app = await recordWalk({ permission: { level: 'whileInUse' } });

    await app.setIsForeground(false);
    app.setTimeS(1000);
    await app.setIsForeground(true);
    expect(app.getRecording()).toMatchObject({ status: 'paused', pauseReason: 'background' });
    await app.recorder.startRecording();
    await app.deliverFixes([createFix({ timeS: 1000, northM: 1300 })]);

    expect(app.getRecording()).toMatchObject({
      distanceM: expect.closeTo(500, 0),
      endedDurationS: 400,
    });
  });

  test('pauses at the last fix when the permission is revoked', async () => {
    const app = await recordWalk();
    await app.setIsForeground(false);
    app.platform.location.permission.level = 'denied';
    app.setTimeS(1000);

    await app.setIsForeground(true);

    expect(app.getRecording()).toMatchObject({
      status: 'paused',
      pauseReason: 'location',
      endedDurationS: 400,
    });
  });
});

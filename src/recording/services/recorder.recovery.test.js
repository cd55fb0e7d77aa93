import fc from 'fast-check';
import { createFix, createWalk } from '../../../test/helpers/fixtures.js';
import { launchRecorder } from '../../../test/helpers/recorderHarness.js';
import { selectNotice } from '../../core/noticeSlice.js';
import { JOURNAL_PATH } from './journal.js';

const DETAILS = { name: 'Ridge', activity: 'hike' };
const NEXT_FIXES = createWalk({ startS: 405, durationS: 75, northM: 506.25 });

async function recordWalk() {
  const app = await launchRecorder();
  await app.recorder.startRecording();
  await app.deliverFixes(createWalk({ durationS: 400 }));
  return app;
}

function readState({ getRecording, recorder }) {
  const { wasRecovered, ...recording } = getRecording();
  return { recording, points: recorder.getPoints() };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.useRealTimers());

describe('process kill', () => {
  test('restores the points and statistics of a running recording', async () => {
    const app = await recordWalk();

    expect(readState(await app.relaunch())).toEqual(readState(app));
  });

  test('extends the same segment after a relaunch', async () => {
    const app = await (await recordWalk()).relaunch();

    await app.deliverFixes(NEXT_FIXES);

    expect(app.getRecording().distanceM).toBeCloseTo(600, 0);
    expect(app.recorder.getPoints().at(-1).segment).toBe(0);
  });

  test('pauses at the last fix when that is over 5 minutes old', async () => {
    const app = await recordWalk();
    app.setTimeS(701);

    expect((await app.relaunch()).getRecording()).toMatchObject({
      status: 'paused',
      pauseReason: 'interrupted',
      endedDurationS: 400,
    });
  });

  test('resumes a recording that was paused', async () => {
    const app = await recordWalk();
    await app.recorder.pauseRecording();
    const relaunched = await app.relaunch();
    expect(relaunched.getRecording()).toMatchObject({
      status: 'paused',
      distanceM: expect.closeTo(500, 0),
    });

    await relaunched.recorder.startRecording();

    expect(relaunched.getRecording().status).toBe('recording');
  });

  test('saves a recording that was stopped but not named', async () => {
    const app = await recordWalk();
    await app.recorder.pauseRecording();

    const record = await (await app.relaunch()).recorder.saveRecording(DETAILS);

    expect(record.distanceM).toBeCloseTo(500, 0);
  });

  test('stores the fixes of a background launch before the task resolves', async () => {
    const backgroundApp = await (await recordWalk()).relaunch({ isForeground: false });

    await backgroundApp.deliverFixes(NEXT_FIXES.slice(0, 3));

    expect((await backgroundApp.relaunch()).getRecording().pointCount).toBe(84);
  });

  test.each([0, 1, 2, 3, 4])(
    'leaves the recording or the track, once, after %i writes of a save',
    async (writeCount) => {
      const app = await recordWalk();
      let remainingCount = writeCount;
      for (const method of ['set', 'delete']) {
        const writeValue = app.backend[method];
        app.backend[method] = (...values) =>
          remainingCount-- > 0 ? writeValue(...values) : new Promise(() => {});
      }
      app.recorder.saveRecording(DETAILS);
      await new Promise(setImmediate);

      const relaunched = await app.relaunch();

      const pointCounts = [relaunched.getRecording(), ...relaunched.getRecords()].map(
        ({ pointCount }) => pointCount,
      );
      expect(pointCounts.filter(Boolean)).toEqual([81]);
    },
  );
});

describe('property', () => {
  test('random commands, fixes and kills give the state of an uninterrupted process', async () => {
    const fixStep = fc.record({
      elapsedS: fc.integer({ min: 0, max: 20 }),
      stepM: fc.oneof(
        { weight: 9, arbitrary: fc.integer({ min: -5, max: 30 }) },
        fc.integer({ min: -3000, max: 3000 }),
      ),
      accuracy: fc.constantFrom(3, 5, 12, 49, 70, -1),
      altitude: fc.option(fc.integer({ min: 0, max: 400 })),
      speed: fc.constantFrom(null, 0, 1.3, 20),
    });
    const commandStep = fc.constantFrom(
      'startRecording',
      'startRecording',
      'pauseRecording',
      'kill',
      'kill',
    );
    const stepsArbitrary = fc.array(fc.oneof({ weight: 3, arbitrary: fixStep }, commandStep), {
      maxLength: 80,
      size: 'max',
    });

    async function runSteps(steps) {
      let app = await launchRecorder();
      const position = { timeS: 0, northM: 0 };
      for (const step of steps) {
        if (step === 'kill') app = await app.relaunch();
        else if (typeof step === 'string') await app.recorder[step]();
        else {
          const { elapsedS, stepM, ...coords } = step;
          position.timeS += elapsedS;
          position.northM += stepM;
          await app.deliverFixes([createFix({ ...position, ...coords, heading: 0 })]);
        }
      }
      return readState(app);
    }

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        expect(await runSteps(steps)).toEqual(
          await runSteps(steps.filter((step) => step !== 'kill')),
        );
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('storage faults', () => {
  /** Makes the next append write half of its text and then fail. */
  function failNextAppend({ platform: { files } }) {
    const { appendText } = files;
    jest.spyOn(files, 'appendText').mockImplementationOnce(async (path, text) => {
      await appendText(path, text.slice(0, text.length / 2));
      throw new Error('No space left on device');
    });
  }

  test('shows a notice when a write fails', async () => {
    const app = await recordWalk();
    failNextAppend(app);

    await app.deliverFixes(NEXT_FIXES);

    expect(app.getRecording().hasWriteFailure).toBe(true);
    expect(selectNotice(app.store.getState()).message).toMatch('could not be stored');
  });

  test('loses no point when the next fix retries a failed write', async () => {
    const app = await recordWalk();
    failNextAppend(app);

    await app.deliverFixes(NEXT_FIXES.slice(0, 5));
    await app.deliverFixes(NEXT_FIXES.slice(5));

    expect(readState(await app.relaunch())).toEqual(readState(app));
  });

  test('retries a failed pause on a timer', async () => {
    const app = await recordWalk();
    failNextAppend(app);
    await app.recorder.pauseRecording();

    await jest.runOnlyPendingTimersAsync();

    expect((await app.relaunch()).getRecording().status).toBe('paused');
  });

  test('removes a truncated last line before the next append', async () => {
    const app = await recordWalk();
    await app.platform.files.appendText(JOURNAL_PATH, 'fix,17994');
    const relaunched = await app.relaunch();

    await relaunched.deliverFixes(NEXT_FIXES);

    expect(readState(await relaunched.relaunch())).toEqual(readState(relaunched));
  });

  test('keeps a copy of a journal in an unknown format', async () => {
    const app = await launchRecorder();
    await app.platform.files.writeFile(JOURNAL_PATH, 'journal,99,a,1\n');

    const relaunched = await app.relaunch();

    expect([...relaunched.backend.values.values()]).toEqual(['journal,99,a,1\n']);
    expect(selectNotice(relaunched.store.getState()).message).toMatch('could not be read');
  });

  test('keeps the recording when saving fails', async () => {
    const app = await recordWalk();
    jest
      .spyOn(app.platform.files, 'writeFile')
      .mockRejectedValueOnce(new Error('No space left on device'));

    await expect(app.recorder.saveRecording(DETAILS)).rejects.toThrow('No space');

    expect((await app.recorder.saveRecording(DETAILS)).pointCount).toBe(81);
  });
});

describe('size', () => {
  const measureKeyValueBytes = ({ backend }) =>
    [...backend.values]
      .filter(([key]) => key.startsWith('keyValue/'))
      .reduce((sum, [, text]) => sum + text.length, 0);

  test('reloads a 30,000-point recording, which uses no key-value storage', async () => {
    const app = await launchRecorder();
    await app.recorder.startRecording();

    await app.deliverFixes(createWalk({ durationS: 149_995 }));

    expect((await app.relaunch()).getRecording().pointCount).toBe(30_000);
    expect(measureKeyValueBytes(app)).toBe(0);
  });

  test('appends only the new fix', async () => {
    const app = await recordWalk();
    const appendText = jest.spyOn(app.platform.files, 'appendText');

    await app.deliverFixes(NEXT_FIXES.slice(0, 1));

    expect(appendText.mock.calls).toEqual([
      [JOURNAL_PATH, expect.stringMatching(/^fix,[^\n]+\n$/)],
    ]);
  });
});

import { launchRecorder } from '../../../test/helpers/recorderHarness.js';

const SHARING = { profile: 'low', description: 'Sharing' };

function readSubscriptions({ platform: { location } }) {
  return {
    task: location.task?.profile,
    watchers: [...location.watchers].map(({ profile }) => profile),
  };
}

test('runs nothing without a demand', async () => {
  expect(readSubscriptions(await launchRecorder())).toEqual({ task: undefined, watchers: [] });
});

test('the visible map does not raise the profile of the background task', async () => {
  const app = await launchRecorder();

  await app.location.setDemand('sharing', SHARING);
  await app.location.setDemand('map', { profile: 'high' });

  expect(readSubscriptions(app)).toEqual({ task: 'low', watchers: ['high'] });
});

test('one high-accuracy task serves every consumer', async () => {
  const app = await launchRecorder();

  await app.location.setDemand('map', { profile: 'high' });
  await app.location.setDemand('sharing', SHARING);
  await app.recorder.startRecording();

  expect(readSubscriptions(app)).toEqual({ task: 'high', watchers: [] });
});

test('uses a foreground watcher without the "always" permission', async () => {
  const app = await launchRecorder({ permission: { level: 'whileInUse' } });

  await app.location.setDemand('sharing', SHARING);

  expect(readSubscriptions(app)).toEqual({ task: undefined, watchers: ['low'] });
});

test('defers a profile change until the foreground', async () => {
  const app = await launchRecorder();
  await app.location.setDemand('sharing', SHARING);
  await app.recorder.startRecording();
  await app.setIsForeground(false);

  await app.recorder.pauseRecording();
  expect(readSubscriptions(app).task).toBe('high');
  await app.setIsForeground(true);

  expect(readSubscriptions(app).task).toBe('low');
});

test('restarts a task that the system ended on return to the foreground', async () => {
  const app = await launchRecorder();
  await app.recorder.startRecording();
  await app.setIsForeground(false);
  app.platform.location.task = null;

  await app.setIsForeground(true);

  expect(readSubscriptions(app).task).toBe('high');
});

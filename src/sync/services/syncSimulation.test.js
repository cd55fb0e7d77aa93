import { createFakeSyncRemote } from '../../../test/fakes/fakeSyncRemote.js';
import { simulateTwoDevices, waitForRandomTicks } from '../../../test/helpers/syncSimulation.js';

const SEEDS = Array.from({ length: 40 }, (_, index) => `seed-${index}`);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.clearAllTimers());

test.each(SEEDS)('two devices end equal, with nothing lost or duplicated (%s)', async (seed) => {
  const remote = createFakeSyncRemote();

  const { expectedRecords, deviceStates } = await simulateTwoDevices({
    seed,
    stepCount: 120,
    remotes: [remote, remote],
    waitBetweenSteps: waitForRandomTicks,
  });

  const expectedState = { records: expectedRecords, pendingCount: 0 };
  expect(deviceStates).toEqual([expectedState, expectedState]);
  expect(remote.listRecords().filter(({ isDeleted }) => !isDeleted)).toHaveLength(
    expectedRecords.length,
  );
});

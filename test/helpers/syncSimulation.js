import { ConnectionError } from '../../src/core/ConnectionError.js';
import { selectPendingRecords } from '../../src/tracks/librarySlice.js';
import { createFakeClock } from '../fakes/fakePlatform.js';
import { createMemoryBackend } from '../fakes/fakeStorage.js';
import { createPoints, START_MS } from './fixtures.js';
import { createRandom } from './random.js';
import {
  disconnectDevice,
  ROUTE_FIELDS,
  startSyncDevice,
  TRACK_FIELDS,
  WAYPOINT_FIELDS,
} from './syncDevice.js';

const REQUEST_NAMES = ['readRecord', 'updateRecord', 'writeChunk', 'readChunk', 'listChanges'];
const FAILURE_PROBABILITY = 0.08;

const yieldToEventLoop = () => new Promise((resolve) => setImmediate(resolve));

/** Returns `target` with `runCheckpoint` awaited before and after each of `methodNames`. */
function addCheckpoints(target, methodNames, runCheckpoint) {
  const methods = methodNames.map((name) => [
    name,
    async (...methodArguments) => {
      await runCheckpoint();
      const result = await target[name](...methodArguments);
      await runCheckpoint();
      return result;
    },
  ]);
  return { ...target, ...Object.fromEntries(methods) };
}

/** A phone whose process can be killed, and whose requests can fail, at any checkpoint. */
function createPhone({ remote, random, ...deviceOptions }) {
  const backend = createMemoryBackend();
  const phone = { device: null, isOnline: true, isReliable: false, restartProcess };
  let killProcess = () => {};

  async function restartProcess() {
    killProcess();
    let isKilled = false;
    async function runStorageCheckpoint() {
      while (random() < 0.4) await yieldToEventLoop();
      if (isKilled) await new Promise(() => {});
    }
    async function runRequestCheckpoint() {
      await runStorageCheckpoint();
      if (!phone.isOnline || (!phone.isReliable && random() < FAILURE_PROBABILITY)) {
        throw new ConnectionError('Simulated loss of a request or its response');
      }
    }
    const device = await startSyncDevice({
      ...deviceOptions,
      remote: addCheckpoints(remote, REQUEST_NAMES, runRequestCheckpoint),
      backend: addCheckpoints(backend, ['set', 'delete'], runStorageCheckpoint),
      isOnline: phone.isOnline,
      isForeground: true,
    });
    phone.device = device;
    killProcess = () => {
      isKilled = true;
      device.setIsForeground(false);
    };
  }

  return phone;
}

/** Returns the random actions. Each records its effect in `expectedById`, where later edits win. */
function createActions(random, expectedById) {
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const createLine = () => createPoints(2 + Math.floor(random() * 60));

  async function addRecord({ device }, name) {
    const fields = { ...pickItem([TRACK_FIELDS, ROUTE_FIELDS, WAYPOINT_FIELDS]), name };
    const points = fields.kind === 'waypoint' ? undefined : createLine();
    const { id } = await device.library.createRecord(fields, points);
    expectedById.set(id, { id, name, note: fields.note, pointCount: points?.length });
  }

  const createEditAction = (kinds, createEdit) =>
    async function editRecord({ device }, text) {
      const record = pickItem(device.listRecords().filter(({ kind }) => kinds.includes(kind)));
      if (!record) return;
      const { points, ...changes } = createEdit(text);
      const expected = expectedById.get(record.id);
      try {
        await device.library.updateRecord(record.id, changes, points);
      } catch (error) {
        // The other phone's deletion can arrive while this edit waits in the library's queue.
        if (expected) throw error;
      }
      if (expected) Object.assign(expected, changes, points && { pointCount: points.length });
    };

  async function deleteRecord({ device }) {
    const record = pickItem(device.listRecords());
    if (!record) return;
    await device.library.deleteRecord(record.id);
    expectedById.delete(record.id);
  }

  function toggleConnection(phone) {
    phone.isOnline = !phone.isOnline;
    phone.device.setIsOnline(phone.isOnline);
  }

  const renameRecord = createEditAction(['track', 'route', 'waypoint'], (name) => ({ name }));
  const actions = [
    ...Array(3).fill(addRecord),
    ...Array(3).fill(renameRecord),
    ...Array(2).fill(createEditAction(['route'], () => ({ points: createLine() }))),
    createEditAction(['waypoint'], (note) => ({ note })),
    deleteRecord,
    ...Array(2).fill(toggleConnection),
    ...Array(2).fill((phone) => phone.restartProcess()),
  ];
  return (phones, text) => pickItem(actions)(pickItem(phones), text);
}

const sortById = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

async function describeDevice(device) {
  const records = await Promise.all(
    device.listRecords().map(async ({ id, name, note, pointsId }) => {
      const points = pointsId && (await device.library.readPoints({ pointsId }));
      return { id, name, note, pointCount: points?.length };
    }),
  );
  return { records: sortById(records), pendingCount: device.select(selectPendingRecords).length };
}

/**
 * Runs `stepCount` seeded edits, disconnections and kills on two phones of one `user`, one per
 * entry of `remotes`, then lets both finish syncing. `waitBetweenSteps(random)` lets sync progress.
 * Resolves with `{ expectedRecords, deviceStates }`.
 */
export async function simulateTwoDevices({ seed, stepCount, user, remotes, waitBetweenSteps }) {
  const random = createRandom(seed);
  const clock = createFakeClock(() => START_MS);
  const expectedById = new Map();
  const runRandomAction = createActions(createRandom(`${seed}/actions`), expectedById);
  const phones = remotes.map((remote) => createPhone({ remote, random, user, clock }));
  for (const phone of phones) await phone.restartProcess();

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    clock.advanceTime(1000);
    await runRandomAction(phones, `Step ${stepIndex}`);
    await waitBetweenSteps(random);
  }

  for (const phone of phones) {
    Object.assign(phone, { isOnline: true, isReliable: true });
    await phone.restartProcess();
  }
  for (const { device } of [...phones, ...phones]) await device.sync.requestSync();
  await Promise.all(phones.map(({ device }) => disconnectDevice(device)));
  const deviceStates = await Promise.all(phones.map(({ device }) => describeDevice(device)));
  return { expectedRecords: sortById(expectedById.values()), deviceStates };
}

export async function waitForRandomTicks(random) {
  while (random() < 0.85) await yieldToEventLoop();
}

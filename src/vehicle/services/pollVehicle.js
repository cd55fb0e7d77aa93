import { waitForDelay } from '../../core/abortable.js';
import { AdapterFaultError } from '../elm327/createCommandChannel.js';

const DETECTION_INTERVAL_MS = 5000;
// Limits a fast adapter to about 7 rpm samples a second, which is all that a gauge can show.
const MIN_CYCLE_MS = 140;
const MAX_FAULT_COUNT = 3;
const MAX_NO_DATA_COUNT = 6;

// Each cycle reads rpm and then the next of these.
const ROTATION = ['coolantC', 'voltage', 'fuelPct'].flatMap((slowKey) => [
  'speedKmh',
  slowKey,
  'speedKmh',
  'throttlePct',
]);

/** Polls until the vehicle stops answering. Throws an AdapterFaultError after repeated faults. */
async function pollReadings(initialKeys, { client, signal, waitForForeground, onKeys, onValue }) {
  let keys = initialKeys;
  let faultCount = 0;
  let noDataCount = 0;

  async function pollReading(key) {
    if (!keys.includes(key)) return;
    const { status, value, isFromAdapter } = await client.readValue(key);
    if (status === 'ok') onValue(key, value);
    if (status === 'unsupported') {
      keys = keys.filter((otherKey) => otherKey !== key);
      onKeys(keys);
    }
    if (isFromAdapter) return;
    faultCount = status === 'fault' ? faultCount + 1 : 0;
    noDataCount = { ok: 0, unreachable: MAX_NO_DATA_COUNT }[status] ?? noDataCount + 1;
    if (faultCount === MAX_FAULT_COUNT) {
      throw new AdapterFaultError(`faultCount reached ${MAX_FAULT_COUNT} while reading ${key}`);
    }
  }

  async function pollCycle(cycleIndex) {
    const rotation = ROTATION.filter((key) => keys.includes(key));
    await pollReading('rpm');
    await pollReading(rotation[cycleIndex % rotation.length]);
  }

  for (let index = 0; noDataCount < MAX_NO_DATA_COUNT && keys.length > 0; index += 1) {
    await waitForForeground(signal);
    await Promise.all([pollCycle(index), waitForDelay(MIN_CYCLE_MS, signal)]);
  }
}

/**
 * Resets the adapter, finds the vehicle and reads it, recovering from faults and from the ignition
 * being off. It ends only by rejecting: when `signal` aborts or the adapter stops answering.
 * `onStatus` receives 'detecting', 'connected' or 'ignitionOff'.
 */
export async function pollVehicle(options) {
  const { client, signal, waitForForeground, onStatus, onKeys } = options;
  let isVehicleFound = false;

  async function readVehicle() {
    await waitForForeground(signal);
    isVehicleFound = false;
    const keys = await client.detectVehicle();
    if (!keys) {
      onStatus('ignitionOff');
      await waitForDelay(DETECTION_INTERVAL_MS, signal);
      return;
    }
    isVehicleFound = true;
    onKeys(keys);
    onStatus('connected');
    await pollReadings(keys, options);
    onStatus('detecting');
  }

  onStatus('detecting');
  await client.resetAdapter();
  while (true) {
    try {
      await readVehicle();
    } catch (error) {
      if (!(error instanceof AdapterFaultError)) throw error;
      console.warn('Resetting the OBD2 adapter', error);
      onStatus(isVehicleFound ? 'detecting' : 'ignitionOff');
      await client.resetAdapter();
    }
  }
}

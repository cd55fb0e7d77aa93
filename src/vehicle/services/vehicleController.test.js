import {
  createFakeBluetooth,
  FAKE_ADAPTER,
  FAKE_SPEAKER,
} from '../../../test/fakes/fakeBluetooth.js';
import { createStore } from '../../app/createStore.js';
import { deviceSlice, setIsForeground } from '../../core/deviceSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { READINGS } from '../readings.js';
import { vehicleSlice } from '../vehicleSlice.js';
import { createVehicleController } from './vehicleController.js';

const advanceSeconds = (durationS) => jest.advanceTimersByTimeAsync(durationS * 1000);

function createVehicle(bluetoothState = {}) {
  const clock = { now: () => Date.now() };
  const bluetooth = createFakeBluetooth({ clock });
  const store = createStore([deviceSlice, vehicleSlice]);
  const controller = createVehicleController({ store, platform: { bluetooth, clock } });
  bluetooth.setState(bluetoothState);
  store.dispatch(setIsForeground(true));
  controller.start();
  return { ...controller, bluetooth, store, getState: () => store.getState().vehicle };
}

async function connectVehicle(bluetoothState) {
  const vehicle = createVehicle(bluetoothState);
  vehicle.connectDevice(FAKE_ADAPTER);
  await advanceSeconds(20);
  return vehicle;
}

function recordStatuses({ store }) {
  const statuses = [];
  const selectLabel = ({ vehicle: { status, retryNumber } }) =>
    status === 'reconnecting' ? `retry ${retryNumber}` : status;
  observeStore(store, selectLabel, (label) => statuses.push(label));
  return statuses;
}

const listLiveKeys = ({ readings }) =>
  Object.keys(READINGS).filter((key) => readings.getValue(key) !== null);
const countCommands = ({ bluetooth }, command) =>
  bluetooth.state.commands.filter((sentCommand) => sentCommand === command).length;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.useRealTimers());

describe('scanning', () => {
  test('lists each named device once and marks the likely adapters', async () => {
    const vehicle = createVehicle();

    vehicle.startScan();
    await advanceSeconds(11);

    expect(vehicle.getState()).toMatchObject({
      status: 'scanned',
      scannedDevices: [
        { ...FAKE_SPEAKER, isLikelyAdapter: false },
        { ...FAKE_ADAPTER, isLikelyAdapter: true },
      ],
    });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('starts by itself when Bluetooth is turned on', async () => {
    const vehicle = createVehicle({ radio: 'bluetoothOff' });
    const statuses = recordStatuses(vehicle);
    vehicle.startScan();
    await advanceSeconds(60);

    vehicle.bluetooth.setState({ radio: 'on' });
    await advanceSeconds(11);

    expect(statuses).toEqual(['scanning', 'bluetoothOff', 'scanning', 'scanned']);
  });
});

describe('connecting', () => {
  test('initializes the adapter and reads what the vehicle supports', async () => {
    const vehicle = await connectVehicle();

    expect(vehicle.bluetooth.state.commands.slice(0, 11).join(' ')).toBe(
      'ATI ATZ ATE0 ATL0 ATS0 ATH0 ATSP0 0100 0120 0140 010C',
    );
    expect(listLiveKeys(vehicle)).toEqual([
      'rpm',
      'speedKmh',
      'coolantC',
      'throttlePct',
      'voltage',
    ]);
    expect(countCommands(vehicle, '012F')).toBe(0);
  });

  test('finds an unknown profile by probing, and remembers it', async () => {
    const vehicle = await connectVehicle({ portUuids: ['abc0', 'abc1', 'abc2'] });
    await advanceSeconds(20);

    vehicle.connectDevice(FAKE_ADAPTER);
    await advanceSeconds(3);

    expect(vehicle.getState().rememberedAdapter.portId).toMatch(/abc0.*abc1.*abc2/);
    expect(vehicle.getState().status).toBe('connected');
  });

  test('does not remember or retry a device that is not an adapter', async () => {
    const vehicle = createVehicle();

    vehicle.connectDevice(FAKE_SPEAKER);
    await advanceSeconds(20);

    expect(vehicle.getState()).toMatchObject({ status: 'notAnAdapter', rememberedAdapter: null });
    expect(vehicle.bluetooth.state.connectCount).toBe(1);
  });

  test('reads an adapter that rejects every setting', async () => {
    const overrideReply = (command) => (/^AT(.\d|SP0)$/.test(command) ? '?\r>' : undefined);

    expect(listLiveKeys(await connectVehicle({ overrideReply }))).toContain('rpm');
  });

  test('turns headers on for a clone that returns an empty bitmap without them', async () => {
    let hasHeaders = false;
    function overrideReply(command) {
      hasHeaders ||= command === 'ATH1';
      return command === '0100' && !hasHeaders ? '410000000000\r>' : undefined;
    }

    expect(listLiveKeys(await connectVehicle({ overrideReply }))).toContain('rpm');
  });

  test("uses the adapter's voltage when the vehicle reports none", async () => {
    const vehicle = await connectVehicle({ ecus: [{ header: '7E8', pids: [0x0c] }] });

    expect(vehicle.readings.getValue('voltage')).toBe(14.2);
  });

  test.each([0.2, 0.55, 1, 10])(
    'leaves nothing running when stopped after %s s',
    async (delayS) => {
      const vehicle = createVehicle();
      vehicle.connectDevice(FAKE_ADAPTER);
      await advanceSeconds(delayS);

      vehicle.stopOperation();
      await advanceSeconds(0);

      expect(vehicle.getState().status).toBe('stopped');
      expect(vehicle.bluetooth.getIsConnected()).toBe(false);
      expect(jest.getTimerCount()).toBe(0);
    },
  );
});

describe('polling', () => {
  test.each([
    [100, 250],
    [400, 1000],
  ])(
    'with replies in %s ms, updates rpm at least every %s ms',
    async (responseDelayMs, maxGapMs) => {
      const { readings } = await connectVehicle({ responseDelayMs });
      const timesMs = [];
      readings.subscribe('rpm', () => timesMs.push(Date.now()));

      await advanceSeconds(30);

      const gapsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
      expect(timesMs.length).toBeGreaterThanOrEqual(30_000 / maxGapMs);
      expect(Math.max(...gapsMs)).toBeLessThanOrEqual(maxGapMs);
    },
  );

  test('lets no reading become stale with a slow adapter', async () => {
    const ecus = [{ header: '7E8', pids: [0x05, 0x0c, 0x0d, 0x11, 0x20, 0x2f, 0x40, 0x42] }];
    const vehicle = await connectVehicle({ responseDelayMs: 400, ecus });

    for (let index = 0; index < 100; index += 1) {
      await advanceSeconds(0.3);
      expect(listLiveKeys(vehicle)).toHaveLength(6);
    }
  });

  test('dispatches no action for a reading', async () => {
    const { store } = await connectVehicle();
    const listener = jest.fn();
    store.subscribe(listener);

    await advanceSeconds(10);

    expect(listener).not.toHaveBeenCalled();
  });

  test('stops asking for a reading that the vehicle refuses', async () => {
    const overrideReply = (command) => (command === '0111' ? '7F0112\r>' : undefined);

    const vehicle = await connectVehicle({ overrideReply });

    expect(vehicle.getState().supportedKeys).not.toContain('throttlePct');
    expect(countCommands(vehicle, '0111')).toBe(1);
  });

  test('clears the values and sends nothing in the background', async () => {
    const vehicle = await connectVehicle();
    vehicle.store.dispatch(setIsForeground(false));
    await advanceSeconds(1);
    const commandCount = vehicle.bluetooth.state.commands.length;
    await advanceSeconds(5);
    expect(vehicle.bluetooth.state.commands).toHaveLength(commandCount);

    vehicle.store.dispatch(setIsForeground(true));
    expect(listLiveKeys(vehicle)).toEqual([]);
    await advanceSeconds(1);
    expect(listLiveKeys(vehicle)).toContain('rpm');
  });
});

describe('recovery', () => {
  test('waits for the ignition without dropping the adapter', async () => {
    const vehicle = await connectVehicle();

    vehicle.bluetooth.setState({ isIgnitionOn: false });
    await advanceSeconds(2);
    expect(vehicle.getState().status).toBe('ignitionOff');
    expect(listLiveKeys(vehicle)).toEqual([]);

    vehicle.bluetooth.setState({ isIgnitionOn: true });
    await advanceSeconds(6);
    expect(vehicle.getState().status).toBe('connected');
    expect(vehicle.bluetooth.state.connectCount).toBe(1);
  });

  test.each([
    ['three bus errors', ['BUS ERROR\r>', 'BUS BUSY\r>', 'ERR94\r>'], 2],
    ['a missing prompt', [null], 2],
    ['two bus errors', ['BUS ERROR\r>', 'BUS BUSY\r>'], 1],
    ['an interrupted request', ['STOPPED\r>'], 1],
  ])('carries on after %s', async (_, replies, expectedResetCount) => {
    const vehicle = await connectVehicle();

    vehicle.bluetooth.setState({ overrideReply: () => replies.shift() });
    await advanceSeconds(10);

    expect(countCommands(vehicle, 'ATZ')).toBe(expectedResetCount);
    expect(listLiveKeys(vehicle)).toContain('rpm');
  });

  test.each([
    ['is unplugged', { isPluggedIn: false }],
    ['stops answering', { overrideReply: () => null }],
  ])('retries three times when the adapter %s', async (_, changes) => {
    const vehicle = await connectVehicle();
    const statuses = recordStatuses(vehicle);

    vehicle.bluetooth.setState(changes);
    await advanceSeconds(120);

    expect(statuses.slice(-4)).toEqual(['retry 1', 'retry 2', 'retry 3', 'disconnected']);
    expect(vehicle.bluetooth.state.connectCount).toBe(4);
    expect(listLiveKeys(vehicle)).toEqual([]);
  });

  test('has three retries again after a successful one', async () => {
    const vehicle = await connectVehicle();
    vehicle.bluetooth.setState({ isPluggedIn: false });
    await advanceSeconds(3);
    vehicle.bluetooth.setState({ isPluggedIn: true });
    await advanceSeconds(10);
    const statuses = recordStatuses(vehicle);

    vehicle.bluetooth.setState({ isPluggedIn: false });
    await advanceSeconds(20);

    expect(statuses).toEqual(['retry 1', 'retry 2', 'retry 3', 'disconnected']);
  });

  test('uses no retries while Bluetooth is off', async () => {
    const vehicle = await connectVehicle();

    vehicle.bluetooth.setState({ radio: 'bluetoothOff' });
    await advanceSeconds(120);
    expect(vehicle.getState().status).toBe('bluetoothOff');

    vehicle.bluetooth.setState({ radio: 'on' });
    await advanceSeconds(3);
    expect(vehicle.getState().status).toBe('connected');
  });
});

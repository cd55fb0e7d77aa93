import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';
import { bluetooth } from './bluetooth.js';

const mockManager = {
  onStateChange: jest.fn(),
  startDeviceScan: jest.fn(async () => {}),
  stopDeviceScan: jest.fn(async () => {}),
  connectToDevice: jest.fn(),
  cancelDeviceConnection: jest.fn(),
};

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}));

const managerCountAfterImport = BleManager.mock.calls.length;
const { PERMISSIONS } = PermissionsAndroid;
const BLUETOOTH_PERMISSIONS = [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT];
const LOCATION_PERMISSIONS = [PERMISSIONS.ACCESS_FINE_LOCATION, PERMISSIONS.ACCESS_COARSE_LOCATION];

function simulateSystem(osName, version, deniedPermission) {
  jest.replaceProperty(Platform, 'OS', osName);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockClear()
    .mockImplementation(async (names) =>
      Object.fromEntries(
        names.map((name) => [name, name === deniedPermission ? 'denied' : 'granted']),
      ),
    );
}

async function connectCharacteristic(fields) {
  const native = {
    serviceUUID: 'service',
    uuid: 'characteristic',
    monitor: jest.fn(),
    writeWithResponse: jest.fn(),
    writeWithoutResponse: jest.fn(),
    ...fields,
  };
  mockManager.connectToDevice.mockResolvedValue({
    discoverAllServicesAndCharacteristics: async () => {},
    services: async () => [{ characteristics: async () => [native] }],
  });
  const [characteristic] = await bluetooth.connect('device');
  return { native, characteristic };
}

test('creates no manager at import, which would prompt on iOS', () => {
  expect(managerCountAfterImport).toBe(0);
});

test.each([
  ['android', 31, true, [BLUETOOTH_PERMISSIONS, LOCATION_PERMISSIONS]],
  ['android', 31, false, [BLUETOOTH_PERMISSIONS]],
  ['android', 30, true, [LOCATION_PERMISSIONS]],
  ['android', 30, false, []],
  ['ios', '18.0', true, []],
])(
  'requests the permissions of %s %s when isScan is %s',
  async (osName, version, isScan, expected) => {
    const requestMultiple = simulateSystem(osName, version);

    expect(await bluetooth.requestPermission({ isScan })).toBe('granted');
    expect(requestMultiple.mock.calls.map(([names]) => names)).toEqual(expected);
  },
);

test.each([
  [PERMISSIONS.BLUETOOTH_CONNECT, 'bluetoothDenied'],
  [PERMISSIONS.ACCESS_FINE_LOCATION, 'locationDenied'],
])('reports a refusal of %s as %s', async (deniedPermission, expectedResult) => {
  simulateSystem('android', 34, deniedPermission);

  expect(await bluetooth.requestPermission({ isScan: true })).toBe(expectedResult);
});

test('reports the settled radio states, starting with the current one', () => {
  const listener = jest.fn();
  bluetooth.subscribeToRadio(listener);
  const [handleState, emitsCurrentState] = mockManager.onStateChange.mock.lastCall;

  ['Unknown', 'Unauthorized', 'PoweredOff', 'Resetting', 'PoweredOn'].forEach((state) =>
    handleState(state),
  );

  expect(emitsCurrentState).toBe(true);
  expect(listener.mock.calls.flat()).toEqual(['bluetoothDenied', 'bluetoothOff', 'on']);
});

test('scans without a filter until it is stopped', () => {
  const onDevice = jest.fn();
  const stopScan = bluetooth.startScan({ onDevice });
  const [serviceUuids, , handleResult] = mockManager.startDeviceScan.mock.lastCall;

  handleResult(null, { id: 'device', name: null, localName: 'VEEPEAK' });
  stopScan();

  expect(serviceUuids).toBeNull();
  expect(onDevice).toHaveBeenCalledWith({ id: 'device', name: 'VEEPEAK' });
  expect(mockManager.stopDeviceScan).toHaveBeenCalled();
});

test('tells disabled location services from a refused permission', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const onProblem = jest.fn();
  bluetooth.startScan({ onProblem });

  mockManager.startDeviceScan.mock.lastCall[2]({
    errorCode: BleErrorCode.LocationServicesDisabled,
  });

  expect(onProblem).toHaveBeenCalledWith('locationOff');
});

test('connects with a timeout and describes the characteristics', async () => {
  const { characteristic } = await connectCharacteristic({
    isIndicatable: true,
    isWritableWithoutResponse: true,
  });

  expect(mockManager.connectToDevice).toHaveBeenCalledWith('device', { timeout: 10_000 });
  expect(characteristic).toMatchObject({ serviceUuid: 'service', canNotify: true, canWrite: true });
});

test.each([
  ['isWritableWithResponse', 'writeWithResponse'],
  ['isWritableWithoutResponse', 'writeWithoutResponse'],
])('writes base64 to a characteristic that %s', async (property, expectedMethod) => {
  const { native, characteristic } = await connectCharacteristic({ [property]: true });

  await characteristic.write(Uint8Array.of(0x41, 0x54, 0x49, 0x0d));

  expect(native[expectedMethod]).toHaveBeenCalledWith('QVRJDQ==');
});

test('decodes each notification separately', async () => {
  const { native, characteristic } = await connectCharacteristic({ isNotifiable: true });
  const receivedBytes = [];
  characteristic.subscribe({ onBytes: (bytes) => receivedBytes.push(...bytes) });

  ['/A==', 'Pg=='].forEach((value) => native.monitor.mock.lastCall[0](null, { value }));

  expect(receivedBytes).toEqual([0xfc, 0x3e]);
});

test('disconnects a device that is already gone without an error', async () => {
  mockManager.cancelDeviceConnection.mockRejectedValue({
    errorCode: BleErrorCode.DeviceNotConnected,
  });

  await expect(bluetooth.disconnect('device')).resolves.toBeUndefined();
});

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import pTimeout from 'p-timeout';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';

const CONNECT_TIMEOUT_MS = 10_000;
const DISCOVERY_TIMEOUT_MS = 30_000;
const DISCONNECT_TIMEOUT_MS = 3000;
const ANDROID_12_API_LEVEL = 31;

// Unknown and Resetting are absent: another state follows them.
const RADIO_STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'bluetoothDenied',
  [State.Unsupported]: 'unsupported',
};
const SCAN_PROBLEMS = {
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothDenied',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

let manager = null;

// Creating the manager shows the permission prompt on iOS.
function getManager() {
  manager ??= new BleManager();
  return manager;
}

async function requestAndroidPermissions(names) {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const results = await PermissionsAndroid.requestMultiple(names.map((name) => PERMISSIONS[name]));
  return names.every((name) => results[PERMISSIONS[name]] === RESULTS.GRANTED);
}

function describeCharacteristic(characteristic) {
  const { isWritableWithResponse, isWritableWithoutResponse } = characteristic;
  return {
    serviceUuid: characteristic.serviceUUID,
    uuid: characteristic.uuid,
    canNotify: characteristic.isNotifiable || characteristic.isIndicatable,
    canWrite: isWritableWithResponse || isWritableWithoutResponse,
    subscribe({ onBytes, onError }) {
      const subscription = characteristic.monitor((error, update) => {
        if (error) onError(error);
        else if (update.value) onBytes(fromBase64(update.value));
      });
      return () => subscription.remove();
    },
    async write(bytes) {
      if (isWritableWithResponse) await characteristic.writeWithResponse(toBase64(bytes));
      else await characteristic.writeWithoutResponse(toBase64(bytes));
    },
  };
}

async function discoverCharacteristics(device) {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  return characteristics.flat().map(describeCharacteristic);
}

/** Each `subscribe…` and `startScan` returns the function that ends it. */
export const bluetooth = {
  /** Resolves to 'granted', 'bluetoothDenied' or 'locationDenied'. iOS answers by radio state. */
  async requestPermission({ isScan }) {
    if (Platform.OS !== 'android') return 'granted';
    if (
      Platform.Version >= ANDROID_12_API_LEVEL &&
      !(await requestAndroidPermissions(['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']))
    ) {
      return 'bluetoothDenied';
    }
    if (!isScan) return 'granted';
    // Android 12 ignores a request for fine location that does not include coarse location.
    const hasLocation = await requestAndroidPermissions([
      'ACCESS_FINE_LOCATION',
      'ACCESS_COARSE_LOCATION',
    ]);
    return hasLocation ? 'granted' : 'locationDenied';
  },

  /** Reports the current state and each change, as a value of RADIO_STATES. */
  subscribeToRadio(listener) {
    const subscription = getManager().onStateChange((state) => {
      if (RADIO_STATES[state]) listener(RADIO_STATES[state]);
    }, true);
    return () => subscription.remove();
  },

  /** Adapters do not advertise their services reliably, so the scan has no filter. */
  startScan({ onDevice, onProblem }) {
    function handleError(error) {
      console.warn('Bluetooth scan failed', error);
      onProblem(SCAN_PROBLEMS[error.errorCode] ?? 'scanFailed');
    }
    getManager()
      .startDeviceScan(null, null, (error, device) => {
        if (error) handleError(error);
        else onDevice({ id: device.id, name: device.localName ?? device.name });
      })
      .catch(handleError);
    return () => getManager().stopDeviceScan().catch(console.warn);
  },

  /** Resolves to the characteristics of every service. */
  async connect(deviceId) {
    const device = await getManager().connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    return pTimeout(discoverCharacteristics(device), DISCOVERY_TIMEOUT_MS);
  },

  subscribeToDisconnection(deviceId, listener) {
    const subscription = getManager().onDeviceDisconnected(deviceId, () => listener());
    return () => subscription.remove();
  },

  /** Ends a connection or a pending `connect`; does nothing when there is neither. */
  async disconnect(deviceId) {
    try {
      await pTimeout(getManager().cancelDeviceConnection(deviceId), DISCONNECT_TIMEOUT_MS);
    } catch (error) {
      const { DeviceNotConnected, OperationCancelled } = BleErrorCode;
      if (![DeviceNotConnected, OperationCancelled].includes(error.errorCode)) throw error;
    }
  },
};

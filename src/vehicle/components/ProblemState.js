import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { MAX_RETRY_COUNT } from '../vehicleSlice.js';

const openSettings = {
  label: 'Open settings',
  run: ({ platform }) => platform.links.openSettings(),
};
const retry = { label: 'Try again', run: ({ vehicle }) => vehicle.retryOperation() };
const scan = { label: 'Scan for adapters', run: ({ vehicle }) => vehicle.startScan() };

/** The explanation of each status in which nothing can be read. The first action is the main one. */
export const PROBLEMS = {
  bluetoothDenied: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is not allowed',
    message:
      'Headland needs Bluetooth to reach the OBD2 adapter in your vehicle. Allow Bluetooth, or Nearby devices, for Headland in your phone’s settings.',
    actions: [openSettings, retry],
  },
  locationDenied: {
    icon: 'map-marker-off-outline',
    title: 'Location is not allowed',
    message:
      'Android lets an app find Bluetooth devices only with precise location. Allow it for Headland in your phone’s settings.',
    actions: [openSettings, retry],
  },
  locationOff: {
    icon: 'map-marker-off-outline',
    title: 'Location is turned off',
    message: 'Android finds Bluetooth devices only while location is on. Turn it on and try again.',
    actions: [retry],
  },
  bluetoothOff: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth on this phone. Headland then carries on by itself.',
    actions: [],
  },
  unsupported: {
    icon: 'bluetooth-off',
    title: 'No Bluetooth LE',
    message: 'This phone does not have Bluetooth LE, which OBD2 adapters need.',
    actions: [],
  },
  scanFailed: {
    icon: 'alert-circle-outline',
    title: 'Could not scan',
    message: 'Bluetooth did not respond. Wait half a minute, or turn it off and on again.',
    actions: [retry],
  },
  notAnAdapter: {
    icon: 'help-circle-outline',
    title: 'Not an OBD2 adapter',
    message:
      'This device did not answer like an OBD2 adapter. If it asked to pair, accept and try again.',
    actions: [scan, retry],
  },
  disconnected: {
    icon: 'power-plug-off-outline',
    title: 'Disconnected',
    message: `The adapter did not answer after ${MAX_RETRY_COUNT} retries. Check that it is plugged in and that no other app is using it.`,
    actions: [{ ...retry, label: 'Reconnect' }, scan],
  },
};

export function ProblemState({ problem: { actions, ...texts } }) {
  const runtime = useRuntime();
  return (
    <EmptyState iconColor={colors.warning} {...texts}>
      {actions.map(({ label, run }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={label}
          onPress={() => run(runtime)}
        />
      ))}
      <Button variant="link" label="Not now" onPress={runtime.vehicle.stopOperation} />
    </EmptyState>
  );
}

import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../ui/Button.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { selectRememberedAdapter } from '../vehicleSlice.js';

function RememberedAdapterState({ adapter }) {
  const { vehicle } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <EmptyState
        icon="car-connected"
        title={adapter.name}
        message="Not connected. Turn on the ignition and connect to see live gauges."
      >
        <Button icon="bluetooth" label="Connect" onPress={() => vehicle.connectDevice(adapter)} />
        <Button variant="secondary" label="Scan for adapters" onPress={vehicle.startScan} />
        <Button variant="link" label="Forget this adapter" onPress={() => setIsConfirming(true)} />
      </EmptyState>
      {isConfirming && (
        <ConfirmSheet
          title={`Forget ${adapter.name}?`}
          message="To use it again, you will need to scan for it."
          confirmLabel="Forget"
          onConfirm={vehicle.forgetAdapter}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Without a remembered adapter, this gives the reason for the permission prompts that follow. */
export function StartState() {
  const { vehicle } = useRuntime();
  const adapter = useSelector(selectRememberedAdapter);
  if (adapter) return <RememberedAdapterState adapter={adapter} />;
  return (
    <EmptyState
      icon="gauge"
      title="Live gauges beside the map"
      message="Plug a Bluetooth LE OBD2 adapter into your vehicle to see engine speed, coolant, fuel and more. Headland asks for Bluetooth to find it, and only ever reads from the vehicle."
    >
      <Button icon="bluetooth" label="Scan for adapters" onPress={vehicle.startScan} />
    </EmptyState>
  );
}

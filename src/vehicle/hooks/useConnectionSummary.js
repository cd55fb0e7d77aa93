import { useSelector } from 'react-redux';
import { colors } from '../../ui/theme.js';
import { MAX_RETRY_COUNT, selectRetryNumber, selectStatus } from '../vehicleSlice.js';

const SUMMARIES = {
  connecting: { label: 'Connecting…', isBusy: true },
  detecting: { label: 'Looking for the vehicle…', isBusy: true },
  connected: { label: 'Connected', icon: 'bluetooth-connect', color: colors.success },
  ignitionOff: { label: 'Ignition off', icon: 'key-variant', color: colors.warning },
  disconnected: { label: 'Disconnected', icon: 'bluetooth-off', color: colors.dangerText },
  bluetoothOff: { label: 'Bluetooth is off', icon: 'bluetooth-off', color: colors.warning },
};

/** Returns `{ label, isBusy }` or `{ label, icon, color }`, or undefined outside a connection. */
export function useConnectionSummary() {
  const status = useSelector(selectStatus);
  const retryNumber = useSelector(selectRetryNumber);
  return status === 'reconnecting'
    ? { label: `Reconnecting, attempt ${retryNumber} of ${MAX_RETRY_COUNT}`, isBusy: true }
    : SUMMARIES[status];
}

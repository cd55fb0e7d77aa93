import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../ui/Button.js';
import { ListCard } from '../../ui/Card.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { SectionHeader } from '../../ui/SectionHeader.js';
import { colors } from '../../ui/theme.js';
import { selectScannedDevices, selectStatus } from '../vehicleSlice.js';

const TEXTS = {
  scanning: {
    icon: 'bluetooth-audio',
    title: 'Looking for adapters',
    message: 'Plug the adapter in under the dashboard and turn on the ignition.',
  },
  found: {
    icon: 'bluetooth-audio',
    title: 'Choose your adapter',
    message: 'Headland remembers it for your next drive.',
  },
  noneFound: {
    icon: 'magnify-close',
    iconColor: colors.warning,
    title: 'No adapter found',
    message:
      'Headland works with Bluetooth LE adapters such as OBDLink CX, Veepeak OBDCheck BLE and Vgate iCar Pro. Wi-Fi and classic Bluetooth adapters, including OBDLink LX and MX+, do not appear. Close any other app that uses the adapter.',
  },
};

function DeviceList({ title, devices, ...rowProps }) {
  const { vehicle } = useRuntime();
  if (devices.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {devices.map(({ id, name }) => (
          <ListRow
            key={id}
            aria-label={`Connect to ${name}`}
            title={name}
            onPress={() => vehicle.connectDevice({ id, name })}
            {...rowProps}
          />
        ))}
      </ListCard>
    </>
  );
}

export function ScanResults() {
  const { vehicle } = useRuntime();
  const isScanning = useSelector(selectStatus) === 'scanning';
  const devices = useSelector(selectScannedDevices);
  const adapters = devices.filter(({ isLikelyAdapter }) => isLikelyAdapter);
  const emptyTexts = isScanning ? TEXTS.scanning : TEXTS.noneFound;
  return (
    <>
      {/* The wrapper stops EmptyState from growing, so rows stay put as devices are found. */}
      <View>
        <EmptyState {...(adapters.length > 0 ? TEXTS.found : emptyTexts)} />
      </View>
      <DeviceList
        title="Adapters"
        devices={adapters}
        icon="car-connected"
        iconColor={colors.primaryText}
      />
      <Button
        variant={isScanning || adapters.length > 0 ? 'secondary' : 'primary'}
        icon="refresh"
        label={isScanning ? 'Scanning…' : 'Scan again'}
        isLoading={isScanning}
        onPress={vehicle.startScan}
      />
      <DeviceList
        title="Other Bluetooth devices"
        devices={devices.filter(({ isLikelyAdapter }) => !isLikelyAdapter)}
        icon="bluetooth"
      />
    </>
  );
}

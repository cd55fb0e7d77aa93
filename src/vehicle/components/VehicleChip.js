import { useSelector } from 'react-redux';
import { Chip } from '../../ui/Chip.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { selectStatus } from '../vehicleSlice.js';

export function VehicleChip({ hasPanel }) {
  const { navigator } = useRuntime();
  const isConnected = useSelector((state) => selectStatus(state) === 'connected');
  return (
    <Chip
      isFloating
      isIconOnly={hasPanel}
      icon="car-outline"
      iconColor={isConnected ? colors.success : undefined}
      label="Vehicle"
      onPress={() => navigator.openScreen('Vehicle')}
    />
  );
}

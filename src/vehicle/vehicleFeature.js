import { GaugeStrip } from './components/GaugeStrip.js';
import { VehicleChip } from './components/VehicleChip.js';
import { createVehicleController } from './services/vehicleController.js';
import { VehicleScreen } from './VehicleScreen.js';
import { vehicleSlice } from './vehicleSlice.js';

export const vehicleFeature = {
  slices: [vehicleSlice],
  persistedState: [
    { slice: vehicleSlice, formatVersion: 1, fields: ['rememberedAdapter', 'stripKeys'] },
  ],
  createControllers: (runtime) => ({ vehicle: createVehicleController(runtime) }),
  screens: { Vehicle: { component: VehicleScreen, tab: 'Map' } },
  slots: { mapChips: [VehicleChip], mapFooter: [GaugeStrip] },
};

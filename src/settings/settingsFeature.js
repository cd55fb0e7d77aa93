import { selectUnits, settingsSlice, setUnits } from '../core/settingsSlice.js';
import { AboutScreen } from './AboutScreen.js';
import { SettingsScreen } from './SettingsScreen.js';

function createUnitsDefault({ store, platform }) {
  return {
    start() {
      if (!selectUnits(store.getState())) store.dispatch(setUnits(platform.device.regionUnits));
    },
  };
}

export const settingsFeature = {
  slices: [settingsSlice],
  persistedState: [{ slice: settingsSlice, formatVersion: 1, fields: ['units'] }],
  createControllers: (runtime) => ({ unitsDefault: createUnitsDefault(runtime) }),
  screens: {
    Settings: { component: SettingsScreen, tab: 'Settings' },
    About: { component: AboutScreen, tab: 'Settings' },
  },
};

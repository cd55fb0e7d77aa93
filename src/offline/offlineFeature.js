import { AreaDetailScreen } from './AreaDetailScreen.js';
import { ChooseAreaScreen } from './ChooseAreaScreen.js';
import { OfflineBoundaries } from './components/AreaOutlines.js';
import { LineDownloadRow } from './components/LineDownloadRow.js';
import { OfflineSettingsSection } from './components/OfflineSettingsSection.js';
import { NewAreaScreen } from './NewAreaScreen.js';
import { OfflineAreasScreen } from './OfflineAreasScreen.js';
import { offlineSlice } from './offlineSlice.js';
import { createOfflineAreas } from './services/offlineAreas.js';
import { createOfflineTiles } from './services/offlineTiles.js';

export const offlineFeature = {
  slices: [offlineSlice],
  createControllers: (runtime) => ({
    offlineAreas: createOfflineAreas(runtime),
    offlineTiles: createOfflineTiles(runtime),
  }),
  screens: {
    OfflineAreas: { component: OfflineAreasScreen, tab: 'Settings' },
    OfflineArea: { component: AreaDetailScreen },
    ChooseOfflineArea: { component: ChooseAreaScreen },
    NewOfflineArea: { component: NewAreaScreen },
  },
  slots: {
    mapLayers: [OfflineBoundaries],
    lineDetailRows: [LineDownloadRow],
    settingsSections: [OfflineSettingsSection],
  },
};

import { WidgetSettings } from './components/WidgetSettings.js';
import { createWidgetController } from './services/widgetController.js';
import { widgetsSlice } from './widgetsSlice.js';

export const widgetsFeature = {
  slices: [widgetsSlice],
  persistedState: [{ slice: widgetsSlice, formatVersion: 1, fields: ['choice'] }],
  createControllers: (runtime) => ({ widgets: createWidgetController(runtime) }),
  slots: { settingsSections: [WidgetSettings] },
};

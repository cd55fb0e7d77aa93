import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { AndroidWidget } from './widgets/AndroidWidget.js';

// Must equal WIDGET_NAME in widgets.config.js.
const WIDGET_NAME = 'HeadlandWidget';
const MINUTE_MS = 60_000;

function createIosWidgets() {
  let widget;
  return {
    // WidgetKit allows a background app 40 to 70 reloads a day, and asks for 5 minutes between them.
    updateIntervalsMs: { recording: 5 * MINUTE_MS, circle: 30 * MINUTE_MS },
    async updateContent(content) {
      // These modules load SwiftUI views at import, so Android must not evaluate them.
      const { createWidget } = require('expo-widgets');
      const { IosWidget } = require('./widgets/IosWidget.js');
      widget ??= createWidget(WIDGET_NAME, IosWidget);
      widget.updateSnapshot(content);
    },
  };
}

const androidWidgets = {
  // Android has no budget, but every update draws a bitmap.
  updateIntervalsMs: { recording: MINUTE_MS / 2, circle: MINUTE_MS },
  updateContent: (content) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: () => <AndroidWidget content={content} />,
    }),
};

export const widgets = Platform.OS === 'ios' ? createIosWidgets() : androidWidgets;

/** Android runs this task, possibly with no UI, when a widget is added, resized or due. */
export function registerWidgetTask(runtime) {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    await runtime.ready;
    renderWidget(<AndroidWidget content={runtime.widgets.getContent()} />);
  });
}

// Must equal WIDGET_NAME in src/platform/widgets.js.
const WIDGET_NAME = 'HeadlandWidget';
const DESCRIPTION = 'Your current recording, or when the nearest member of your circle was seen.';

// The config plugin entries of the iOS and Android widgets.
module.exports = [
  [
    'expo-widgets',
    {
      widgets: [
        {
          name: WIDGET_NAME,
          displayName: 'Headland',
          description: DESCRIPTION,
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          name: WIDGET_NAME,
          label: 'Headland',
          description: DESCRIPTION,
          minWidth: '140dp',
          minHeight: '140dp',
          targetCellWidth: 2,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          previewImage: './assets/widgets/preview.png',
          // Android's minimum period.
          updatePeriodMillis: 30 * 60_000,
        },
      ],
    },
  ],
];

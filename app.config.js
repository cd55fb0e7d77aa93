const { version } = require('./package.json');
const widgetPlugins = require('./widgets.config.js');

const BACKGROUND_COLOR = '#101014';
const APPLICATION_ID = 'app.headland.mobile';
const LOCATION_ALWAYS_TEXT =
  'Headland keeps recording your track, warning you off route and sharing with your circle while the screen is off.';

module.exports = {
  name: 'Headland',
  slug: 'headland',
  version,
  scheme: 'headland',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#1A1C22' },
    // expo-task-manager schedules a persisted job, which requires this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withoutUnusedCapabilities.js',
    './plugins/withOfflineBackupExclusion.js',
    '@maplibre/maplibre-react-native',
    // An app built with Xcode 27 does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    'expo-image',
    // The app is in English, so a phone in a right-to-left language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Headland shows where you are on the map and records your tracks.',
        locationAlwaysAndWhenInUsePermission: LOCATION_ALWAYS_TEXT,
        locationAlwaysPermission: LOCATION_ALWAYS_TEXT,
        // App Store Connect requires this text, because expo-location links Core Motion.
        motionUsagePermission: 'Headland does not read your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Headland attaches the photos that you choose to your community posts.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FF5A36' }],
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission:
          'Headland connects to your OBD2 adapter to show live vehicle gauges.',
      },
    ],
    ...widgetPlugins,
  ],
};

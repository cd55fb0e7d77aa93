import assert from 'node:assert/strict';
import { runExpo } from './runExpo.mjs';

// Library manifests add ACCESS_NETWORK_STATE, ACCESS_WIFI_STATE and POST_NOTIFICATIONS at build time.
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];

// expo-dev-client removes its local network entry from release builds.
const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function checkAndroid({ manifest: { manifest } }) {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const widgetReceivers = manifest.application[0].receiver.filter((receiver) =>
    JSON.stringify(receiver).includes('android.appwidget.provider'),
  );
  assert.equal(widgetReceivers.length, 1, 'AndroidManifest.xml must declare one widget provider');
}

function checkIos({ infoPlist, entitlements }, config) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(infoPlist.UIBackgroundModes, ['location']);
  assert.ok(infoPlist.UIApplicationSceneManifest, 'Info.plist must declare a scene manifest');
  assert.ok(
    infoPlist.CFBundleURLTypes.some(({ CFBundleURLSchemes }) =>
      CFBundleURLSchemes.includes('headland'),
    ),
  );

  // The app group is shared with the widget extension; no other entitlement is used.
  assert.deepEqual(Object.keys(entitlements), ['com.apple.security.application-groups']);
  const [, { widgets }] = config.plugins.find((plugin) => plugin[0] === 'expo-widgets');
  assert.equal(widgets.length, 1, 'expo-widgets must declare one widget');
}

export function checkConfiguration() {
  const config = JSON.parse(runExpo(['config', '--type=introspect', '--json']));
  const { android, ios } = config._internal.modResults;
  checkAndroid(android);
  checkIos(ios, config);
}

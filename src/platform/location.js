import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { colors } from '../ui/theme.js';
import { normalizeFix } from './normalizeFix.js';

const LOCATION_TASK_NAME = 'headland-location';

// `timeInterval` applies to Android only; iOS delivers about one fix per second.
const PROFILE_OPTIONS = {
  high: { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
  low: { accuracy: Location.Accuracy.Balanced, timeInterval: 30_000, distanceInterval: 0 },
};

function getPermissionLevel(foreground, background) {
  if (!foreground.granted) return foreground.status === 'undetermined' ? 'undetermined' : 'denied';
  return background.granted ? 'always' : 'whileInUse';
}

export const location = {
  /** Returns `{ level, isPrecise, areServicesEnabled }`. */
  async getPermission() {
    const [foreground, background, areServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      level: getPermissionLevel(foreground, background),
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      areServicesEnabled,
    };
  },

  requestForegroundPermission: () => Location.requestForegroundPermissionsAsync(),

  async requestBackgroundPermission() {
    const { granted } = await Location.requestBackgroundPermissionsAsync();
    // From Android 13, the foreground service's notification is hidden without this permission.
    if (granted && Platform.OS === 'android' && Platform.Version >= 33) {
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    }
  },

  /** Foreground updates. Resolves with the function that stops them. */
  async watchPosition(profile, { receiveFixes, reportError }) {
    const subscription = await Location.watchPositionAsync(
      { ...PROFILE_OPTIONS[profile], mayShowUserSettingsDialog: false },
      (fix) => receiveFixes([normalizeFix(fix)]),
      reportError,
    );
    return () => subscription.remove();
  },

  /** Compass updates in degrees. Resolves with the function that stops them. */
  async watchHeading(listener) {
    const subscription = await Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
      listener(trueHeading >= 0 ? trueHeading : magHeading),
    );
    return () => subscription.remove();
  },

  /** Starts the location task, or changes its options. Android allows this in the foreground only. */
  startBackgroundUpdates: ({ profile, description }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...PROFILE_OPTIONS[profile],
      activityType: Location.ActivityType.OtherNavigation,
      // The native default on iOS is true, which ends a recording at the first rest.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Headland',
        notificationBody: description,
        notificationColor: colors.recording,
        killServiceOnDestroy: false,
      },
    }),

  async stopBackgroundUpdates() {
    // Location.stopLocationUpdatesAsync is equivalent, but hasStartedLocationUpdatesAsync needs
    // the background permission, which may have been revoked.
    if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK_NAME)) {
      await TaskManager.unregisterTaskAsync(LOCATION_TASK_NAME);
    }
  },
};

export function registerLocationTask({ receiveFixes, reportError }) {
  TaskManager.defineTask(LOCATION_TASK_NAME, ({ data, error }) =>
    error ? reportError(error) : receiveFixes(data.locations.map(normalizeFix)),
  );
}

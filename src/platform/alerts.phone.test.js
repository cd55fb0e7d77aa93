import * as Notifications from 'expo-notifications';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { alerts } from './alerts.js';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const EXPECTED_CHANNEL_CALLS = Platform.select({
  android: [['route-warnings', expect.objectContaining({ importance: 6, enableVibrate: true })]],
  ios: [],
});

beforeEach(jest.clearAllMocks);

test('speech replaces the speech in progress and uses its own audio session', async () => {
  await alerts.speakText('Off route.');

  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(Speech.speak).toHaveBeenCalledWith('Off route.', {
    language: 'en',
    useApplicationAudioSession: false,
  });
});

test('a notification is immediate, has sound, and uses the channel on Android', async () => {
  await alerts.showNotification({ id: 'follow', title: 'Off route', message: '60 m' });

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(EXPECTED_CHANNEL_CALLS);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'follow',
    content: { title: 'Off route', body: '60 m', sound: true },
    trigger: Platform.OS === 'android' ? { channelId: 'route-warnings' } : null,
  });
});

test('the permission request asks for alerts and sound, with a channel on Android', async () => {
  await alerts.requestNotificationPermission();

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(EXPECTED_CHANNEL_CALLS);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test.each([
  [
    { granted: true, canAskAgain: true },
    { isGranted: true, canRequest: false },
  ],
  [
    { granted: false, canAskAgain: true },
    { isGranted: false, canRequest: true },
  ],
  [
    { granted: false, canAskAgain: false },
    { isGranted: false, canRequest: false },
  ],
])('the permission %j reads as %j', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await alerts.getNotificationPermission()).toEqual(expected);
});

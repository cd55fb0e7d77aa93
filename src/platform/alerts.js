import * as Notifications from 'expo-notifications';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const CHANNEL_ID = 'route-warnings';

/** Android takes sound and vibration from the channel, and prompts only once a channel exists. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Route warnings',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: [0, 400, 200, 400],
  });
}

export const alerts = {
  /** Replaces any speech in progress. */
  async speakText(text) {
    await Speech.stop();
    // With its own audio session, iOS lowers other audio while it speaks.
    Speech.speak(text, { language: 'en', useApplicationAudioSession: false });
  },

  stopSpeech: () => Speech.stop(),

  /** Returns `{ isGranted, canRequest }`; `canRequest` is true when a request would prompt. */
  async getNotificationPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return { isGranted: granted, canRequest: !granted && canAskAgain };
  },

  async requestNotificationPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  /** Shows a local notification with sound at once, replacing an earlier one with the same `id`. */
  async showNotification({ id, title, message }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body: message, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
};

/** The alerts interface. `notificationPermission` is 'granted', 'denied' or 'undetermined'. */
export function createFakeAlerts({ createEffect }) {
  const recordNotification = createEffect('showNotification');
  const alerts = {
    notificationPermission: 'granted',
    speakText: createEffect('speakText'),
    stopSpeech: createEffect('stopSpeech'),
    dismissNotification: createEffect('dismissNotification'),
    getNotificationPermission: async () => ({
      isGranted: alerts.notificationPermission === 'granted',
      canRequest: alerts.notificationPermission === 'undetermined',
    }),
    async requestNotificationPermission() {
      if (alerts.notificationPermission === 'undetermined') {
        alerts.notificationPermission = 'granted';
      }
    },
    async showNotification(notification) {
      if (alerts.notificationPermission === 'granted') await recordNotification(notification);
    },
  };
  return alerts;
}

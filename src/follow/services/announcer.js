import { selectIsForeground } from '../../core/deviceSlice.js';
import { selectUnits } from '../../core/settingsSlice.js';
import { describeRouteDirection } from '../describeRouteDirection.js';
import { selectIsMuted, selectSession } from '../followSlice.js';

const NOTIFICATION_ID = 'follow';

/** Announces changes of a Follow status: by vibration and speech on screen, else by notification. */
export function createAnnouncer({ store, platform: { alerts, haptics } }) {
  async function announceEvent({ title, message, spokenText, playHaptic }) {
    const state = store.getState();
    if (!selectIsForeground(state)) {
      await alerts.showNotification({ id: NOTIFICATION_ID, title, message });
      return;
    }
    playHaptic();
    if (!selectIsMuted(state)) await alerts.speakText(spokenText);
  }

  function announceOffRoute(status) {
    const units = selectUnits(store.getState());
    return announceEvent({
      title: 'Off route',
      message: describeRouteDirection(status, units),
      spokenText: `Off route. ${describeRouteDirection(status, units, { isSpoken: true })}.`,
      playHaptic: haptics.playWarning,
    });
  }

  return {
    async announceChange(previousStatus, status) {
      if (status.hasArrived) {
        await announceEvent({
          title: 'You have arrived',
          message: selectSession(store.getState()).name,
          spokenText: 'You have arrived.',
          playHaptic: haptics.playImpact,
        });
      } else if (status.isOffRoute && !previousStatus.isOffRoute) {
        await announceOffRoute(status);
      } else if (previousStatus.isOffRoute && !status.isOffRoute) {
        await alerts.dismissNotification(NOTIFICATION_ID);
        const state = store.getState();
        if (selectIsForeground(state) && !selectIsMuted(state)) {
          await alerts.speakText('Back on route.');
        }
      }
    },

    clearAnnouncements: () =>
      Promise.all([alerts.stopSpeech(), alerts.dismissNotification(NOTIFICATION_ID)]),
  };
}

import pTimeout from 'p-timeout';
import { selectOnlineUserId, selectSessionUserId } from '../../account/accountSlice.js';
import { selectIsForeground } from '../../core/deviceSlice.js';
import { showErrorNotice } from '../../core/noticeSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { selectPosition } from '../../map/location/locationSlice.js';
import {
  adoptRemotePause,
  clearPendingPause,
  confirmSend,
  pauseSharing,
  reportSendFailure,
  selectCircle,
  selectIsDisconnected,
  selectIsSharing,
  selectLastSent,
  selectPendingPauseCircleId,
} from '../circleSlice.js';
import { selectIsCircleDisabled } from '../members.js';
import { isSendDue } from './sendSchedule.js';

const WRITE_TIMEOUT_MS = 5000;
const PAUSE_RETRY_DELAY_MS = 10_000;
const LOCATION_DEMAND = { profile: 'low', description: 'Sharing your location with your circle' };

// A change of any of these can make a position or a pause ready to write.
const WRITE_TRIGGERS = [
  selectOnlineUserId,
  selectPendingPauseCircleId,
  selectIsDisconnected,
  selectIsForeground,
];

const selectMustPause = (state) => selectIsSharing(state) && selectIsCircleDisabled(state);
const selectSharingCircleId = (state) => (selectIsSharing(state) ? selectCircle(state).id : null);

/** Makes the user's share on the server follow `isSharing` and the pending pause in the store. */
export function createSharingController({ store, platform, location, account }, backend) {
  const { battery, clock } = platform;
  const select = (selectValue) => selectValue(store.getState());
  // Replaced whenever sharing starts or stops, which invalidates the writes in flight.
  let sendState = { lastAttemptAtMs: -Infinity };
  let pauseWrite = null;
  let pauseRetryTimer;

  async function writePosition(position, sentAtMs) {
    const initialSendState = sendState;
    const isCurrent = () => sendState === initialSendState;
    const isFirstWrite = select(selectLastSent) === null;
    const wasWritten = await backend.writeShare({
      circleId: select(selectSharingCircleId),
      userId: select(selectSessionUserId),
      position,
      batteryPercent: await battery.getLevelPercent(),
      shouldWrite: (isPausedOnServer) => isCurrent() && (isFirstWrite || !isPausedOnServer),
    });
    if (!isCurrent()) return;
    const { lat, lon } = position;
    store.dispatch(wasWritten ? confirmSend({ lat, lon, sentAtMs }) : adoptRemotePause());
  }

  async function sendPositionIfDue() {
    if (!select(selectIsSharing) || !select(selectOnlineUserId)) return;
    const position = select(selectPosition);
    const nowMs = clock.now();
    if (!isSendDue({ ...sendState, position, nowMs, lastSent: select(selectLastSent) })) return;
    sendState.lastAttemptAtMs = nowMs;
    try {
      await pTimeout(writePosition(position, nowMs), WRITE_TIMEOUT_MS);
    } catch (error) {
      console.warn('Sending the position failed', error);
      store.dispatch(reportSendFailure());
    }
  }

  async function writePause(circleId) {
    const userId = select(selectSessionUserId);
    const initialSendState = sendState;
    const isCurrent = () => sendState === initialSendState;
    await backend.writeShare({
      circleId,
      userId,
      position: null,
      batteryPercent: await battery.getLevelPercent(),
      shouldWrite: isCurrent,
    });
    if (isCurrent()) store.dispatch(clearPendingPause(userId));
  }

  function sendPendingPause() {
    const circleId = select(selectPendingPauseCircleId);
    if (pauseWrite || !circleId || !select(selectOnlineUserId)) return pauseWrite;
    clearTimeout(pauseRetryTimer);
    pauseWrite = pTimeout(writePause(circleId), WRITE_TIMEOUT_MS)
      .catch((error) => console.warn('Writing the pause failed', error))
      .then(() => {
        pauseWrite = null;
        if (select(selectPendingPauseCircleId)) {
          pauseRetryTimer = setTimeout(sendPendingPause, PAUSE_RETRY_DELAY_MS);
        }
      });
    return pauseWrite;
  }

  const synchronizeShare = () => Promise.all([sendPendingPause(), sendPositionIfDue()]);

  function applySharing() {
    sendState = { lastAttemptAtMs: -Infinity };
    location.setDemand('circle', select(selectIsSharing) ? LOCATION_DEMAND : null);
    synchronizeShare();
  }

  function pauseIfDisabled() {
    if (select(selectMustPause)) store.dispatch(pauseSharing());
  }

  async function pauseBeforeSignOut() {
    if (select(selectIsSharing)) store.dispatch(pauseSharing());
    await sendPendingPause();
    if (select(selectPendingPauseCircleId)) {
      store.dispatch(
        showErrorNotice(
          'Sharing has stopped. Your circle sees your last position until you sign in again online.',
        ),
      );
    }
  }

  return {
    start() {
      pauseIfDisabled();
      observeStore(store, selectMustPause, pauseIfDisabled);
      observeStore(store, selectSharingCircleId, applySharing);
      for (const selectValue of WRITE_TRIGGERS) observeStore(store, selectValue, synchronizeShare);
      location.addFixListener(synchronizeShare);
      account.addSignOutHandler(pauseBeforeSignOut);
      account.addDeletionHandler((userId) => store.dispatch(clearPendingPause(userId)));
      applySharing();
    },
  };
}

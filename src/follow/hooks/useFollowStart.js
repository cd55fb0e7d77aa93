import { useState } from 'react';
import { showErrorNotice } from '../../core/noticeSlice.js';
import { getBounds } from '../../geo/bounds.js';
import { getDistanceM, getLineLengthM } from '../../geo/distance.js';
import { selectPosition, setBlockedPurpose } from '../../map/location/locationSlice.js';
import { useLocationRequest } from '../../map/location/useLocationRequest.js';
import { centerOnUser, setIsFollowingUser } from '../../map/mapSlice.js';
import { showOnMap } from '../../map/showOnMap.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAction } from '../../ui/useAction.js';

const MIN_LENGTH_M = 20;
const NEARBY_DISTANCE_M = 1000;
const GUIDANCE_ZOOM = 14;

/** Centres the map on a user who is near the line, and otherwise shows the whole line. */
function showLine(runtime, points) {
  const { store } = runtime;
  const position = selectPosition(store.getState());
  if (position && points.some((point) => getDistanceM(point, position) <= NEARBY_DISTANCE_M)) {
    showOnMap(runtime);
    store.dispatch(setIsFollowingUser(true));
    const center = { lat: position.lat, lon: position.lon };
    store.dispatch(centerOnUser({ center, zoom: GUIDANCE_ZOOM }));
  } else {
    showOnMap(runtime, { target: { bounds: getBounds(points) } });
  }
}

/**
 * `startFollowing({ name, points, activity? })` asks for location and notifications, starts Follow
 * and shows the map. Render `permissionSheets`.
 */
export function useFollowStart() {
  const runtime = useRuntime();
  const { store, follow } = runtime;
  const { alerts, haptics } = runtime.platform;
  const [prompt, setPrompt] = useState(null);
  const { requestLocation, permissionSheet } = useLocationRequest({
    reason: 'Headland uses your location to show your progress and warn you when you go off route.',
    backgroundReason: 'Headland can warn you off route while your phone is in your pocket.',
  });

  async function offerNotifications() {
    if (!(await alerts.getNotificationPermission()).canRequest) return;
    const isAccepted = await new Promise((resolve) => setPrompt({ resolve }));
    setPrompt(null);
    if (isAccepted) await alerts.requestNotificationPermission();
  }

  const [startFollowing, isStarting] = useAction(async (line) => {
    if (getLineLengthM(line.points) < MIN_LENGTH_M) {
      store.dispatch(showErrorNotice('Too short to follow'));
      return;
    }
    if (!(await requestLocation())) {
      store.dispatch(setBlockedPurpose('to follow a route'));
      showOnMap(runtime, { target: { bounds: getBounds(line.points) } });
      return;
    }
    await offerNotifications();
    await follow.startFollowing(line);
    haptics.playImpact();
    showLine(runtime, line.points);
  }, 'Follow could not start. Free some space on this phone and try again.');

  const permissionSheets = (
    <>
      {permissionSheet}
      {prompt && (
        <ConfirmSheet
          variant="primary"
          title="Hear warnings with the screen off"
          message="When you leave the route, Headland sends a notification with sound. On the next screen, allow notifications."
          confirmLabel="Continue"
          cancelLabel="Not now"
          onConfirm={() => prompt.resolve(true)}
          onClose={() => prompt.resolve(false)}
        />
      )}
    </>
  );
  return { startFollowing, isStarting, permissionSheets };
}

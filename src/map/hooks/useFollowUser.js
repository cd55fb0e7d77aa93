import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { observeStore } from '../../core/observeStore.js';
import { getDistanceM } from '../../geo/distance.js';
import { getMetresPerPixel } from '../../geo/mercator.js';
import { selectPosition } from '../location/locationSlice.js';
import { centerOnUser, selectCamera, selectIsFollowingUser } from '../mapSlice.js';

const MIN_FOLLOW_ZOOM = 10;
const DEFAULT_FOLLOW_ZOOM = 13;
// Smaller movements would keep the map rendering while the user stands still.
const MIN_MOVEMENT_PX = 12;

const selectFollowedPosition = (state) =>
  selectIsFollowingUser(state) ? selectPosition(state) : null;

/** Centres the main map on the user's position while it is in follow mode. */
export function useFollowUser() {
  const store = useStore();
  useEffect(() => {
    function centerCamera(position) {
      if (!position) return;
      const { center, zoom } = selectCamera(store.getState());
      const movementPx = getDistanceM(center, position) / getMetresPerPixel(center.lat, zoom);
      const isZoomedOut = zoom < MIN_FOLLOW_ZOOM;
      if (movementPx < MIN_MOVEMENT_PX && !isZoomedOut) return;
      const target = { center: { lat: position.lat, lon: position.lon } };
      store.dispatch(centerOnUser(isZoomedOut ? { ...target, zoom: DEFAULT_FOLLOW_ZOOM } : target));
    }
    centerCamera(selectFollowedPosition(store.getState()));
    return observeStore(store, selectFollowedPosition, centerCamera);
  }, [store]);
}

import { showOnMap } from '../map/showOnMap.js';
import { setShowsAvatars } from './circleSlice.js';

/** Opens the main map at `target`, with the avatars turned on. */
export function showMembersOnMap(runtime, target) {
  runtime.store.dispatch(setShowsAvatars(true));
  // The camera moves only for a new target object.
  showOnMap(runtime, { target: { ...target } });
}

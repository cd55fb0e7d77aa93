import { observeStore } from '../core/observeStore.js';
import { GUEST_OWNER_ID, selectOwnerId } from './accountSlice.js';

/** Calls `listener(userId)` after a session ends, whether by sign-out, expiry or deletion. */
export function observeSignOut(store, listener) {
  observeStore(store, selectOwnerId, (ownerId, previousOwnerId) => {
    if (previousOwnerId !== GUEST_OWNER_ID) listener(previousOwnerId);
  });
}

import { showNotice } from '../../core/noticeSlice.js';
import { selectUnerasedUserId, setUnerasedUserId } from '../accountSlice.js';

/** Erases a deleted account's data on this device. The request is stored until it has completed. */
export function createDeviceEraser(store) {
  const handlers = [];

  async function eraseUserData(userId) {
    store.dispatch(setUnerasedUserId(userId));
    await Promise.all(handlers.map((handler) => handler(userId)));
    store.dispatch(setUnerasedUserId(null));
    store.dispatch(showNotice('Your account was deleted'));
  }

  return {
    eraseUserData,

    addHandler(handler) {
      handlers.push(handler);
    },

    async resumeErasure() {
      const userId = selectUnerasedUserId(store.getState());
      if (userId) await eraseUserData(userId);
    },
  };
}

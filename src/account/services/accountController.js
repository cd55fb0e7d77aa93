import { onAuthStateChanged, signOut } from 'firebase/auth';
import { setUser } from '../accountSlice.js';

export function createAccountController({ firebase, store }) {
  const signOutHandlers = [];
  return {
    start() {
      if (!firebase) return;
      onAuthStateChanged(firebase.auth, (user) => {
        store.dispatch(
          setUser(user && { uid: user.uid, email: user.email, displayName: user.displayName }),
        );
      });
    },
    /** `handler` runs, and is awaited, while the user is still signed in. */
    addSignOutHandler(handler) {
      signOutHandlers.push(handler);
    },
    async signOut() {
      await Promise.all(signOutHandlers.map((handler) => handler()));
      await signOut(firebase.auth);
    },
  };
}

import { disableNetwork, enableNetwork } from 'firebase/firestore';

/**
 * Restarts the streams of `firestore` when `network` comes back. On React Native the SDK receives
 * no connectivity events, so its listeners would stay stale until a backoff of up to 90 s ends.
 * Call this before createRuntime, so that the restart precedes the features' first requests.
 */
export function registerFirestoreReconnection(firestore, network) {
  let wasOffline = false;

  function handleNetworkChange(isOnline) {
    if (isOnline && wasOffline) {
      // The SDK runs both in the order of the calls.
      Promise.all([disableNetwork(firestore), enableNetwork(firestore)]).catch((error) =>
        console.warn('Restarting the Firestore streams failed', error),
      );
    }
    wasOffline = !isOnline;
  }

  network.subscribe(handleNetworkChange);
  network.getIsOnline().then(handleNetworkChange, console.warn);
}

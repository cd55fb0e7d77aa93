import { disableNetwork, enableNetwork } from 'firebase/firestore';

/** Makes every request of the page fail while the fake `network` is offline. */
export function installNetworkSwitch({ network, isOnline: isInitiallyOnline, firebase }) {
  let isOnline = isInitiallyOnline;
  const isBlocked = (url) =>
    !isOnline && /^http/.test(url) && !String(url).startsWith(window.location.origin);

  const sendFetch = window.fetch.bind(window);
  window.fetch = (resource, init) =>
    isBlocked(resource.url ?? resource)
      ? Promise.reject(new TypeError('Network request failed'))
      : sendFetch(resource, init);

  window.XMLHttpRequest = class extends window.XMLHttpRequest {
    open(method, url, ...rest) {
      this.isBlocked = isBlocked(url);
      super.open(method, this.isBlocked ? 'data:,' : url, ...rest);
    }

    send(body) {
      super.send(body);
      if (this.isBlocked) queueMicrotask(() => this.abort());
    }
  };

  // Firestore's open streams outlive the switch, so they are closed through the SDK.
  if (firebase && !isOnline) disableNetwork(firebase.firestore);
  network.subscribe((value) => {
    isOnline = value;
    if (firebase) (isOnline ? enableNetwork : disableNetwork)(firebase.firestore);
  });
}

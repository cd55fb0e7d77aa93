import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { App } from '../../src/app/App.js';
import { createRuntime } from '../../src/app/createRuntime.js';
import { createFirebase } from '../../src/core/firebase.js';
import { createHttpRequester } from '../../src/core/requestHttp.js';
import { createFakeServices } from '../../test/fakes/fakeServices.js';
import { FIREBASE_OPTIONS } from '../firebaseProject.js';
import { island } from '../island.js';
import { DevShell } from '../panel/DevShell.js';
import { createTileSources } from '../tileSources.js';
import { createBrowserPlatform } from './browserPlatform.js';
import { createDevControls, readStoredDevice } from './devControls.js';
import { installNetworkSwitch } from './networkSwitch.js';

const { tileServerUrl, emulators } = JSON.parse(process.env.EXPO_PUBLIC_DEV_SERVERS);
const storedDevice = readStoredDevice();
const platform = createBrowserPlatform(storedDevice);
const firebase =
  emulators &&
  createFirebase({ options: FIREBASE_OPTIONS, persistence: browserLocalPersistence, emulators });
installNetworkSwitch({
  network: platform.network,
  isOnline: !storedDevice.controls.isOffline,
  firebase,
});

const runtime = createRuntime({
  platform,
  firebase,
  // A browser does not let a page set User-Agent without a preflight request.
  requestHttp: createHttpRequester({ fetch: (url, { headers, ...init }) => fetch(url, init) }),
  tileSources: createTileSources(tileServerUrl),
  services: createFakeServices({ island, platform, tileServerUrl }),
});
platform.location.registerTask(runtime.location);

// The dev panel and the acceptance tests use the same controls.
window.devControls = createDevControls(runtime, storedDevice);

registerRootComponent(() => (
  <DevShell controls={window.devControls}>
    <App runtime={runtime} />
  </DevShell>
));

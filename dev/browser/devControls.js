import { signInWithEmailAndPassword } from 'firebase/auth';
import { createEmitter } from '../../test/fakes/createEmitter.js';
import { createGpsSimulator } from '../gpsSimulator.js';
import { island } from '../island.js';
import { TEST_PASSWORD } from '../testLogins.js';
import { getPermission } from './browserPlatform.js';

const STORAGE_KEY = 'devDevice';
const MAX_BATCH_SIZE = 300;

const DEFAULT_CONTROLS = {
  path: 'trail',
  timeScale: 1,
  isStill: false,
  isOffRoute: false,
  hasWeakSignal: false,
  permissionLevel: 'always',
  isApproximate: false,
  areServicesOff: false,
  isOffline: false,
  regionUnits: 'metric',
};

/** Returns the simulated phone's state, which survives a reload as a phone survives a process. */
export function readStoredDevice() {
  const stored = JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};
  return { ...stored, controls: { ...DEFAULT_CONTROLS, ...stored.controls, isBackground: false } };
}

export function createDevControls(runtime, storedDevice) {
  const { appState, clock, location, network } = runtime.platform;
  const simulator = createGpsSimulator(island, storedDevice.progress);
  const changes = createEmitter();
  let controls = storedDevice.controls;

  function storeDevice() {
    // A system prompt can change the level, so it is read back from the fake.
    if (controls.permissionLevel !== location.permission.level) {
      controls = { ...controls, permissionLevel: location.permission.level };
      changes.emit();
    }
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ controls, clockOffsetMs: clock.offsetMs, progress: simulator.progress }),
    );
  }

  async function deliverFixes(fixes) {
    const { heading, speed } = fixes.at(-1).coords;
    if (speed > 0.5) location.deliverHeading(heading);
    storeDevice();
    await location.deliverFixes(fixes);
  }

  /** Moves the clock forward, with one fix per second. */
  async function skipSeconds(durationS) {
    for (let remainingS = durationS; remainingS > 0; remainingS -= MAX_BATCH_SIZE) {
      const fixes = Array.from({ length: Math.min(remainingS, MAX_BATCH_SIZE) }, () => {
        clock.advanceTime(1000);
        return simulator.createNextFix(clock.now(), controls);
      });
      await deliverFixes(fixes);
    }
  }

  async function setControls(values) {
    controls = { ...controls, permissionLevel: location.permission.level, ...values };
    location.permission = getPermission(controls);
    if ('path' in values) Object.assign(simulator.progress, { travelledM: 0, offRouteM: 0 });
    storeDevice();
    changes.emit();
    if ('isOffline' in values) await network.setIsOnline(!controls.isOffline);
    if ('isBackground' in values) await appState.setIsForeground(!controls.isBackground);
    await runtime.location.refreshPermission();
  }

  setInterval(async () => {
    await deliverFixes([simulator.createNextFix(clock.now(), controls)]);
    await skipSeconds(controls.timeScale - 1);
  }, 1000);

  return {
    runtime,
    getControls: () => controls,
    subscribe: changes.subscribe,
    setControls,
    skipSeconds,
    restartProcess: () => window.location.reload(),
    async signIn(email) {
      await signInWithEmailAndPassword(runtime.firebase.auth, email, TEST_PASSWORD);
    },
  };
}

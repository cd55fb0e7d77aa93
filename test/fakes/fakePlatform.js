import { createEmitter } from './createEmitter.js';
import { createFakeAlerts } from './fakeAlerts.js';
import { createFakeBattery } from './fakeBattery.js';
import { createFakeBluetooth } from './fakeBluetooth.js';
import { createFakeDocumentPicker } from './fakeDocumentPicker.js';
import { createFakeLocation } from './fakeLocation.js';
import { createFakePhotoPicker } from './fakePhotoPicker.js';
import { createFakeFiles, createFakeKeyValue } from './fakeStorage.js';
import { createFakeWidgets } from './fakeWidgets.js';

/** `readBaseTimeMs` is a constant in tests and Date.now in the browser. */
export function createFakeClock(readBaseTimeMs, offsetMs = 0) {
  const clock = {
    offsetMs,
    now: () => readBaseTimeMs() + clock.offsetMs,
    advanceTime(durationMs) {
      clock.offsetMs += durationMs;
    },
  };
  return clock;
}

function createFlag(initialValue) {
  const { subscribe, emit } = createEmitter();
  let currentValue = initialValue;
  return {
    subscribe,
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      return emit(value);
    },
  };
}

function createFakeBackButton() {
  let listeners = [];
  return {
    subscribe(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    pressButton: () => listeners.at(-1)?.(),
  };
}

/**
 * Returns a fake of every device interface except the components. Calls whose only effect is
 * outside the app are appended to `platform.effects` as `{ type, value }`.
 */
export function createFakePlatform({
  backend,
  clock,
  permission,
  isOnline = true,
  isForeground = true,
  regionUnits = 'metric',
  initialUrl = null,
}) {
  const foreground = createFlag(isForeground);
  const online = createFlag(isOnline);
  const urls = createEmitter();
  const effects = [];
  const createEffect = (type) => async (value) => void effects.push({ type, value });

  const appState = {
    getIsForeground: foreground.getValue,
    setIsForeground: foreground.setValue,
    subscribe: foreground.subscribe,
  };
  const context = { appState, clock, createEffect };
  return {
    effects,
    alerts: createFakeAlerts(context),
    appState,
    backButton: createFakeBackButton(),
    battery: createFakeBattery(context),
    bluetooth: createFakeBluetooth(context),
    clipboard: { copyText: createEffect('copyText') },
    clock,
    createId: () => crypto.randomUUID(),
    device: { appVersion: '1.0.0', regionUnits, userAgent: 'Headland/dev' },
    documentPicker: createFakeDocumentPicker(context),
    files: createFakeFiles(backend),
    haptics: { playImpact: createEffect('playImpact'), playWarning: createEffect('playWarning') },
    keyValue: createFakeKeyValue(backend),
    links: {
      getInitialUrl: async () => initialUrl,
      subscribe: urls.subscribe,
      deliverUrl: urls.emit,
      openUrl: createEffect('openUrl'),
      openSettings: createEffect('openSettings'),
    },
    location: createFakeLocation({ appState, permission }),
    network: {
      getIsOnline: async () => online.getValue(),
      setIsOnline: online.setValue,
      subscribe: online.subscribe,
    },
    photoPicker: createFakePhotoPicker(context),
    sharing: { shareFile: createEffect('shareFile'), shareText: createEffect('shareText') },
    splashScreen: { hide() {} },
    widgets: createFakeWidgets(context),
  };
}

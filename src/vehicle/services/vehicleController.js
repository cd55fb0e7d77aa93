import pLimit from 'p-limit';
import { runAbortable, waitForDelay, waitForPromise } from '../../core/abortable.js';
import { selectIsForeground } from '../../core/deviceSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { createElm327Client } from '../elm327/createElm327Client.js';
import {
  addScannedDevice,
  beginOperation,
  beginRetry,
  MAX_RETRY_COUNT,
  selectActiveDevice,
  selectRememberedAdapter,
  selectStatus,
  setRememberedAdapter,
  setStatus,
  setSupportedKeys,
} from '../vehicleSlice.js';
import { connectAdapter, NotAnAdapterError } from './connectAdapter.js';
import { createReadingStore } from './createReadingStore.js';
import { pollVehicle } from './pollVehicle.js';

const SCAN_DURATION_MS = 10_000;
const RETRY_DELAY_MS = 2000;

// An operation receives `{ store, bluetooth, readings, signal, dispatch }` and resolves to its final
// status. Its `dispatch` does nothing once `signal` is aborted.

async function waitForForeground(store, signal) {
  if (selectIsForeground(store.getState())) return;
  await runAbortable(signal, (resolve) => observeStore(store, selectIsForeground, resolve));
}

/** Shows why the radio is unusable until it is on, and then restores the status. */
async function waitForRadio({ store, bluetooth, signal, dispatch }) {
  const status = selectStatus(store.getState());
  await runAbortable(signal, (resolve) =>
    bluetooth.subscribeToRadio((state) =>
      state === 'on' ? resolve() : dispatch(setStatus(state)),
    ),
  );
  dispatch(setStatus(status));
}

async function scanForDevices(context) {
  const { bluetooth, signal, dispatch } = context;
  const permission = await waitForPromise(bluetooth.requestPermission({ isScan: true }), signal);
  if (permission !== 'granted') return permission;
  await waitForRadio(context);
  return runAbortable(signal, (resolve) => {
    const stopScan = bluetooth.startScan({
      onDevice: (device) => dispatch(addScannedDevice(device)),
      onProblem: resolve,
    });
    const timer = setTimeout(() => resolve('scanned'), SCAN_DURATION_MS);
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  });
}

/** Runs one connection until it fails. `onEstablished` is called once the adapter proves usable. */
function runConnection(context, { id, name }, onEstablished) {
  const { store, bluetooth, readings, dispatch } = context;
  const rememberedAdapter = selectRememberedAdapter(store.getState());
  const device = rememberedAdapter?.id === id ? rememberedAdapter : { id };
  return connectAdapter({ bluetooth, device, signal: context.signal }, (session) => {
    dispatch(setRememberedAdapter({ id, name, portId: session.portId }));
    return pollVehicle({
      client: createElm327Client(session.channel),
      signal: session.signal,
      waitForForeground: (signal) => waitForForeground(store, signal),
      onKeys: (keys) => dispatch(setSupportedKeys(keys)),
      onValue: readings.addValue,
      onStatus(status) {
        if (status !== 'detecting') onEstablished();
        dispatch(setStatus(status));
      },
    });
  });
}

async function maintainConnection(context, device) {
  const { store, bluetooth, signal, dispatch } = context;
  const permission = await waitForPromise(bluetooth.requestPermission({ isScan: false }), signal);
  if (permission !== 'granted') return permission;
  let retryNumber = 0;
  const resetRetries = () => (retryNumber = 0);
  while (true) {
    await waitForRadio(context);
    try {
      await runConnection(context, device, resetRetries);
    } catch (error) {
      if (signal.aborted) throw error;
      console.warn(`OBD2 connection ended at retryNumber ${retryNumber}`, error);
      if (error instanceof NotAnAdapterError) return 'notAnAdapter';
    }
    if (retryNumber === MAX_RETRY_COUNT) return 'disconnected';
    retryNumber += 1;
    dispatch(beginRetry(retryNumber));
    await waitForDelay(RETRY_DELAY_MS, signal);
    await waitForForeground(store, signal);
  }
}

/** Owns the scan and the connection. Bluetooth is not touched until the user asks for either. */
export function createVehicleController({ store, platform: { bluetooth, clock } }) {
  const readings = createReadingStore(clock);
  // An operation starts only after the previous one has released the radio.
  const enqueueOperation = pLimit(1);
  let abortController = null;

  function replaceOperation(initialState) {
    abortController?.abort();
    abortController = new AbortController();
    store.dispatch(beginOperation(initialState));
    return abortController.signal;
  }

  function startOperation(initialState, failureStatus, runOperation) {
    const signal = replaceOperation(initialState);
    const dispatch = (action) => signal.aborted || store.dispatch(action);
    enqueueOperation(async () => {
      if (signal.aborted) return;
      try {
        dispatch(setStatus(await runOperation({ store, bluetooth, readings, signal, dispatch })));
      } catch (error) {
        if (signal.aborted) return;
        console.warn(`Vehicle operation "${initialState.status}" failed`, error);
        dispatch(setStatus(failureStatus));
      }
    });
  }

  function startScan() {
    startOperation({ status: 'scanning' }, 'scanFailed', scanForDevices);
  }

  function connectDevice(device) {
    if (selectRememberedAdapter(store.getState())?.id === device.id) readings.clearValues();
    else readings.clearHistory();
    startOperation({ status: 'connecting', device }, 'disconnected', (context) =>
      maintainConnection(context, device),
    );
  }

  return {
    readings,
    startScan,
    connectDevice,

    start() {
      const selectIsLive = (state) =>
        selectStatus(state) === 'connected' && selectIsForeground(state);
      observeStore(store, selectIsLive, readings.clearValues);
    },

    /** Connects to the remembered adapter, unless the user has already acted in this run. */
    resumeConnection() {
      const adapter = selectRememberedAdapter(store.getState());
      if (adapter && selectStatus(store.getState()) === 'idle') connectDevice(adapter);
    },

    retryOperation() {
      const device = selectActiveDevice(store.getState());
      if (device) connectDevice(device);
      else startScan();
    },

    stopOperation() {
      replaceOperation({ status: 'stopped' });
    },

    forgetAdapter() {
      replaceOperation({ status: 'stopped' });
      store.dispatch(setRememberedAdapter(null));
      readings.clearHistory();
    },
  };
}

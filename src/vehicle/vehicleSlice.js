import { createSlice } from '@reduxjs/toolkit';
import { READINGS } from './readings.js';

export const MAX_STRIP_READING_COUNT = 4;
export const MAX_RETRY_COUNT = 3;
const MAX_OTHER_DEVICE_COUNT = 30;
const ADAPTER_NAME_PATTERN = /OBD|ELM|V-?LINK|VGATE|VEEPEAK/i;

/** The statuses are described in docs/vehicle.md. */
export const vehicleSlice = createSlice({
  name: 'vehicle',
  initialState: {
    status: 'idle',
    retryNumber: 0,
    // The `{ id, name, portId }` of the last adapter that answered.
    rememberedAdapter: null,
    // The device of the current or failed connection.
    activeDevice: null,
    scannedDevices: [],
    supportedKeys: Object.keys(READINGS),
    stripKeys: ['rpm', 'speedKmh', 'coolantC'],
  },
  reducers: {
    beginOperation(state, { payload: { status, device = null } }) {
      state.status = status;
      state.activeDevice = device;
      state.scannedDevices = [];
      state.supportedKeys = Object.keys(READINGS);
    },
    setStatus(state, { payload }) {
      state.status = payload;
    },
    beginRetry(state, { payload: retryNumber }) {
      state.status = 'reconnecting';
      state.retryNumber = retryNumber;
    },
    addScannedDevice({ scannedDevices }, { payload: { id, name } }) {
      if (!name || scannedDevices.some((device) => device.id === id)) return;
      const isLikelyAdapter = ADAPTER_NAME_PATTERN.test(name);
      if (isLikelyAdapter || scannedDevices.length < MAX_OTHER_DEVICE_COUNT) {
        scannedDevices.push({ id, name, isLikelyAdapter });
      }
    },
    setRememberedAdapter(state, { payload }) {
      state.rememberedAdapter = payload;
    },
    setSupportedKeys(state, { payload }) {
      state.supportedKeys = payload;
    },
    toggleStripKey(state, { payload: toggledKey }) {
      const stripKeys = Object.keys(READINGS).filter(
        (key) => state.stripKeys.includes(key) !== (key === toggledKey),
      );
      if (stripKeys.length <= MAX_STRIP_READING_COUNT) state.stripKeys = stripKeys;
    },
  },
  selectors: {
    selectStatus: (state) => state.status,
    selectRetryNumber: (state) => state.retryNumber,
    selectRememberedAdapter: (state) => state.rememberedAdapter,
    selectActiveDevice: (state) => state.activeDevice,
    selectScannedDevices: (state) => state.scannedDevices,
    selectSupportedKeys: (state) => state.supportedKeys,
    selectStripKeys: (state) => state.stripKeys,
  },
});

export const {
  beginOperation,
  setStatus,
  beginRetry,
  addScannedDevice,
  setRememberedAdapter,
  setSupportedKeys,
  toggleStripKey,
} = vehicleSlice.actions;

export const {
  selectStatus,
  selectRetryNumber,
  selectRememberedAdapter,
  selectActiveDevice,
  selectScannedDevices,
  selectSupportedKeys,
  selectStripKeys,
} = vehicleSlice.selectors;

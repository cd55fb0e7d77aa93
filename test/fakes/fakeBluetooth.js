import { createEmitter } from './createEmitter.js';
import { createFakeElm327, DEFAULT_ECUS } from './fakeElm327.js';

const SCAN_DELAY_MS = 600;
const CONNECT_DELAY_MS = 500;

export const FAKE_ADAPTER = { id: 'adapter', name: 'OBDLink CX' };
export const FAKE_SPEAKER = { id: 'speaker', name: 'Camp speaker' };

const expandUuid = (shortUuid) => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

/** Returns a notifying and a writable characteristic. */
function createPort([serviceUuid, notifyUuid, writeUuid], { subscribe, receiveBytes }) {
  const describe = (uuid) => ({ serviceUuid: expandUuid(serviceUuid), uuid: expandUuid(uuid) });
  return [
    {
      ...describe(notifyUuid),
      canNotify: true,
      canWrite: false,
      subscribe: ({ onBytes }) => subscribe(onBytes),
    },
    {
      ...describe(writeUuid),
      canNotify: false,
      canWrite: true,
      write: async (bytes) => receiveBytes(bytes),
    },
  ];
}

/**
 * A radio with an OBD2 adapter and a speaker in range. `setState` changes the simulation, and
 * `state.commands` lists what the adapter received.
 */
export function createFakeBluetooth({ clock }) {
  const state = {
    permission: 'granted',
    radio: 'on',
    isPluggedIn: true,
    isIgnitionOn: true,
    responseDelayMs: 100,
    ecus: DEFAULT_ECUS,
    portUuids: ['fff0', 'fff1', 'fff2'],
    commands: [],
    connectCount: 0,
  };
  const radioChanges = createEmitter();
  const disconnections = createEmitter();
  let adapter = null;
  let connectTimer = null;

  const isAdapterReachable = () => state.isPluggedIn && state.radio === 'on';

  function dropConnection() {
    if (!adapter) return;
    adapter.powerOff();
    adapter = null;
    disconnections.emit();
  }

  function openAdapter() {
    const notifications = createEmitter();
    adapter = createFakeElm327({ clock, state, onBytes: notifications.emit });
    const silentPort = { subscribe: createEmitter().subscribe, receiveBytes() {} };
    return [
      ...createPort(['fef5', 'aa01', 'aa02'], silentPort),
      ...createPort(state.portUuids, { ...notifications, receiveBytes: adapter.receiveBytes }),
    ];
  }

  return {
    state,
    getIsConnected: () => adapter !== null,
    setState(changes) {
      Object.assign(state, changes);
      if (!isAdapterReachable()) dropConnection();
      if ('radio' in changes) radioChanges.emit(state.radio);
    },

    requestPermission: async () => state.permission,

    subscribeToRadio(listener) {
      listener(state.radio);
      return radioChanges.subscribe(listener);
    },

    startScan({ onDevice }) {
      const timer = setInterval(() => {
        onDevice({ id: 'beacon', name: null });
        onDevice(FAKE_SPEAKER);
        if (isAdapterReachable()) onDevice(FAKE_ADAPTER);
      }, SCAN_DELAY_MS);
      return () => clearInterval(timer);
    },

    async connect(deviceId) {
      state.connectCount += 1;
      await new Promise((resolve) => (connectTimer = setTimeout(resolve, CONNECT_DELAY_MS)));
      if (deviceId === FAKE_SPEAKER.id) return [];
      if (!isAdapterReachable()) throw new Error(`deviceId ${deviceId} is unreachable`);
      return openAdapter();
    },

    subscribeToDisconnection: (_deviceId, listener) => disconnections.subscribe(listener),

    async disconnect() {
      clearTimeout(connectTimer);
      dropConnection();
    },
  };
}

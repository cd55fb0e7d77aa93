import { NativeModules, TurboModuleRegistry } from 'react-native';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** The native methods that start-up and recording depend on; jest-expo supplies the others. */
function createExpoOverrides() {
  return {
    ExpoCrypto: { randomUUID: () => 'track-id' },
    ExpoLocalization: { getLocales: () => [{ measurementSystem: 'us' }] },
    ExpoLocation: {
      getForegroundPermissionsAsync: async () => GRANTED,
      getBackgroundPermissionsAsync: async () => GRANTED,
      hasServicesEnabledAsync: async () => true,
      startLocationUpdatesAsync: jest.fn(async () => {}),
    },
    ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: false }) },
    ExpoNotificationChannelManager: {},
    ExpoNotificationChannelGroupManager: {},
    ExpoTaskManager: {
      // Marks a module that is its own event emitter.
      __expo_module_name__: 'ExpoTaskManager',
      EVENT_NAME: 'TaskManager.executeTask',
      isTaskRegisteredAsync: async () => false,
      notifyTaskFinishedAsync: jest.fn(async () => {}),
    },
    ExpoWidgets: {
      Widget: class {
        updateTimeline() {}
      },
    },
    ExponentConstants: { manifest: { version: '1.0.0', scheme: 'headland' } },
  };
}

function mockExpoModules() {
  const core = require('expo-modules-core');
  const { requireNativeModule, requireOptionalNativeModule } = core;
  const modules = Object.fromEntries(
    Object.entries(createExpoOverrides()).map(([name, methods]) => [
      name,
      Object.assign(new core.NativeModule(), requireOptionalNativeModule(name), methods, {
        // jest-expo's stub would hide the working event emitter.
        addListener: core.NativeModule.prototype.addListener,
      }),
    ]),
  );
  core.requireNativeModule = (name) => {
    if (name === 'ExpoGo') throw new Error('A release build has no ExpoGo module');
    return modules[name] ?? requireNativeModule(name);
  };
  core.requireOptionalNativeModule = (name) => modules[name] ?? requireOptionalNativeModule(name);
  return modules;
}

function mockTurboModules() {
  const nativeModule = {
    addHeader: jest.fn(),
    setConnected() {},
    onLog: () => ({ remove() {} }),
    getWidgetInfo: async () => [],
  };
  NativeModules.AndroidWidget = nativeModule;
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) => (name.startsWith('MLRN') ? nativeModule : getEnforcing(name)));
  return nativeModule;
}

/** Replaces only native code. Every library's JavaScript stays real. */
export function mockNativeModules() {
  return { ...mockExpoModules(), turboModule: mockTurboModules() };
}

import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as Network from 'expo-network';
import { AppState, BackHandler } from 'react-native';

// Each `subscribe` returns the function that ends the subscription.
const createUnsubscribe = (subscription) => () => subscription.remove();

export function describeDevice(operatorContact) {
  const appVersion = Constants.expoConfig.version;
  return {
    appVersion,
    regionUnits: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
    userAgent: `Headland/${appVersion}${operatorContact ? ` (${operatorContact})` : ''}`,
  };
}

// iOS reports 'inactive' behind a system prompt and in the app switcher, where GPS still runs.
const isForegroundState = (state) => state === 'active' || state === 'inactive';

export const appState = {
  getIsForeground: () => isForegroundState(AppState.currentState),
  subscribe: (listener) =>
    createUnsubscribe(
      AppState.addEventListener('change', (state) => listener(isForegroundState(state))),
    ),
};

const isOnlineState = (state) => Boolean(state.isConnected) && state.isInternetReachable !== false;

export const network = {
  getIsOnline: async () => isOnlineState(await Network.getNetworkStateAsync()),
  subscribe: (listener) =>
    createUnsubscribe(Network.addNetworkStateListener((state) => listener(isOnlineState(state)))),
};

export const links = {
  getInitialUrl: Linking.getInitialURL,
  subscribe: (listener) =>
    createUnsubscribe(Linking.addEventListener('url', ({ url }) => listener(url))),
  openUrl: Linking.openURL,
  openSettings: Linking.openSettings,
};

/** Only the most recent subscriber receives a press. */
export const backButton = {
  subscribe: (listener) =>
    createUnsubscribe(
      BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      }),
    ),
};

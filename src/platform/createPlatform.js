import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { alerts } from './alerts.js';
import { battery } from './battery.js';
import { bluetooth } from './bluetooth.js';
import { appState, backButton, describeDevice, links, network } from './device.js';
import { documentPicker } from './documentPicker.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { location } from './location.js';
import { configureMapRequests, MapMarker, MapSource, MapView } from './map.js';
import { photoPicker } from './photoPicker.js';
import { sharing } from './sharing.js';
import { widgets } from './widgets.js';

/** Returns the phone's implementation of every device interface. */
export function createPlatform({ operatorContact }) {
  const device = describeDevice(operatorContact);
  configureMapRequests(device.userAgent);
  SplashScreen.preventAutoHideAsync().catch(console.warn);
  return {
    MapView,
    MapSource,
    MapMarker,
    SafeAreaProvider,
    alerts,
    appState,
    backButton,
    battery,
    bluetooth,
    clipboard: { copyText: Clipboard.setStringAsync },
    clock: { now: Date.now },
    createId: randomUUID,
    device,
    documentPicker,
    files,
    haptics,
    keyValue: AsyncStorage,
    links,
    location,
    network,
    photoPicker,
    sharing,
    splashScreen: { hide: SplashScreen.hide },
    widgets,
  };
}

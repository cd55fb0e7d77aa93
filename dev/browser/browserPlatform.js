import * as indexedDb from 'idb-keyval';
import { TextInput } from 'react-native';
import { createFakeClock, createFakePlatform } from '../../test/fakes/fakePlatform.js';
import { PhoneSafeAreaProvider } from '../panel/PhoneFrame.js';
import { createBrowserDocumentPicker } from './browserDocumentPicker.js';
import { createBrowserMap } from './browserMap.js';
import { createBrowserPhotoPicker } from './browserPhotoPicker.js';

// @gorhom/bottom-sheet calls this React Native function, which react-native-web names differently.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const INDEXED_DB_BACKEND = {
  get: indexedDb.get,
  set: indexedDb.set,
  delete: indexedDb.del,
  listKeys: indexedDb.keys,
};

function downloadFile({ fileName, content, mimeType }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export function getPermission({ permissionLevel, isApproximate, areServicesOff }) {
  return { level: permissionLevel, isPrecise: !isApproximate, areServicesEnabled: !areServicesOff };
}

/** The device fakes on browser storage. The `link` query parameter is the launch URL. */
export function createBrowserPlatform({ controls, clockOffsetMs }) {
  const platform = createFakePlatform({
    backend: INDEXED_DB_BACKEND,
    clock: createFakeClock(Date.now, clockOffsetMs),
    permission: getPermission(controls),
    isOnline: !controls.isOffline,
    regionUnits: controls.regionUnits,
    initialUrl: new URLSearchParams(window.location.search).get('link'),
  });
  return {
    ...platform,
    ...createBrowserMap(platform),
    SafeAreaProvider: PhoneSafeAreaProvider,
    documentPicker: createBrowserDocumentPicker(),
    photoPicker: createBrowserPhotoPicker(),
    sharing: { ...platform.sharing, shareFile: async (file) => downloadFile(file) },
  };
}

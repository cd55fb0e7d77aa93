import { closeAllSheets, moveCamera, openSheet } from './mapSlice.js';

/** Switches to the Map tab. `target` is `{ bounds }` or `{ center, zoom? }`; `sheet` is `{ name, params? }`. */
export function showOnMap({ store, navigator }, { target, sheet } = {}) {
  store.dispatch(closeAllSheets());
  if (target) store.dispatch(moveCamera(target));
  if (sheet) store.dispatch(openSheet(sheet));
  navigator.openScreen('Map');
}

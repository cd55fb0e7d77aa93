/** Dispatches a Redux action in the app of `phone`. */
export function dispatchAction({ page }, type, payload) {
  return page.evaluate((action) => window.devControls.runtime.store.dispatch(action), {
    type,
    payload,
  });
}

export function moveCamera(phone, center, zoom = 12) {
  return dispatchAction(phone, 'map/moveCamera', { center, zoom });
}

export function showOverlay(phone, id, defaultOpacity = 1) {
  return dispatchAction(phone, 'layers/showOverlay', { id, defaultOpacity });
}

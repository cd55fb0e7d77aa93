import { expect } from '@playwright/test';

/** Taps the main map at `position`, which must be in view. */
export async function tapMap({ page, waitForMaps }, { lat, lon }) {
  await waitForMaps();
  const canvas = page.locator('.maplibregl-map').filter({ visible: true }).first();
  const { x, y } = await canvas.evaluate(({ map }, lngLat) => map.project(lngLat), [lon, lat]);
  await canvas.click({ position: { x, y } });
}

/** Opens the planner on a draft with `stops`, and waits until it can be saved. */
export async function planRoute(phone, stops) {
  await phone.page.evaluate(
    (positions) => positions.forEach(window.devControls.runtime.planner.addStop),
    stops,
  );
  await phone.pressButton('Plan route');
  await waitForRoute(phone);
}

export async function waitForRoute(phone) {
  await expect(phone.getButton('Save route')).toBeEnabled();
  await expect(phone.getButton('Save route')).toHaveAttribute('aria-busy', 'false');
}

export async function saveRoute(phone, name) {
  await phone.pressButton('Save route');
  await phone.getLabel('Name').fill(name);
  await phone.pressButton('Save');
}

import { expect } from '@playwright/test';

/** Drives one simulated phone: the app through `page`, and the device through the dev controls. */
export function createPhone(page, screenshotDirectory) {
  const callControl = (name, argument) =>
    page.evaluate(
      ([controlName, value]) => window.devControls[controlName](value),
      [name, argument],
    );
  const getVisible = (locator) => locator.filter({ visible: true });
  const getButton = (name) => getVisible(page.getByRole('button', { name, exact: true })).last();

  async function waitForMaps() {
    await page.waitForFunction(() =>
      [...document.querySelectorAll('.maplibregl-map')]
        .filter((container) => container.checkVisibility())
        .every(({ map }) => map.loaded() && !map.isMoving()),
    );
  }

  return {
    page,
    getButton,
    waitForMaps,
    getText: (text) => getVisible(page.getByText(text, { exact: true })).last(),
    getLabel: (label) => getVisible(page.getByLabel(label, { exact: true })).last(),
    pressButton: (name) => getButton(name).click(),
    openTab: (name) => page.getByRole('tab', { name, exact: true }).click(),
    setControls: (values) => callControl('setControls', values),
    skipSeconds: (durationS) => callControl('skipSeconds', durationS),
    signIn: (email) => callControl('signIn', email),

    /** Returns the values that the fakes recorded for one effect `type`, such as 'shareText'. */
    async listEffects(type) {
      const effects = await page.evaluate(() => window.devControls.runtime.platform.effects);
      return effects.filter((effect) => effect.type === type).map(({ value }) => value);
    },

    async restartProcess() {
      await page.evaluate(() => window.devControls.runtime.flushState());
      await page.reload();
      await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
    },

    async saveScreenshot(name) {
      // Sheets animate outside CSS, so Playwright cannot wait for them.
      await page.waitForTimeout(900);
      await waitForMaps();
      await page.screenshot({
        path: `${screenshotDirectory}/${name}.png`,
        style: '.panel-handle { display: none }',
      });
    },
  };
}

import { test as baseTest, expect } from '@playwright/test';
import { createPhone } from './phone.js';

// Chromium logs every HTTP error status; a missing tile and a refused sign-in are normal states.
const EXPECTED_ERROR_PATTERN = /^Failed to load resource: the server responded with a status of 4/;

export const test = baseTest.extend({
  units: ['metric', { option: true }],

  /**
   * `launchPhone({ email, controls, showsWelcome })` opens a fresh install in its own browser
   * context and returns its phone on the Map tab. Any console error fails the test.
   */
  async launchPhone({ browser, units, viewport, locale, timezoneId }, use) {
    const contexts = [];
    const consoleErrors = [];
    await use(async ({ email, controls, showsWelcome } = {}) => {
      const context = await browser.newContext({
        viewport,
        locale,
        timezoneId,
        reducedMotion: 'reduce',
      });
      contexts.push(context);
      await context.addInitScript(
        (device) => {
          localStorage.devDevice ??= JSON.stringify(device);
        },
        { controls: { regionUnits: units, ...controls } },
      );
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_ERROR_PATTERN.test(message.text()))
          consoleErrors.push(message.text());
      });
      await page.goto(process.env.HEADLAND_URL, { timeout: 180_000 });
      const phone = createPhone(page, `output/screenshots/${viewport.width}`);
      if (showsWelcome) return phone;
      await phone.pressButton('Continue as guest');
      await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
      // Position-dependent screens need the first fix, which a changed permission can prevent.
      if (!controls?.permissionLevel) await expect(phone.getLabel('Your position')).toBeVisible();
      if (email) await phone.signIn(email);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };

const { defineConfig } = require('@playwright/test');
const which = require('which');

function createScreenshotProject(viewport, units) {
  return {
    name: `screenshots-${viewport.width}`,
    testDir: 'test/screenshots',
    use: { viewport, units },
  };
}

module.exports = defineConfig({
  globalSetup: './test/browser/startTestServers.mjs',
  outputDir: 'output/test-results',
  reporter: 'list',
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  projects: [
    {
      name: 'acceptance',
      testDir: 'test/acceptance',
      use: { viewport: { width: 390, height: 844 } },
    },
    createScreenshotProject({ width: 390, height: 844 }, 'metric'),
    createScreenshotProject({ width: 360, height: 640 }, 'imperial'),
  ],
});

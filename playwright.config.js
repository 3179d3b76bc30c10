const {defineConfig} = require('@playwright/test');
const which = require('which');

const port = Number(process.env.TEST_PORT ?? 8181);

module.exports = defineConfig({
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {name: 'accessibility', testDir: 'test/states'},
    {name: 'screenshots', testDir: 'test/states', use: {deviceScaleFactor: 2}},
  ],
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  // Touch gestures depend on timing. The report lists a retried test as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 90000,
  expect: {timeout: 15000},
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  webServer: {
    command: `npm run build:preview && npx sirv dev/dist --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
    timeout: 600000,
  },
});

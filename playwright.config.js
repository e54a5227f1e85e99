const { defineConfig } = require("@playwright/test");

const { API_PORT, API_URL, DATABASE_NAME, findChromium, PREVIEW_PORT } = require("./e2e/support/environment");

module.exports = defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    // The app must show Japan time on a phone set to any time zone.
    timezoneId: "America/Los_Angeles",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `exec .venv/bin/python -m dev.serve_e2e ${API_PORT} ${DATABASE_NAME}`,
      cwd: "server",
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: "SIGINT", timeout: 15_000 },
    },
    {
      command: `npx expo export --platform web dev && npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      timeout: 600_000,
    },
  ],
});

const { defineConfig } = require("@playwright/test");

const { getLaunchOptions } = require("./e2e/support/chromium");

module.exports = defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/serveApp.js",
  // Node loads these ES modules itself; Playwright would compile them to CommonJS.
  build: { external: ["**/*.mjs"] },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    permissions: ["camera"],
    screenshot: "only-on-failure",
    // A zone that no seeded site uses.
    timezoneId: "America/New_York",
    viewport: { width: 390, height: 844 },
  },
});

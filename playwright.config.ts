import { defineConfig } from "@playwright/test";

import { launchOptions } from "./e2e/support/browser";

// `npm test -- browser` builds both clients first.
export default defineConfig({
  testDir: "e2e",
  globalSetup: "./scripts/build-server.mjs",
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    locale: "en-US",
    timezoneId: "Asia/Tokyo",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: await launchOptions(),
  },
});

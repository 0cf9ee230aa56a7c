import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS, PHONE } from "./testing/preview/chromium";

export default defineConfig({
  testDir: "browser-tests",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { ...PHONE, actionTimeout: 20_000, launchOptions: LAUNCH_OPTIONS },
});

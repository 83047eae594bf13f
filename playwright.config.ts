import { defineConfig } from "@playwright/test";
import which from "which";

const PREVIEW_URL = "http://127.0.0.1:4173";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 15_000,
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true }) ?? undefined,
    },
  },
  webServer: {
    command:
      "serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:4173",
    env: { NO_UPDATE_CHECK: "1" },
    url: PREVIEW_URL,
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "e2e",
      testMatch: "screenshots.ts",
      use: { deviceScaleFactor: 2 },
    },
    { name: "bench", testDir: "bench", testMatch: "screens.ts", timeout: 600_000 },
  ],
});

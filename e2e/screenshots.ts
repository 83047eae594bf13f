import { test } from "@playwright/test";
import type { Page } from "@playwright/test";
import { SCREEN_STATES, openScreenState } from "./screenStates";

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
];
const MAX_HEIGHT = 3000;
const SETTLE_DELAY_MS = 200;

function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll("div")].filter(
      (element) => getComputedStyle(element).overflowY === "auto",
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

for (const { width, height } of VIEWPORTS) {
  for (const state of SCREEN_STATES) {
    test(`${width} ${state.name}`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ reducedMotion: "reduce" });
      await openScreenState(page, state);

      const hasSheet = await page.getByRole("dialog").isVisible();
      if (!hasSheet) {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.setViewportSize({
          width,
          height: Math.min(height + (await measureOverflow(page)), MAX_HEIGHT),
        });
      }
      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: `screenshots/${width}/${state.name}-${colorScheme}.png` });
      }
    });
  }
}

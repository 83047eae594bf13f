import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "@playwright/test";
import { SCREEN_STATES, openScreenState } from "./screenStates";

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious or critical axe violation in either theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await openScreenState(page, state);

    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () =>
          new Promise((resolve) =>
            requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 })),
          ),
      );
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const failures = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
      expect(failures).toEqual([]);
    }
  });
}

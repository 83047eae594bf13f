import { expect, test } from "@playwright/test";
import { expectText, fillField, openScenario, pressControl } from "./pageActions";

for (const { direction, distance, expectedToast } of [
  { direction: "right", distance: 150, expectedToast: "Task done" },
  { direction: "left", distance: -150, expectedToast: "Task deleted" },
]) {
  test(`dragging a task ${direction} shows "${expectedToast}"`, async ({ page }) => {
    await openScenario(page, "family", "/tasks");
    const { x, y, width, height } = await page
      .getByRole("button", { name: /^Email the exam centre/ })
      .evaluate((element) => element.getBoundingClientRect().toJSON());

    await page.mouse.move(x + width / 2, y + height + 4);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + distance, y + height + 4, { steps: 12 });
    await page.mouse.up();

    await expectText(page, expectedToast);
  });
}

test("an invalid form scrolls to its first error", async ({ page }) => {
  await openScenario(page, "no-profile");
  await fillField(page, "Exact amount (optional)", "lots");

  await pressControl(page, "Save profile");

  await expect(page.getByText("Enter a name or nickname.")).toBeInViewport();
});

test("Change the budget opens the profile form at its budget section", async ({ page }) => {
  await openScenario(page, "family", "/budget");

  await pressControl(page, "Change the budget");

  await expect(page.getByText("Fee status")).toBeInViewport();
});

test("a profile moves through the real clipboard and storage after deletion", async ({ page }) => {
  await openScenario(page, "family", "/settings");
  await pressControl(page, "Export to clipboard");
  await expectText(page, "Profile copied");

  async function importFromClipboard() {
    await pressControl(page, "New phone? Import a profile");
    await page.getByRole("textbox", { name: "Exported text" }).press("ControlOrMeta+V");
    await pressControl(page, "Import profile");
    await expectText(page, "Fix this first");
  }

  await page.goto("/");
  await pressControl(page, "I understand");
  await importFromClipboard();
  await pressControl(page, "Settings");
  await pressControl(page, "Delete Maya’s profile");
  await fillField(page, "Type Maya to confirm", "Maya");
  await pressControl(page, "Delete profile");
  await importFromClipboard();
  await page.reload();

  await expectText(page, "Book the Bristol open day");
});

import { expect, test } from "@playwright/test";
import { expectText, fillField, pressControl, selectOption } from "./pageActions";

test("a new user sees the CRITICAL Further Maths risk, and finds it again after a restart", async ({
  page,
}) => {
  async function expectTopRisk() {
    await expect(page.getByRole("button", { name: "1 critical risk" })).toBeVisible();
    await expectText(page, "You don’t take Further Maths");
    await expectText(page, "Cambridge Engineering is blocked");
    await expectText(page, "change your A-level options to include Further Maths");
  }

  await page.goto("/");
  await pressControl(page, "I understand");
  await fillField(page, "Student", "Maya");
  await page
    .getByRole("radiogroup", { name: "Starts university in" })
    .getByRole("radio")
    .last()
    .click();
  await selectOption(page, "Wants to study", "Engineering");
  await selectOption(page, "Exam board", "AQA");
  await pressControl(page, "Add a subject");
  for (const subject of ["Maths", "Physics", "Chemistry"]) {
    await pressControl(page, subject, "checkbox");
  }
  await pressControl(page, "Done");
  await pressControl(page, "Save profile");

  await pressControl(page, /^Add your first course/);
  await fillField(page, "Name", "Cambridge Engineering");
  await pressControl(page, "Top-selective", "radio");
  await pressControl(page, "Save course");
  await expectTopRisk();

  await page.reload();
  await expectTopRisk();
});

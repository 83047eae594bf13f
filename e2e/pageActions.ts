import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";

type Role = Parameters<Page["getByRole"]>[0];

export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Role = "button",
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

export async function expectText(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function selectOption(page: Page, fieldLabel: string, option: string): Promise<void> {
  await pressControl(page, new RegExp(`^${fieldLabel}: `));
  await pressControl(page, option, "radio");
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function openScenario(page: Page, scenario: string, path = "/"): Promise<void> {
  await page.goto(`${path}${path.includes("?") ? "&" : "?"}scenario=${scenario}`);
}

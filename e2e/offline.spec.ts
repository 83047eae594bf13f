import { expect, test } from "@playwright/test";
import { expectText, openScenario, pressControl } from "./pageActions";

/** From a tab, the buttons that open a stack of screens, and text on the last screen. */
const JOURNEYS = [
  { tab: "Dashboard", buttons: [/^Within budget/], expectedText: "What a year costs" },
  { tab: "Risks", buttons: [/^One course is blocked/], expectedText: "Your subjects" },
  { tab: "Courses", buttons: ["Add a course"], expectedText: "New course" },
  {
    tab: "Courses",
    buttons: ["Subjects impact", /^Further Maths/, "Try it with my subjects"],
    expectedText: "Adding Further Maths",
  },
  { tab: "Timeline", buttons: ["Add a milestone"], expectedText: "New milestone" },
  { tab: "Tasks", buttons: ["Add a task"], expectedText: "New task" },
  { tab: "Evidence", buttons: ["Add evidence"], expectedText: "New evidence" },
  { tab: "Dashboard", buttons: ["Settings", /^Edit Maya/], expectedText: "Edit profile" },
  {
    tab: "Dashboard",
    buttons: ["Settings", "Add a profile"],
    expectedText: "Whose route is this?",
  },
  { tab: "Dashboard", buttons: ["Settings", "Import a profile"], expectedText: "Exported text" },
  { tab: "Dashboard", buttons: ["Settings", "Show the disclaimer"], expectedText: "No promises" },
];

test("check 12: every screen works offline and makes no request", async ({ page, context }) => {
  await openScenario(page, "family");
  await expectText(page, "Fix this first");
  await page.waitForLoadState("networkidle");
  const requestedUrls: string[] = [];
  context.on("request", (request) => requestedUrls.push(request.url()));
  await context.setOffline(true);

  for (const { tab, buttons, expectedText } of JOURNEYS) {
    await pressControl(page, tab, "tab");
    for (const button of buttons) await pressControl(page, button);
    await expectText(page, expectedText);
    for (const _button of buttons) await pressControl(page, "Back");
  }

  expect(requestedUrls).toEqual([]);
});

test("a launch requests only the app's own files", async ({ page, baseURL }) => {
  const requestedOrigins = new Set<string>();
  page.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));

  await page.goto("/", { waitUntil: "networkidle" });

  expect([...requestedOrigins]).toEqual([baseURL]);
});

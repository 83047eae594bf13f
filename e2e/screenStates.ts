import type { Page } from "@playwright/test";
import { expectText, fillField, openScenario, pressControl } from "./pageActions";

/** A button's name, or a function for any other interaction. */
type Step = string | RegExp | ((page: Page) => Promise<void>);

export interface ScreenState {
  name: string;
  scenario: string;
  path: string;
  expectedText: string;
  steps: Step[];
}

type StateRow = [name: string, path: string, expectedText: string, ...steps: Step[]];

function createFillStep(fieldName: string, text: string): Step {
  return (page) => fillField(page, fieldName, text);
}

async function pasteExport(page: Page): Promise<void> {
  await fillField(page, "Exported text", await page.evaluate(() => navigator.clipboard.readText()));
}

const NOT_SAVED = "Not saved — try again";

const ROWS_BY_SCENARIO: Record<string, StateRow[]> = {
  "first-launch": [["disclaimer", "/", "No probabilities"]],
  "no-profile": [
    ["form", "/", "Whose route is this?"],
    ["form-errors", "/", "Choose an exam board.", "Save profile"],
    ["subject-picker", "/", "Search subjects", "Add a subject"],
    ["board-picker", "/", "Pearson IAL", /^Exam board/],
  ],
  family: [
    ["dashboard", "/", "Fix this first"],
    ["profile-switcher", "/", "Add a profile", /^Switch profile/],
    ["risks", "/risks", "Most serious first"],
    ["risks-filtered", "/risks?filter=BUDGET", "None of this kind"],
    ["risk", "/risk?id=required-subject:FURTHER_MATHS", "What triggered this"],
    ["risk-with-task", "/risk?id=grade-gap:bristol", "In your tasks"],
    ["risk-task-done", "/risk?id=evidence-coverage:Q2", "the risk remains"],
    ["risk-cleared", "/risk?id=budget", "This risk has cleared"],
    ["courses", "/courses", "Cambridge Engineering"],
    ["tier-reason", "/courses", "What this tier asks for", /^Top-selective/],
    ["course-new", "/course", "New course"],
    ["course-edit", "/course?id=bristol", "Edit course"],
    [
      "course-errors",
      "/course",
      "Enter a name",
      createFillStep("Typical offer", "38 IB"),
      "Save course",
    ],
    ["course-requirement", "/course?id=bristol", "Minimum grade", /^Physics, Chemistry/],
    ["course-delete", "/course?id=bristol", "Delete this course?", "Delete course"],
    ["subjects", "/subjects", "Subjects impact"],
    ["further-maths", "/subjects/FURTHER_MATHS", "If you added it"],
    ["maths", "/subjects/MATHS", "If you dropped it"],
    ["what-if", "/subjects/what-if", "With your saved subjects"],
    [
      "what-if-swap",
      "/subjects/what-if",
      "Swapping Chemistry",
      /^Adding Further/,
      "Remove Chemistry",
    ],
    ["what-if-error", "/subjects/what-if", "at least 3 subjects", "Remove Physics"],
    ["timeline", "/timeline", "Year 12"],
    ["timeline-expanded", "/timeline", "No cash-in", /timing points$/, /past$/],
    ["milestone-edit", "/milestone?id=parents-evening", "Edit milestone"],
    ["milestone-errors", "/milestone", "Say what happens", "Save milestone"],
    ["tasks", "/tasks", "Write up the practical", /^Done/],
    ["task-edit", "/task?id=revision", "Open this risk"],
    ["task-risk-cleared", "/task?id=funding", "Risk cleared"],
    ["task-errors", "/task", "Say what needs doing.", "Save task"],
    ["task-date", "/task", "Use this date", /^Due/],
    [
      "task-discard",
      "/tasks",
      "Discard your changes?",
      "Add a task",
      createFillStep("What needs doing?", "Call"),
      "Back",
    ],
    ["task-undo", "/tasks", "Task deleted", /^Email the exam centre/, "Delete task"],
    ["evidence", "/evidence", "1 of 3 questions covered"],
    ["evidence-edit", "/evidence-item?id=bridge", "Edit evidence"],
    [
      "evidence-errors",
      "/evidence-item",
      "over the limit",
      createFillStep("Reflection", "Too long. ".repeat(52)),
      "Save evidence",
    ],
    ["budget", "/budget", "Within budget"],
    ["profile-edit", "/profile/edit", "Edit profile"],
    ["settings", "/settings", "Waypost sends nothing"],
    ["profile-delete", "/settings", "Type Maya to confirm", /^Delete Maya/],
    ["import", "/import", "Exported text"],
    [
      "import-error",
      "/import",
      "cut short",
      createFillStep("Exported text", '{"format":'),
      "Import profile",
    ],
    [
      "import-conflict",
      "/settings",
      "Keep both",
      "Export to clipboard",
      "Import a profile",
      pasteExport,
      "Import profile",
    ],
    ["not-found", "/unknown", "This page isn’t here"],
  ],
  "year-11": [
    ["dashboard", "/", "Medicine is blocked without Chemistry"],
    ["courses", "/courses", "Add a course you like"],
    ["chemistry", "/subjects/CHEMISTRY", "Put it in your options"],
    ["timeline", "/timeline", "Year 12"],
    ["tasks", "/tasks", "No tasks yet"],
    ["evidence", "/evidence", "Note things as they happen"],
  ],
  "further-maths-not-taught": [
    ["further-maths", "/subjects/FURTHER_MATHS", "Say your school doesn’t teach it"],
    ["budget", "/budget", "Over budget"],
  ],
  "medic-applied": [["dashboard", "/", "One grade short of UCL Medicine"]],
  "medic-missed": [
    ["dashboard", "/", "The 15 October UCAS deadline has passed"],
    ["risks", "/risks", "UCAT booking has closed"],
    ["record-date", "/", "Date applied to UCAS", /^I’ve applied/],
  ],
  "physics-year-13": [["physics", "/subjects/PHYSICS", "Ways round it in Year 13"]],
  "four-subjects": [
    ["subjects", "/subjects", "Opens other areas"],
    ["chemistry", "/subjects/CHEMISTRY", "If you dropped it"],
  ],
  law: [
    ["dashboard", "/", "No rule flags for current inputs"],
    ["risks", "/risks", "No risks found"],
    ["subjects", "/subjects", "None of these is needed for Law"],
  ],
  archived: [["timeline", "/timeline", "Archive: 2026 entry has passed"]],
  "long-text": [
    ["dashboard", "/", "Fix this first"],
    ["risks", "/risks", "Most serious first"],
    ["risk", "/risk?id=required-subject:PHYSICS", "What triggered this"],
    ["courses", "/courses", "5 blocked"],
    ["course", "/course?id=course0", "Edit course"],
    ["subject", "/subjects/PHYSICS", "If you added it"],
    ["what-if", "/subjects/what-if", "Your courses"],
    ["timeline", "/timeline", "Year 12"],
    ["milestone", "/milestone?id=milestone0", "Edit milestone"],
    ["tasks", "/tasks", "Overdue"],
    ["task", "/task?id=task0", "Edit task"],
    ["evidence", "/evidence", "Why this course"],
    ["evidence-edit", "/evidence-item?id=evidence0", "Edit evidence"],
    ["budget", "/budget", "Within budget"],
    ["profile", "/profile/edit", "Edit profile"],
    ["settings", "/settings", "Profiles"],
  ],
  "course-limit": [["course", "/course", "No room for another course"]],
  "write-failure": [
    [
      "task",
      "/task",
      NOT_SAVED,
      createFillStep("What needs doing?", "Ask for grades"),
      "Save task",
    ],
    ["course", "/course?id=bristol", NOT_SAVED, "Save course"],
    ["milestone", "/milestone?id=parents-evening", NOT_SAVED, "Save milestone"],
    ["evidence", "/evidence-item?id=bridge", NOT_SAVED, "Save evidence"],
    ["profile", "/profile/edit", NOT_SAVED, "Save profile"],
    ["sheet", "/", NOT_SAVED, /^Switch profile/, (page) => pressControl(page, /^Maya/, "radio")],
  ],
  "read-failure": [["error", "/", "couldn’t be opened"]],
  "newer-version": [["error", "/", "Waypost needs updating"]],
  "damaged-data": [["dashboard", "/", "Copy damaged data"]],
  "render-error": [["error", "/", "Something went wrong"]],
};

export const SCREEN_STATES: ScreenState[] = Object.entries(ROWS_BY_SCENARIO).flatMap(
  ([scenario, rows]) =>
    rows.map(([name, path, expectedText, ...steps]) => ({
      name: `${scenario}-${name}`,
      scenario,
      path,
      expectedText,
      steps,
    })),
);

export async function openScreenState(
  page: Page,
  { scenario, path, steps, expectedText }: ScreenState,
): Promise<void> {
  await openScenario(page, scenario, path);
  for (const step of steps) {
    await (typeof step === "function" ? step(page) : pressControl(page, step));
  }
  await expectText(page, expectedText);
}

import { screen } from "expo-router/testing-library";
import { buildSubjects } from "@test/builders";
import { renderApp, renderPlan } from "@test/renderApp";
import { pressControl, selectOption, typeText, pickDate } from "@test/userActions";

async function saveProfile(app) {
  await pressControl("Save profile");
  return (await app.getSavedPlans()).at(-1);
}

test("an empty form names every missing input", async () => {
  await renderApp("/");

  await pressControl("Save profile");

  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    "Enter a name or nickname.",
    "Choose the year university starts.",
    "Choose a subject area.",
    "Choose an exam board.",
    "A profile needs at least 3 subjects.",
  ]);
});

test("saving from another tab opens the Dashboard", async () => {
  await renderPlan("/tasks");
  await pressControl("Settings");
  await pressControl("Edit Maya’s profile");
  await selectOption("Exam board", "OCR");

  await pressControl("Save profile");

  expect(screen.getByText("Engineering, 2028 entry, OCR")).toBeOnTheScreen();
});

test("saving an unchanged profile keeps its subject records", async () => {
  const subjects = buildSubjects({
    MATHS: "A*",
    LAW: { sitting: "AS" },
    DRAMA: { targetGrade: "B" },
  });

  expect((await saveProfile(await renderPlan("/profile/edit", { subjects }))).subjects).toEqual(
    subjects,
  );
});

test("removing the Further Maths row turns its switch off", async () => {
  await renderPlan("/profile/edit", { subjects: buildSubjects(["MATHS", "FURTHER_MATHS", "LAW"]) });

  await pressControl("Remove Further Maths");

  expect(screen.getByRole("switch", { name: "Taking Further Maths" })).not.toBeChecked();
});

test("refuses a sixth subject", async () => {
  await renderPlan("/profile/edit", {
    subjects: buildSubjects(["MATHS", "LAW", "DRAMA", "MUSIC", "LATIN"]),
  });

  await pressControl("Taking Further Maths", "switch");

  expect(screen.getByRole("alert")).toHaveTextContent(/at most 5 subjects/);
});

test("rejects A* for a subject that is taken only to AS", async () => {
  await renderPlan("/profile/edit");
  await selectOption("Physics predicted grade", "A*");
  await selectOption("Physics sitting", /^AS only/);

  await pressControl("Save profile");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "AS has no A*. Choose A or lower for Physics.",
  );
});

test.each([
  ["£25k", 25_000],
  ["", undefined],
])("saves budget text %j as %s", async (text, expected) => {
  const app = await renderPlan("/profile/edit", { profile: { budgetGBP: 30_000 } });

  await typeText("Exact amount (optional)", text);

  expect((await saveProfile(app)).profile.budgetGBP).toBe(expected);
});

test("an archived profile can be saved with its entry year", async () => {
  const app = await renderPlan("/profile/edit", { profile: { entryYear: 2025 } });

  await typeText("Student", "Renamed");

  expect((await saveProfile(app)).profile).toMatchObject({ label: "Renamed", entryYear: 2025 });
});

test("does not ask for the date applied before UCAS submission opens", async () => {
  await renderPlan("/profile/edit");

  expect(screen.queryByText("Date applied to UCAS")).toBeNull();
});

test("recording the date applied clears a missed deadline", async () => {
  await renderPlan("/", { profile: { entryYear: 2027, targetArea: "MEDICINE" } });
  await pressControl("I’ve applied: record the date");
  await pickDate("Date applied to UCAS", "2026-10-09");

  await pressControl("Save profile");

  expect(screen.getByRole("button", { name: "0 critical risks" })).toBeOnTheScreen();
});

test("changing the entry year clears the date applied", async () => {
  const app = await renderPlan("/profile/edit", {
    profile: { entryYear: 2027, appliedDate: "2026-10-09" },
  });

  await pressControl("2028", "radio");

  expect((await saveProfile(app)).profile.appliedDate).toBeUndefined();
});

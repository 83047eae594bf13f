import { screen } from "expo-router/testing-library";
import { buildCourse, buildFullEvidence, buildMilestone, buildTask } from "@test/builders";
import { renderPlan } from "@test/renderApp";
import { pressControl } from "@test/userActions";

test("shows the no-risk message when no rule applies", async () => {
  await renderPlan("/", { courses: [buildCourse()], evidenceItems: buildFullEvidence() });

  expect(
    screen.getByText("No rule flags for current inputs — still verify officially."),
  ).toBeOnTheScreen();
});

test("invites a first course", async () => {
  await renderPlan("/");

  await pressControl(/^Add your first course/);

  expect(screen.getByText("New course")).toBeOnTheScreen();
});

test("completes a task", async () => {
  const { getSavedPlans } = await renderPlan("/", { tasks: [buildTask()] });

  await pressControl("Book an open day", "checkbox");

  expect(await getSavedPlans()).toMatchObject([
    { tasks: [{ status: "DONE", completedAt: expect.any(String) }] },
  ]);
});

test("deleting a remedy's task restores its suggestion", async () => {
  await renderPlan("/", { courses: [buildCourse({ tier: "TOP" })] });
  await pressControl("Add remedy as task");
  await pressControl("Edit task");

  await pressControl("Delete task");

  expect(screen.getByText("Suggested for a critical risk")).toBeOnTheScreen();
});

test("counts down to the next milestone", async () => {
  await renderPlan("/", { milestones: [buildMilestone({ date: "2027-01-19" })] });

  expect(
    screen.getByRole("button", {
      name: "Mock exams, Next milestone, in 10 days, indicative — confirm with board/centre",
    }),
  ).toBeOnTheScreen();
});

test("the budget card opens the itemised estimate", async () => {
  await renderPlan("/", { profile: { feeStatus: "OVERSEAS" } });

  await pressControl("Over budget by £2,034");

  expect(screen.getByText("Visa and health surcharge")).toBeOnTheScreen();
});

import { screen } from "expo-router/testing-library";
import { buildCourse } from "@test/builders";
import { renderPlan } from "@test/renderApp";
import { pressControl } from "@test/userActions";

const courses = [buildCourse({ name: "Cambridge Engineering", tier: "TOP" })];

test("lists the most consequential subject first", async () => {
  await renderPlan("/subjects", { courses });

  expect(screen.getAllByRole("button", { name: /aking, / })[0]).toHaveAccessibleName(
    "Further Maths, Not taking, Blocks 1 course",
  );
});

test("tells a Law student that no key subject is needed", async () => {
  await renderPlan("/subjects", { profile: { targetArea: "LAW" } });

  expect(screen.getByText("None of these is needed for Law")).toBeOnTheScreen();
});

test("adds an alternative as a task", async () => {
  const { getSavedPlans } = await renderPlan("/subjects/FURTHER_MATHS", { courses });

  await pressControl("Add as task: Ask about taking AS Further Maths");

  expect(await getSavedPlans()).toMatchObject([
    { tasks: [{ title: "Ask about taking AS Further Maths" }] },
  ]);
});

describe("the what-if after swapping Chemistry for Further Maths", () => {
  async function renderSwap() {
    const app = await renderPlan("/subjects/what-if", { courses });
    await pressControl(/^Adding Further Maths unblocks one course/);
    await pressControl("Remove Chemistry");
    return async () =>
      (await app.getSavedPlans())[0].subjects.map(
        ({ subject, predictedGrade }) => `${subject} ${predictedGrade}`,
      );
  }

  test("marks the changed course", async () => {
    await renderSwap();

    expect(screen.getByLabelText("Cambridge Engineering, from Blocked to Open")).toBeOnTheScreen();
  });

  test("reports a new top risk", async () => {
    await renderSwap();

    expect(screen.getByText("Your top risk changes")).toBeOnTheScreen();
  });

  test("gives the reason for a changed cell", async () => {
    await renderSwap();

    await pressControl("Medicine, broad: Blocked, was At risk");

    expect(screen.getByText("These subjects are missing Chemistry.")).toBeOnTheScreen();
  });

  test("saves nothing on Use these", async () => {
    const getSavedSubjects = await renderSwap();

    await pressControl("Use these");

    expect(await getSavedSubjects()).toEqual(["MATHS A", "PHYSICS A", "CHEMISTRY A"]);
  });

  test("saves the subjects with their existing grades from the profile form", async () => {
    const getSavedSubjects = await renderSwap();
    await pressControl("Use these");

    await pressControl("Save profile");

    expect(await getSavedSubjects()).toEqual(["MATHS A", "PHYSICS A", "FURTHER_MATHS NONE"]);
  });
});

test("the what-if cannot be used with two subjects", async () => {
  await renderPlan("/subjects/what-if");

  await pressControl("Remove Physics");

  expect(screen.getByRole("button", { name: "Use these" })).toBeDisabled();
});

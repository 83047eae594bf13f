import { screen } from "expo-router/testing-library";
import { buildCourse } from "@test/builders";
import { renderPlan } from "@test/renderApp";
import { pressControl, typeText, selectSubjects } from "@test/userActions";

async function openNamedCourseForm(overrides = {}) {
  const app = await renderPlan("/courses", overrides);
  await pressControl("Add a course");
  await typeText("Name", "Bath Civil");
  return app;
}

async function saveCourse(app) {
  await pressControl("Save course");
  return (await app.getSavedPlans())[0].courses[0];
}

test("a name is enough to add a course to the list", async () => {
  await openNamedCourseForm();

  await pressControl("Save course");

  expect(screen.getByRole("button", { name: /^Bath Civil, Open/ })).toHaveTextContent(
    /Engineering, selective/,
  );
});

test("saves a pasted offer as a plain grade string", async () => {
  const app = await openNamedCourseForm();

  await typeText("Typical offer", "a*aa including maths");

  expect(screen.getByText("Read as A*AA")).toBeOnTheScreen();
  expect((await saveCourse(app)).typicalOffer).toBe("A*AA");
});

test("an unreadable offer is a field error with an example", async () => {
  await openNamedCourseForm();
  await typeText("Typical offer", "38 IB");

  await pressControl("Save course");

  expect(screen.getByRole("alert")).toHaveTextContent(/such as A\*AA/);
});

test("saves a one-of group with a minimum grade", async () => {
  const app = await openNamedCourseForm();
  await selectSubjects("Add a required subject", ["Physics", "Biology"]);

  await pressControl(/^Physics or Biology/);
  await pressControl("B", "radio");
  await pressControl("Done");

  expect((await saveCourse(app)).requiredSubjects).toEqual([
    { anyOf: ["PHYSICS", "BIOLOGY"], minimumGrade: "B" },
  ]);
});

test("verifying a course prefills its lists from the gate as it applies to the student", async () => {
  const app = await openNamedCourseForm({ profile: { isFurtherMathsOffered: false } });
  await pressControl("Top-selective", "radio");

  await pressControl(/^I’ve checked/, "switch");

  expect(await saveCourse(app)).toMatchObject({
    requiredSubjects: [{ anyOf: ["MATHS"] }, { anyOf: ["PHYSICS"] }],
    preferredSubjects: ["FURTHER_MATHS"],
  });
});

test("unverifying a course removes an unedited prefill", async () => {
  const app = await openNamedCourseForm();
  await pressControl(/^I’ve checked/, "switch");

  await pressControl(/^I’ve checked/, "switch");

  expect(await saveCourse(app)).toMatchObject({ requiredSubjects: [], preferredSubjects: [] });
});

test.each([
  ["Delete", 0],
  ["Keep it", 1],
])("answering %j to the delete confirmation leaves %i courses", async (answer, expectedCount) => {
  const { getSavedPlans } = await renderPlan("/course?id=c1", {
    courses: [buildCourse({ id: "c1" })],
  });
  await pressControl("Delete course");

  await pressControl(answer);

  expect((await getSavedPlans())[0].courses).toHaveLength(expectedCount);
});

test("a blocked course links to the page of its missing subject", async () => {
  await renderPlan("/courses", { courses: [buildCourse({ tier: "TOP" })] });

  await pressControl("Why Further Maths matters");

  expect(screen).toHavePathname("/subjects/FURTHER_MATHS");
});

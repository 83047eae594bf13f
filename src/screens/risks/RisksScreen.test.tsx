import { screen } from "expo-router/testing-library";
import { buildCourse, buildTask } from "@test/builders";
import { renderPlan } from "@test/renderApp";
import { advanceTime, pressControl } from "@test/userActions";

const RISK_ID = "required-subject:FURTHER_MATHS";
const courses = [buildCourse({ name: "Cambridge Engineering", tier: "TOP", typicalOffer: "A*AA" })];

function getRiskRows() {
  return screen.queryAllByRole("button", { name: /, (Critical|High|Medium|Low), / });
}

test.each([
  ["All", 5],
  ["Grades", 1],
  ["Evidence", 3],
  ["Budget", 0],
])("filter %s lists %i risks", async (filter, expectedCount) => {
  await renderPlan("/risks", { courses });

  await pressControl(filter, "radio");

  expect(getRiskRows()).toHaveLength(expectedCount);
});

test("a Dashboard count opens the risks of its severity, and tab preloading keeps the filter", async () => {
  await renderPlan("/", { courses });

  await pressControl("3 low risks");
  await advanceTime(1000);
  await advanceTime(1000);

  expect(getRiskRows()).toHaveLength(3);
});

test.each([
  [/^Your subjects/, "/profile/edit"],
  [/^Cambridge Engineering/, "/course"],
])("trigger %s opens %s", async (name, expectedPath) => {
  await renderPlan(`/risk?id=${RISK_ID}`, { courses });

  await pressControl(name);

  expect(screen).toHavePathname(expectedPath);
});

test("says that a risk has cleared after its input is corrected", async () => {
  await renderPlan(`/risk?id=${RISK_ID}`, { courses });
  await pressControl(/^Cambridge Engineering/);
  await pressControl("Selective", "radio");

  await pressControl("Save course");

  expect(screen.getByText("This risk has cleared")).toBeOnTheScreen();
});

test("says when the linked task is done and the risk remains", async () => {
  await renderPlan(`/risk?id=${RISK_ID}`, {
    courses,
    tasks: [buildTask({ status: "DONE", linkedRiskId: RISK_ID })],
  });

  expect(screen.getByText("Task done, but the risk remains")).toBeOnTheScreen();
});

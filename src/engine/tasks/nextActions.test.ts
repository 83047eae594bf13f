import { buildCourse, buildList, buildTask } from "@test/builders";
import { evaluateOverrides } from "@test/engineQueries";

const courses = [buildCourse({ tier: "TOP" })];
const REMEDY_TITLE = "Ask school about adding Further Maths";

function getActionTitles(overrides) {
  return evaluateOverrides(overrides).nextActions.map((action) => action.title);
}

test("lists open tasks by due date, overdue ones included, and then suggestions", () => {
  const tasks = [
    buildTask({ title: "Soon", dueDate: "2027-01-12" }),
    buildTask({ title: "Overdue", dueDate: "2026-12-01" }),
    buildTask({ title: "Done", status: "DONE" }),
  ];

  expect(getActionTitles({ tasks, courses })).toEqual(["Overdue", "Soon", REMEDY_TITLE]);
});

test.each([
  ["2027-01-16", ["Task"]],
  ["2027-01-17", []],
])("a task due on %s gives %j on 9 January", (dueDate, expected) => {
  expect(getActionTitles({ tasks: [buildTask({ title: "Task", dueDate })] })).toEqual(expected);
});

test.each([
  [5, 0],
  [6, 1],
  [8, 3],
])("%i actions leave %i beyond the first five", (taskCount, hiddenActionCount) => {
  expect(evaluateOverrides({ tasks: buildList(taskCount, () => buildTask()) })).toMatchObject({
    nextActions: { length: 5 },
    hiddenActionCount,
  });
});

test("does not suggest the remedy of a MEDIUM risk", () => {
  expect(getActionTitles({ profile: { budgetBand: "LOW" } })).toEqual([]);
});

test.each([
  { linkedRiskId: "required-subject:FURTHER_MATHS" },
  { linkedRiskId: "required-subject:FURTHER_MATHS", status: "DONE" },
  { linkedRuleId: "required-subject" },
  { title: REMEDY_TITLE },
] as const)("a task with %j removes the suggestion", (fields) => {
  expect(
    getActionTitles({ courses, tasks: [buildTask({ ...fields, dueDate: "2027-06-01" })] }),
  ).toEqual([]);
});

test("a task for another risk of the same rule keeps the suggestion", () => {
  const tasks = [
    buildTask({
      linkedRuleId: "required-subject",
      linkedRiskId: "required-subject:PHYSICS",
      dueDate: "2027-06-01",
    }),
  ];

  expect(getActionTitles({ courses, tasks })).toEqual([REMEDY_TITLE]);
});

test("suggests a title once when two risks share it", () => {
  expect(
    getActionTitles({ courses: buildList(2, () => buildCourse({ typicalOffer: "A*A*A" })) }),
  ).toEqual(["Agree a plan to raise your grades"]);
});

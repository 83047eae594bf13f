import { buildCourse, buildSubjects } from "@test/builders";
import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "target-area";

test.each([
  ["MEDICINE", ["BIOLOGY", "MATHS", "PSYCHOLOGY"], ["CRITICAL"]],
  ["ENGINEERING", ["MATHS", "PHYSICS", "CHEMISTRY"], ["MEDIUM"]],
  ["ENGINEERING", ["HISTORY", "LAW", "DRAMA"], ["MEDIUM"]],
  ["CS", ["MATHS", "PHYSICS", "CHEMISTRY"], ["LOW"]],
  ["CS", ["MATHS", "FURTHER_MATHS", "CHEMISTRY"], []],
  ["LAW", ["HISTORY", "LAW", "DRAMA"], []],
] as const)("%s with %j raises %j", (targetArea, subjects, expected) => {
  expect(
    getSeverities(RULE_ID, { profile: { targetArea }, subjects: buildSubjects([...subjects]) }),
  ).toEqual(expected);
});

test("raises no risk once a course is in the target area", () => {
  expect(findRisks(RULE_ID, { courses: [buildCourse({ area: "ENGINEERING" })] })).toEqual([]);
});

test("still raises the risk when every course is in another area", () => {
  expect(getSeverities(RULE_ID, { courses: [buildCourse({ area: "LAW" })] })).toEqual(["MEDIUM"]);
});

test("separates what all blocked tiers need from what only the top tier needs", () => {
  expect(
    findRisks(RULE_ID, { subjects: buildSubjects(["HISTORY", "LAW", "DRAMA"]) }),
  ).toMatchObject([
    {
      title: "Top-selective and selective Engineering are blocked without Maths",
      impact: expect.stringContaining(
        "Top-selective Engineering also needs Physics and Further Maths.",
      ),
    },
  ]);
});

import { buildCourse, buildSubjects } from "@test/builders";
import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "subject-count";

test("raises no risk for three counted subjects", () => {
  expect(
    findRisks(RULE_ID, {
      subjects: buildSubjects({ MATHS: "A", PHYSICS: "A", LAW: { sitting: "A2" } }),
    }),
  ).toEqual([]);
});

test("does not count a subject that is taken only to AS", () => {
  expect(
    getSeverities(RULE_ID, {
      subjects: buildSubjects({ MATHS: "A", PHYSICS: "A", LAW: { sitting: "AS" } }),
    }),
  ).toEqual(["HIGH"]);
});

test.each([
  "GENERAL_STUDIES",
  "CRITICAL_THINKING",
  "THINKING_SKILLS",
  "GLOBAL_PERSPECTIVES",
] as const)("does not count %s", (subject) => {
  expect(
    getSeverities(RULE_ID, { subjects: buildSubjects(["MATHS", "PHYSICS", subject]) }),
  ).toEqual(["HIGH"]);
});

test.each([
  ["AAA", []],
  ["AAAA", ["HIGH"]],
])("three subjects against offer %s raise %j", (typicalOffer, expected) => {
  expect(getSeverities(RULE_ID, { courses: [buildCourse({ typicalOffer })] })).toEqual(expected);
});

test.each([
  ["MEDICINE", ["CHEMISTRY"], ["MEDIUM"]],
  ["MEDICINE", ["CHEMISTRY", "BIOLOGY"], []],
  ["CHEMISTRY", ["CHEMISTRY"], []],
] as const)(
  "%s with both Maths subjects and %j raises %j",
  (targetArea, otherSubjects, expected) => {
    const subjects = buildSubjects(["MATHS", "FURTHER_MATHS", ...otherSubjects]);

    expect(getSeverities(RULE_ID, { profile: { targetArea }, subjects })).toEqual(expected);
  },
);

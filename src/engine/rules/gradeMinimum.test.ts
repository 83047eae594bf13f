import { buildCourse, buildSubjects } from "@test/builders";
import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "grade-minimum";
const offerAAA = [buildCourse({ typicalOffer: "AAA" })];

test.each([
  ["A", []],
  ["B", ["MEDIUM"]],
  ["C", ["HIGH"]],
] as const)("predicted A*A*%s against AAA raises %j", (grade, expected) => {
  expect(
    getSeverities(RULE_ID, {
      subjects: buildSubjects({ MATHS: "A*", PHYSICS: "A*", CHEMISTRY: grade }),
      courses: offerAAA,
    }),
  ).toEqual(expected);
});

test("raises no risk when the largest shortfall equals the gap", () => {
  expect(
    findRisks(RULE_ID, {
      subjects: buildSubjects({ MATHS: "A", PHYSICS: "A", CHEMISTRY: "C" }),
      courses: offerAAA,
    }),
  ).toEqual([]);
});

test.each([
  ["A*", []],
  ["A", ["MEDIUM"]],
  ["B", ["HIGH"]],
  ["NONE", []],
] as const)("Maths %s against a minimum of A* raises %j", (grade, expected) => {
  const courses = [buildCourse({ requiredSubjects: [{ anyOf: ["MATHS"], minimumGrade: "A*" }] })];

  expect(
    getSeverities(RULE_ID, {
      subjects: buildSubjects({ MATHS: grade, PHYSICS: "NONE", LAW: "NONE" }),
      courses,
    }),
  ).toEqual(expected);
});

test("holds a required subject outside the best three to the offer's lowest grade", () => {
  const subjects = buildSubjects({ MATHS: "C", PHYSICS: "A", CHEMISTRY: "A", LAW: "A" });

  expect(findRisks(RULE_ID, { subjects, courses: offerAAA })).toMatchObject([
    { title: "Maths is two grades short for Bristol Mechanical" },
  ]);
});

test("names each subject that could supply the missing grade", () => {
  const subjects = buildSubjects({ MATHS: "A*", PHYSICS: "B", CHEMISTRY: "B" });

  expect(
    findRisks(RULE_ID, { subjects, courses: [buildCourse({ typicalOffer: "AAB" })] })[0]?.cause,
  ).toBe("Bristol Mechanical typically needs A in Physics or Chemistry, and you are predicted B.");
});

test("uses the most favourable assignment of subjects to requirements", () => {
  const subjects = buildSubjects({ MATHS: "A*", PHYSICS: "B", LAW: "B" });
  const course = buildCourse({
    requiredSubjects: [
      { anyOf: ["MATHS", "PHYSICS"], minimumGrade: "B" },
      { anyOf: ["MATHS", "PHYSICS"], minimumGrade: "A*" },
    ],
  });

  expect(findRisks(RULE_ID, { subjects, courses: [course] })).toEqual([]);
});

test("assigns a strong subject to only one minimum grade", () => {
  const subjects = buildSubjects({ MATHS: "A*", PHYSICS: "B", LAW: "B" });
  const course = buildCourse({
    requiredSubjects: [
      { anyOf: ["MATHS"], minimumGrade: "A" },
      { anyOf: ["MATHS", "PHYSICS"], minimumGrade: "A" },
    ],
  });

  expect(findRisks(RULE_ID, { subjects, courses: [course] })).toMatchObject([
    { relatedSubjects: ["PHYSICS"] },
  ]);
});

import { buildCourse, buildSubjects } from "@test/builders";
import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "grade-gap";
const predictedAAB = buildSubjects({ MATHS: "A", PHYSICS: "A", CHEMISTRY: "B" });

test.each([
  ["BBB", []],
  ["AAB", []],
  ["AAA", ["MEDIUM"]],
  ["A*AA", ["HIGH"]],
  ["A*A*A", ["HIGH"]],
  ["AABB", []],
  ["", []],
])("predicted AAB against offer %j raises %j", (typicalOffer, expected) => {
  expect(
    getSeverities(RULE_ID, { subjects: predictedAAB, courses: [buildCourse({ typicalOffer })] }),
  ).toEqual(expected);
});

test("names the grades, the course and the subject to raise", () => {
  expect(
    findRisks(RULE_ID, { subjects: predictedAAB, courses: [buildCourse({ typicalOffer: "AAA" })] }),
  ).toMatchObject([
    {
      title: "One grade short of Bristol Mechanical",
      cause:
        "Your best three predicted grades are AAB, and the typical offer for Bristol Mechanical is AAA.",
      taskTitle: "Agree a plan to raise Chemistry",
    },
  ]);
});

test("uses the best three of four predicted grades", () => {
  const subjects = buildSubjects({ LAW: "E", MATHS: "A", PHYSICS: "A", CHEMISTRY: "A" });

  expect(findRisks(RULE_ID, { subjects, courses: [buildCourse({ typicalOffer: "AAA" })] })).toEqual(
    [],
  );
});

test("excludes an AS grade from the best three", () => {
  const subjects = [
    ...predictedAAB,
    ...buildSubjects({ LAW: { predictedGrade: "A", sitting: "AS" } }),
  ];

  expect(
    getSeverities(RULE_ID, { subjects, courses: [buildCourse({ typicalOffer: "AAA" })] }),
  ).toEqual(["MEDIUM"]);
});

test.each([
  ["NONE", []],
  ["U", ["HIGH"]],
] as const)("a third grade of %s raises %j", (grade, expected) => {
  const subjects = buildSubjects({ MATHS: "A", PHYSICS: "A", CHEMISTRY: grade });

  expect(
    getSeverities(RULE_ID, { subjects, courses: [buildCourse({ typicalOffer: "AAA" })] }),
  ).toEqual(expected);
});

import { buildCourse, buildSubjects } from "@test/builders";
import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "target-grade";
const courses = [buildCourse({ typicalOffer: "AAA" })];

test.each([
  ["A", "A", []],
  ["A", "B", ["MEDIUM"]],
  ["A*", "B", ["MEDIUM"]],
  ["B", "NONE", []],
] as const)("targets %s, A and %s against AAA raise %j", (firstGrade, thirdGrade, expected) => {
  const subjects = buildSubjects({
    MATHS: { targetGrade: firstGrade },
    PHYSICS: { targetGrade: "A" },
    CHEMISTRY: { targetGrade: thirdGrade },
  });

  expect(getSeverities(RULE_ID, { subjects, courses })).toEqual(expected);
});

test("raises no risk when the course has another grade risk", () => {
  const grades = { predictedGrade: "B", targetGrade: "B" } as const;

  expect(
    findRisks(RULE_ID, {
      subjects: buildSubjects({ MATHS: grades, PHYSICS: grades, CHEMISTRY: grades }),
      courses,
    }),
  ).toEqual([]);
});

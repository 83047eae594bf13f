import { buildCourse, buildSubjects } from "@test/builders";
import { evaluateOverrides, findRisks } from "@test/engineQueries";

const RULE_ID = "preferred-subject";
const topComputing = buildCourse({ name: "Imperial Computing", area: "CS", tier: "TOP" });

test("raises one MEDIUM risk that names every course that prefers the subject", () => {
  const courses = [
    topComputing,
    buildCourse({ name: "LSE Economics", area: "ECONOMICS", tier: "TOP" }),
  ];

  expect(findRisks(RULE_ID, { courses })).toMatchObject([
    {
      id: "preferred-subject:FURTHER_MATHS",
      severity: "MEDIUM",
      impact: expect.stringContaining("Imperial Computing and LSE Economics"),
    },
  ]);
});

test("raises no risk when the preferred subject is taken", () => {
  expect(
    findRisks(RULE_ID, {
      subjects: buildSubjects(["MATHS", "FURTHER_MATHS", "LAW"]),
      courses: [topComputing],
    }),
  ).toEqual([]);
});

test("ignores a blocked course", () => {
  expect(
    findRisks(RULE_ID, {
      subjects: buildSubjects(["HISTORY", "DRAMA", "LAW"]),
      courses: [topComputing],
    }),
  ).toEqual([]);
});

test("treats a waivable requirement as preferred when the school does not offer it", () => {
  const { risks } = evaluateOverrides({
    profile: { isFurtherMathsOffered: false },
    courses: [buildCourse({ tier: "TOP" })],
  });

  expect(risks[0]).toMatchObject({
    ruleId: RULE_ID,
    taskTitle: "Ask your referee to say that Further Maths isn’t taught",
  });
});

test("treats a waivable requirement as preferred when it is taken to AS", () => {
  const subjects = buildSubjects({
    MATHS: "A",
    PHYSICS: "A",
    CHEMISTRY: "A",
    FURTHER_MATHS: { sitting: "AS" },
  });

  expect(
    evaluateOverrides({ subjects, courses: [buildCourse({ tier: "TOP" })] }).risks[0]?.ruleId,
  ).toBe(RULE_ID);
});

test("does not suggest changing subjects after the student has applied", () => {
  const [risk] = findRisks(RULE_ID, {
    profile: { entryYear: 2027, appliedDate: "2026-12-01" },
    courses: [topComputing],
  });

  expect(risk?.remedy).toContain("there is nothing to change");
});

import { buildCourse } from "@test/builders";
import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "admissions-test";
const medic = { entryYear: 2027, targetArea: "MEDICINE" } as const;

test.each([
  ["2026-07-17", []],
  ["2026-07-18", ["MEDIUM"]],
  ["2026-09-16", ["MEDIUM"]],
  ["2026-09-17", ["HIGH"]],
])("on %s, booking that closes on 16 September raises %j", (today, expected) => {
  expect(getSeverities(RULE_ID, { profile: medic }, today)).toEqual(expected);
});

test("raises no risk for closed booking once the student has applied", () => {
  expect(findRisks(RULE_ID, { profile: { ...medic, appliedDate: "2026-10-01" } })).toEqual([]);
});

test.each([
  ["MEDICINE", "BROAD", ["admissions-test:UCAT"]],
  ["ENGINEERING", "TOP", ["admissions-test:ESAT"]],
  ["PHYSICS", "TOP", ["admissions-test:ESAT"]],
  ["MATHS", "TOP", ["admissions-test:TMUA"]],
  ["CS", "TOP", ["admissions-test:TMUA"]],
  ["ECONOMICS", "TOP", ["admissions-test:TMUA"]],
  ["LAW", "TOP", ["admissions-test:LNAT"]],
  ["CHEMISTRY", "TOP", []],
  ["ENGINEERING", "SELECTIVE", []],
] as const)("%s at %s raises %j", (area, tier, expectedIds) => {
  const risks = findRisks(
    RULE_ID,
    { courses: [buildCourse({ area, tier, hasEarlyDeadline: true })] },
    "2027-09-01",
  );

  expect(risks.map((risk) => risk.id)).toEqual(expectedIds);
});

test("uses the January sitting for a course without an early deadline", () => {
  const [risk] = findRisks(
    RULE_ID,
    { profile: { entryYear: 2027 }, courses: [buildCourse({ tier: "TOP" })] },
    "2026-11-01",
  );

  expect(risk?.cause).toContain("closes on 21 December 2026");
});

test("raises only the more severe risk when a test has two sittings", () => {
  const courses = [
    buildCourse({ tier: "TOP" }),
    buildCourse({ tier: "TOP", hasEarlyDeadline: true }),
  ];

  expect(getSeverities(RULE_ID, { courses }, "2027-11-01")).toEqual(["HIGH"]);
});

test.each(["2026-09-01", "2026-10-01"])("says on %s that the course page decides", (today) => {
  expect(findRisks(RULE_ID, { profile: medic }, today)[0]?.remedy).toContain("course page decides");
});

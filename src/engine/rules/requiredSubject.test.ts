import { buildCourse, buildSubjects } from "@test/builders";
import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "required-subject";
const topEngineering = buildCourse({ name: "Cambridge Engineering", tier: "TOP" });

test("raises a CRITICAL risk that names the subject, the course and the known exception", () => {
  expect(findRisks(RULE_ID, { courses: [topEngineering] })).toMatchObject([
    {
      id: "required-subject:FURTHER_MATHS",
      severity: "CRITICAL",
      category: "SUBJECT_GATE",
      title: "One course is blocked without Further Maths",
      cause: "You don’t take Further Maths, and top-selective Engineering courses usually need it.",
      impact: "Cambridge Engineering is blocked, whatever your grades.",
      remedy: expect.stringContaining("Oxford and Imperial engineering don’t require it"),
      triggers: ["subjects", `course:${topEngineering.id}`],
    },
  ]);
});

test("raises no risk when every requirement is met", () => {
  const subjects = buildSubjects(["MATHS", "FURTHER_MATHS", "PHYSICS"]);

  expect(findRisks(RULE_ID, { subjects, courses: [topEngineering] })).toEqual([]);
});

test("raises one risk that names all five blocked courses", () => {
  const courses = ["Ash", "Beech", "Cedar", "Elm", "Fir"].map((name) =>
    buildCourse({ name, tier: "TOP" }),
  );

  expect(findRisks(RULE_ID, { courses })).toMatchObject([
    { impact: "Ash, Beech, Cedar, Elm and Fir are blocked, whatever your grades." },
  ]);
});

test("raises one risk for each unmet requirement", () => {
  const risks = findRisks(RULE_ID, {
    subjects: buildSubjects(["MATHS", "HISTORY", "LAW"]),
    courses: [topEngineering],
  });

  expect(risks.map((risk) => risk.id)).toEqual([
    "required-subject:PHYSICS",
    "required-subject:FURTHER_MATHS",
  ]);
});

test("merges a requirement that is in both the gate and the course's own list", () => {
  const course = buildCourse({ tier: "TOP", requiredSubjects: [{ anyOf: ["FURTHER_MATHS"] }] });

  expect(findRisks(RULE_ID, { courses: [course] })).toMatchObject([
    { title: "One course is blocked without Further Maths" },
  ]);
});

test.each([
  [2029, "Before Year 12 starts, change your A-level options"],
  [2028, "Ask your school this week about adding or swapping"],
  [2027, "It is late to start Further Maths"],
])("fits the remedy to the school year of entry year %i", (entryYear, expectedText) => {
  const [risk] = findRisks(RULE_ID, { profile: { entryYear }, courses: [topEngineering] });

  expect(risk?.remedy).toContain(expectedText);
});

test("asks to continue a required subject that is taken only to AS", () => {
  const subjects = buildSubjects({
    MATHS: { sitting: "AS" },
    PHYSICS: "A",
    CHEMISTRY: "A",
    LAW: "A",
  });

  expect(findRisks(RULE_ID, { subjects, courses: [buildCourse()] })).toMatchObject([
    { taskTitle: "Ask school about continuing Maths" },
  ]);
});

test("does not waive Further Maths for top-selective Maths", () => {
  const courses = [buildCourse({ area: "MATHS", tier: "TOP" })];

  expect(getSeverities(RULE_ID, { profile: { isFurtherMathsOffered: false }, courses })).toEqual([
    "CRITICAL",
  ]);
});

test("omits from a one-of group the subject that meets another requirement", () => {
  const course = buildCourse({
    isVerified: true,
    requiredSubjects: [{ anyOf: ["BIOLOGY", "CHEMISTRY", "PSYCHOLOGY"] }, { anyOf: ["CHEMISTRY"] }],
  });

  expect(findRisks(RULE_ID, { courses: [course] })[0]?.cause).toBe(
    "You don’t take Biology or Psychology, and the requirements you entered ask for one of them as well as Chemistry.",
  );
});

test("reports a list that repeats a single subject as a repeated requirement", () => {
  const course = buildCourse({ requiredSubjects: [{ anyOf: ["MATHS"] }, { anyOf: ["MATHS"] }] });

  expect(findRisks(RULE_ID, { courses: [course] })).toMatchObject([
    { title: "One course is blocked by a repeated requirement" },
  ]);
});

test("keeps a course name that contains banned wording", () => {
  const [risk] = findRisks(RULE_ID, {
    courses: [buildCourse({ name: "100% last chance $&", tier: "TOP" })],
  });

  expect(risk?.impact).toContain("100% last chance $&");
});

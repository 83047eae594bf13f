import { parseOffer } from "@/model/parseOffer";
import { buildCourse, buildSubjects } from "@test/builders";
import { evaluateOverrides } from "@test/engineQueries";
import realCourses from "@test/fixtures/courses.json";

function getAssessment(course, subjects?) {
  return evaluateOverrides({
    courses: [buildCourse(course)],
    subjects: subjects && buildSubjects(subjects),
  }).courseAssessments[0];
}

test.each([
  [{ typicalOffer: "AAA" }, "OPEN", "Subjects and predicted grades fit."],
  [{ typicalOffer: "" }, "OPEN", "Subjects fit. Grades not compared: no typical offer entered."],
  [{ typicalOffer: "A*AA" }, "AT_RISK", "Subjects fit. One grade short overall."],
  [{ typicalOffer: "AAAA" }, "AT_RISK", "Needs four full A-levels that count."],
  [{ typicalOffer: "AAA", area: "CS", tier: "TOP" }, "AT_RISK", "Prefers A-level Further Maths."],
  [
    { typicalOffer: "AAA", tier: "TOP" },
    "BLOCKED",
    "Blocked by subject choice: needs Further Maths.",
  ],
  [
    { typicalOffer: "AAA", tier: "TOP", isVerified: true },
    "OPEN",
    "Subjects and predicted grades fit.",
  ],
  [
    { typicalOffer: "AAA", area: "OTHER" },
    "OPEN",
    "Waypost has no subject rules for this area, so check the course page.",
  ],
])("course %j is %s for a student predicted AAA", (course, status, reason) => {
  expect(getAssessment(course)).toMatchObject({ status, reason });
});

test("names a required subject whose grade was not compared", () => {
  const assessment = getAssessment(
    { typicalOffer: "AAA" },
    { MATHS: "NONE", PHYSICS: "A", CHEMISTRY: "A", LAW: "A" },
  );

  expect(assessment?.reason).toBe("Subjects fit. Maths not compared: no predicted grade.");
});

test("names the subject of a shortfall when no other subject has its grade", () => {
  const assessment = getAssessment(
    { typicalOffer: "AAA" },
    { MATHS: "A", PHYSICS: "A", CHEMISTRY: "B" },
  );

  expect(assessment?.reason).toBe("Subjects fit. One grade short, in Chemistry.");
});

test("checks the gate and the course's own list separately", () => {
  expect(getAssessment({ requiredSubjects: [{ anyOf: ["MATHS"] }] })?.status).toBe("OPEN");
});

describe("real courses entered as verified", () => {
  function getStatus({ area, tier, offer, requiredSubjects, preferredSubjects }, subjects) {
    return getAssessment(
      {
        area,
        tier,
        requiredSubjects,
        preferredSubjects,
        typicalOffer: parseOffer(offer)?.join(""),
        isVerified: true,
      },
      subjects,
    )?.status;
  }

  test.each(realCourses)("$name is not blocked for $eligibleExample", (course) => {
    expect(getStatus(course, course.eligibleExample)).toMatch(/^(OPEN|AT_RISK)$/);
  });

  test.each(realCourses.filter((course) => course.blockedExample))(
    "$name is blocked for $blockedExample",
    (course) => {
      expect(getStatus(course, course.blockedExample)).toBe("BLOCKED");
    },
  );
});

import { ruleSet } from "@/data/ruleSet";
import { buildCourse, buildList, buildPlan, buildSubjects } from "@test/builders";
import { suggestSubjectChange } from "./suggestChange";

function getSuggestion(overrides) {
  return suggestSubjectChange(buildPlan(overrides), ruleSet);
}

test("suggests the addition that unblocks the most courses", () => {
  const courses = [
    buildCourse({ requiredSubjects: [{ anyOf: ["BIOLOGY"] }] }),
    ...buildList(2, () => buildCourse({ tier: "TOP" })),
  ];

  expect(getSuggestion({ courses })?.summary).toBe("Adding Further Maths unblocks two courses");
});

test("uses the target area when it has no course", () => {
  expect(getSuggestion({})?.summary).toBe(
    "Adding Further Maths unblocks top-selective Engineering",
  );
});

test("prefers a swap that closes nothing to a fifth subject", () => {
  const subjects = buildSubjects(["MATHS", "PHYSICS", "CHEMISTRY", "HISTORY"]);

  expect(getSuggestion({ subjects })?.summary).toMatch(/^Swapping History for Further Maths/);
});

test("states what a swap would close", () => {
  const subjects = buildSubjects(["MATHS", "PHYSICS", "CHEMISTRY", "HISTORY", "FRENCH"]);
  const courses = [
    buildCourse({ tier: "TOP", requiredSubjects: [{ anyOf: ["HISTORY"] }, { anyOf: ["FRENCH"] }] }),
  ];

  expect(getSuggestion({ subjects, courses })?.tradeOff).toBe(
    "It would close Medicine and Chemistry.",
  );
});

test("suggests continuing a subject that is taken only to AS", () => {
  const subjects = buildSubjects({
    MATHS: { sitting: "AS" },
    PHYSICS: "A",
    CHEMISTRY: "A",
    HISTORY: "A",
  });

  expect(getSuggestion({ subjects, courses: [buildCourse()] })?.summary).toBe(
    "Continuing Maths past AS unblocks one course",
  );
});

test("suggests nothing when no target is blocked", () => {
  expect(getSuggestion({ courses: [buildCourse()] })).toBeUndefined();
});

test("suggests nothing when no single change is enough", () => {
  expect(
    getSuggestion({
      profile: { targetArea: "MEDICINE" },
      subjects: buildSubjects(["HISTORY", "LAW", "DRAMA"]),
    }),
  ).toBeUndefined();
});

import fc from "fast-check";
import { ruleSet } from "@/data/ruleSet";
import { BOARDS } from "@/model/enums";
import { createPlanArbitrary } from "@test/arbitraries";
import { buildCourse, buildPlan } from "@test/builders";
import { buildTimeline, getBoardNotes, getEntryTiming } from "./buildTimeline";

function findEntries(labelPattern, overrides) {
  return buildTimeline(buildPlan(overrides), ruleSet).filter((entry) =>
    labelPattern.test(entry.label),
  );
}

test.each([
  ["CAIE", ["2026-09-28", "2027-04-26", "2027-09-28", "2028-04-26"]],
  [
    "PEARSON_IAL",
    ["2026-10-08", "2027-01-08", "2027-05-04", "2027-10-08", "2028-01-08", "2028-05-04"],
  ],
  ["AQA", ["2028-05-10"]],
  ["OCR", ["2028-05-10"]],
  ["EDEXCEL", ["2028-05-10"]],
  ["OTHER", ["2028-05-10"]],
])("lists the exam sessions of %s for 2028 entry", (board, expectedDates) => {
  expect(findEntries(/ exams$/, { profile: { board } }).map((entry) => entry.date)).toEqual(
    expectedDates,
  );
});

test.each([
  [2027, "2027-01-13", false],
  [2028, "2028-01-12", true],
  [2029, "2029-01-10", true],
  [2030, "2030-01-09", true],
  [2031, "2031-01-08", true],
  [2040, "2040-01-11", true],
])("the January deadline for %i is %s with isEstimated=%s", (entryYear, date, isEstimated) => {
  expect(findEntries(/January deadline/, { profile: { entryYear } })).toMatchObject([
    { date, isEstimated },
  ]);
});

test.each([
  [2027, "2027-08-12"],
  [2028, "2028-08-17"],
  [2029, "2029-08-16"],
  [2031, "2031-08-14"],
])("UK results day for %i is %s", (entryYear, date) => {
  expect(findEntries(/results/, { profile: { entryYear } })).toMatchObject([{ date }]);
});

test("shows the unconfirmed CAIE June 2027 results date as an estimate", () => {
  expect(findEntries(/June exam results/, { profile: { board: "CAIE" } })[0]).toMatchObject({
    date: "2027-07-28",
    isEstimated: true,
    note: expect.stringContaining("late July to mid-August"),
  });
});

test("marks every IAL entry deadline after the first as a resit window", () => {
  expect(
    findEntries(/entries/, { profile: { board: "PEARSON_IAL" } }).map((entry) => entry.kind),
  ).toEqual(["EXAM", "RESIT", "RESIT", "RESIT", "RESIT", "RESIT"]);
});

test.each([
  ["MEDICINE", "2027-07-28"],
  ["LAW", "2028-01-06"],
])("the last CAIE results before the deadline for %s are on %s", (targetArea, date) => {
  const entries = findEntries(/results/, { profile: { board: "CAIE", targetArea } });

  expect(entries.filter((entry) => entry.note?.includes("last results before"))).toMatchObject([
    { date },
  ]);
});

test("lists only the UCAS deadlines that apply", () => {
  expect(findEntries(/deadline/, { profile: { targetArea: "MEDICINE" } })).toMatchObject([
    { date: "2027-10-15" },
  ]);
});

test("lists the test dates and the STEP note of a top-selective Maths course", () => {
  const entries = findEntries(/TMUA|STEP/, {
    courses: [buildCourse({ area: "MATHS", tier: "TOP", hasEarlyDeadline: true })],
  });

  expect(entries.map((entry) => entry.date)).toEqual(["2027-07-20", "2027-09-28", "2028-05-04"]);
});

test.each([
  ["2028-05-10", "UPCOMING"],
  ["2028-05-11", "IN_PROGRESS"],
  ["2028-06-22", "IN_PROGRESS"],
  ["2028-06-23", "PAST"],
])("on %s, exams from 10 May to 22 June are %s", (today, expected) => {
  expect(getEntryTiming(findEntries(/Summer exams/, {})[0], today)).toBe(expected);
});

test.each(BOARDS)("the first note of %s names the last usable sitting", (board) => {
  expect(getBoardNotes(buildPlan({ profile: { board } }).profile, ruleSet)[0]?.title).toMatch(
    / 2028 is your last sitting$/,
  );
});

test("entry ids are unique", () => {
  fc.assert(
    fc.property(createPlanArbitrary(), (plan) => {
      const ids = buildTimeline(plan, ruleSet).map((entry) => entry.id);

      expect(ids).toEqual([...new Set(ids)]);
    }),
  );
});

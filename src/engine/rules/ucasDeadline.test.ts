import { buildCourse } from "@test/builders";
import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "ucas-deadline";
const medic = { entryYear: 2027, targetArea: "MEDICINE" } as const;

test.each([
  ["2026-12-13", []],
  ["2026-12-14", ["HIGH"]],
  ["2027-01-13", ["HIGH"]],
  ["2027-01-14", ["HIGH"]],
])("on %s, the 13 January deadline raises %j", (today, expected) => {
  expect(getSeverities(RULE_ID, { profile: { entryYear: 2027 } }, today)).toEqual(expected);
});

test.each([
  ["2026-09-14", []],
  ["2026-09-15", ["HIGH"]],
  ["2026-10-15", ["HIGH"]],
  ["2026-10-16", ["CRITICAL"]],
])("on %s, the 15 October deadline raises %j", (today, expected) => {
  expect(getSeverities(RULE_ID, { profile: medic }, today)).toEqual(expected);
});

test.each([
  ["2026-10-15", []],
  ["2026-10-16", ["CRITICAL"]],
])("an application on %s for 15 October raises %j", (appliedDate, expected) => {
  expect(getSeverities(RULE_ID, { profile: { ...medic, appliedDate } })).toEqual(expected);
});

test.each([
  [false, "ucas-deadline:JANUARY"],
  [true, "ucas-deadline:EARLY"],
])("a TOP course with hasEarlyDeadline=%s raises %s", (hasEarlyDeadline, id) => {
  expect(
    findRisks(RULE_ID, {
      profile: { entryYear: 2027 },
      courses: [buildCourse({ tier: "TOP", hasEarlyDeadline })],
    }),
  ).toMatchObject([{ id }]);
});

test.each([
  ["2027-01-13", "Apply for related courses"],
  ["2027-01-14", "apply late by 30 June 2027"],
  ["2027-06-30", "apply late by 30 June 2027"],
  ["2027-07-01", "through Clearing"],
  ["2027-09-23", "through Clearing"],
  ["2027-09-24", "Applications for 2027 have closed"],
])("on %s, the remedy for a missed deadline contains %j", (today, expectedText) => {
  expect(findRisks(RULE_ID, { profile: medic }, today)[0]?.remedy).toContain(expectedText);
});

test("offers to record the date applied", () => {
  expect(findRisks(RULE_ID, { profile: medic })[0]?.remedy).toContain("record the date");
});

test("words an unpublished deadline as an estimate", () => {
  expect(findRisks(RULE_ID, {}, "2028-01-01")[0]?.cause).toContain("around 12 January 2028");
});

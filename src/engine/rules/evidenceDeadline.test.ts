import { buildFullEvidence } from "@test/builders";
import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "evidence-deadline";
const profile = { entryYear: 2027 };

test.each([
  ["2026-07-16", []],
  ["2026-07-17", ["HIGH"]],
  ["2027-01-13", ["HIGH"]],
  ["2027-01-14", []],
])("on %s, missing evidence for 13 January raises %j", (today, expected) => {
  expect(getSeverities(RULE_ID, { profile }, today)).toEqual(expected);
});

test("names only the questions that are short of evidence", () => {
  const evidenceItems = buildFullEvidence().filter((item) => item.question !== "Q3");

  expect(findRisks(RULE_ID, { profile, evidenceItems })[0]?.cause).toBe(
    "Your UCAS deadline is on 13 January 2027. “Activities outside school” has fewer than two examples.",
  );
});

test("raises no risk when every question is covered", () => {
  expect(findRisks(RULE_ID, { profile, evidenceItems: buildFullEvidence() })).toEqual([]);
});

test("raises no risk once the student has applied", () => {
  expect(findRisks(RULE_ID, { profile: { ...profile, appliedDate: "2027-01-02" } })).toEqual([]);
});

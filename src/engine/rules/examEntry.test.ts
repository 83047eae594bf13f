import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "exam-entry";

test.each([
  ["2027-01-21", []],
  ["2027-01-22", ["LOW"]],
  ["2027-02-21", ["LOW"]],
  ["2027-02-22", []],
])("on %s, an entry deadline of 21 February raises %j", (today, expected) => {
  expect(getSeverities(RULE_ID, { profile: { entryYear: 2027 } }, today)).toEqual(expected);
});

test("raises no risk before Year 12", () => {
  expect(findRisks(RULE_ID, { profile: { board: "PEARSON_IAL" } }, "2026-08-20")).toEqual([]);
});

test.each([
  ["PEARSON_IAL", "2027-03-01", "cash-in"],
  ["PEARSON_IAL", "2027-08-10", "October has no Further Pure"],
  ["CAIE", "2027-02-01", "13 months"],
] as const)("%s on %s carries the caveat %j", (board, today, expectedText) => {
  expect(findRisks(RULE_ID, { profile: { board } }, today)[0]?.remedy).toContain(expectedText);
});

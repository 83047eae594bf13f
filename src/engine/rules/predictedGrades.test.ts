import { buildSubjects } from "@test/builders";
import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "predicted-grades";
const subjects = buildSubjects({ MATHS: "A", PHYSICS: "A", CHEMISTRY: "NONE" });

test.each([
  ["2027-01-09", []],
  ["2027-01-10", ["HIGH"]],
  ["2027-05-10", ["HIGH"]],
  ["2027-05-11", []],
])("on %s, a session that starts on 10 May 2027 raises %j", (today, expected) => {
  expect(getSeverities(RULE_ID, { profile: { entryYear: 2027 }, subjects }, today)).toEqual(
    expected,
  );
});

test("raises no risk with three predicted grades", () => {
  expect(findRisks(RULE_ID, { profile: { entryYear: 2027 } }, "2027-03-01")).toEqual([]);
});

test.each([
  ["2026-08-31", []],
  ["2026-09-01", ["HIGH"]],
])("starts with Year 12: on %s it raises %j", (today, expected) => {
  expect(getSeverities(RULE_ID, { profile: { board: "PEARSON_IAL" }, subjects }, today)).toEqual(
    expected,
  );
});

test.each([
  ["FULL", []],
  ["AS", ["HIGH"]],
] as const)(
  "the Year 12 summer of a linear board with sitting %s raises %j",
  (sitting, expected) => {
    expect(
      getSeverities(
        RULE_ID,
        { subjects: [...subjects, ...buildSubjects({ LAW: { sitting } })] },
        "2027-03-01",
      ),
    ).toEqual(expected);
  },
);

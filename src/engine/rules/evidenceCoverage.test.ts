import { buildEvidenceItem, buildList } from "@test/builders";
import { findRisks } from "@test/engineQueries";

const RULE_ID = "evidence-coverage";

test.each([
  [0, "LOW"],
  [1, "LOW"],
  [2, undefined],
])("%i items for a question raise %s", (itemCount, expected) => {
  const risks = findRisks(RULE_ID, {
    evidenceItems: buildList(itemCount, () => buildEvidenceItem({ question: "Q2" })),
  });

  expect(risks.find((risk) => risk.id === "evidence-coverage:Q2")?.severity).toBe(expected);
});

test("gives a prompt for the target area", () => {
  expect(findRisks(RULE_ID, { profile: { targetArea: "LAW" } })[0]?.remedy).toContain(
    "a case or legal question",
  );
});

test("raises no risk once the student has applied", () => {
  expect(findRisks(RULE_ID, { profile: { entryYear: 2027, appliedDate: "2027-01-02" } })).toEqual(
    [],
  );
});

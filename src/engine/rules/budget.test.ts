import { findRisks, getSeverities } from "@test/engineQueries";

const RULE_ID = "budget";

test.each([
  [24_050, []],
  [24_049, ["MEDIUM"]],
])("a budget of %i against 24,050 raises %j", (budgetGBP, expected) => {
  expect(getSeverities(RULE_ID, { profile: { budgetGBP } })).toEqual(expected);
});

test("names the shortfall against the band midpoint when no exact budget is set", () => {
  expect(findRisks(RULE_ID, { profile: { budgetBand: "LOW" } })).toMatchObject([
    { title: "About £9,050 a year over budget" },
  ]);
});

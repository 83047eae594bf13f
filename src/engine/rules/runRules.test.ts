import { ruleSet } from "@/data/ruleSet";
import { TODAY, buildPlan } from "@test/builders";
import { evaluateOverrides } from "@test/engineQueries";
import { deriveFacts } from "../facts";
import type { Finding, Rule } from "./rule";
import { runRules } from "./runRules";

const facts = deriveFacts(buildPlan(), ruleSet, TODAY);

function buildRule(id: string, overrides: Partial<Finding>): Rule {
  const finding: Finding = {
    severity: "LOW",
    title: "Title",
    cause: "Cause",
    impact: "Impact",
    remedy: "Remedy",
    taskTitle: "Task",
    triggers: [],
    ...overrides,
  };
  return { id, category: "GRADES", findRisks: () => [finding] };
}

test("sorts by severity and breaks ties by rule order", () => {
  const rules = [
    buildRule("low", {}),
    buildRule("z-high", { severity: "HIGH" }),
    buildRule("a-high", { severity: "HIGH" }),
  ];

  expect(runRules(rules, facts).risks.map((risk) => risk.id)).toEqual(["z-high", "a-high", "low"]);
});

test.each(["cause", "impact", "remedy"])("skips and reports a risk whose %s is blank", (field) => {
  expect(runRules([buildRule("blank", { [field]: " " })], facts)).toEqual({
    risks: [],
    skippedRiskIds: ["blank"],
  });
});

test.each([
  ["2027-12-31", ["TIMELINE", "SUBJECT_GATE", "EVIDENCE"]],
  ["2028-01-01", ["SUBJECT_GATE"]],
])("on %s, entry year 2027 raises the categories %j", (today, expected) => {
  const { risks } = evaluateOverrides({ profile: { entryYear: 2027 } }, today);

  expect([...new Set(risks.map((risk) => risk.category))]).toEqual(expected);
});

import { ruleSet } from "@/data/ruleSet";
import { evaluatePlan } from "@/engine/evaluatePlan";
import { TODAY, buildPlan } from "./builders";
import type { PlanOverrides } from "./builders";

export function evaluateOverrides(overrides: PlanOverrides, today = TODAY) {
  return evaluatePlan(buildPlan(overrides), ruleSet, today);
}

export function findRisks(ruleId: string, overrides: PlanOverrides, today = TODAY) {
  return evaluateOverrides(overrides, today).risks.filter((risk) => risk.ruleId === ruleId);
}

export function getSeverities(ruleId: string, overrides: PlanOverrides, today = TODAY) {
  return findRisks(ruleId, overrides, today).map((risk) => risk.severity);
}

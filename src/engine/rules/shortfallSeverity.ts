import type { Severity } from "@/model/risk";
import type { RuleSet } from "@/model/ruleSet/schema";

/** `shortfall` is a positive number of grade points. */
export function getShortfallSeverity(shortfall: number, { thresholds }: RuleSet): Severity {
  return shortfall >= thresholds.highGradeShortfall ? "HIGH" : "MEDIUM";
}

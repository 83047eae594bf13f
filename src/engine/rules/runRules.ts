import { SEVERITIES } from "@/model/risk";
import type { Risk, RiskCategory } from "@/model/risk";
import type { Facts } from "../facts";
import type { Finding, Rule } from "./rule";

const CATEGORIES_SKIPPED_IN_ARCHIVE: RiskCategory[] = ["TIMELINE", "EVIDENCE"];

export interface RuleResults {
  /** Sorted by severity, then by rule order; `risks[0]` is the top risk. */
  risks: Risk[];
  /** Ids of the risks omitted because `cause`, `impact` or `remedy` was empty. */
  skippedRiskIds: string[];
}

function createRisk({ id: ruleId, category }: Rule, finding: Finding): Risk {
  const {
    key,
    severity,
    title,
    cause,
    impact,
    remedy,
    taskTitle,
    triggers,
    relatedSubjects = [],
  } = finding;
  const id = key === undefined ? ruleId : `${ruleId}:${key}`;
  return {
    id,
    ruleId,
    category,
    severity,
    title,
    cause,
    impact,
    remedy,
    taskTitle,
    triggers,
    relatedSubjects,
  };
}

function hasCompleteText({ cause, impact, remedy }: Risk): boolean {
  return cause.trim() !== "" && impact.trim() !== "" && remedy.trim() !== "";
}

/** The order of `rules` breaks ties between risks of equal severity. */
export function runRules(rules: readonly Rule[], facts: Facts): RuleResults {
  const allRisks = rules
    .filter((rule) => !(facts.isArchived && CATEGORIES_SKIPPED_IN_ARCHIVE.includes(rule.category)))
    .flatMap((rule) => rule.findRisks(facts).map((finding) => createRisk(rule, finding)));
  const completeRisks = allRisks.filter(hasCompleteText);
  return {
    risks: SEVERITIES.flatMap((severity) =>
      completeRisks.filter((risk) => risk.severity === severity),
    ),
    skippedRiskIds: allRisks.filter((risk) => !hasCompleteText(risk)).map((risk) => risk.id),
  };
}

import { findLinkedRisk, hasRiskLink } from "@/engine/tasks/linkedRisks";
import type { Task } from "@/model/plan";
import type { Risk } from "@/model/risk";

export const NO_RISK = "none";
/** The selection of a task that is linked to a risk that is no longer raised. */
const CLEARED_RISK = "cleared";

/** Returns the id of the task's current risk, `CLEARED_RISK` or `NO_RISK`. */
export function getRiskSelection(task: Task, risks: Risk[]): string {
  if (!hasRiskLink(task)) return NO_RISK;
  return findLinkedRisk(task, risks)?.id ?? CLEARED_RISK;
}

/** A `selection` that is not a current risk keeps the task's existing link. */
export function applyRiskSelection(task: Task, selection: string, risks: Risk[]): Task {
  const risk = risks.find(({ id }) => id === selection);
  if (!risk && selection !== NO_RISK) return task;
  return { ...task, linkedRuleId: risk?.ruleId, linkedRiskId: risk?.id };
}

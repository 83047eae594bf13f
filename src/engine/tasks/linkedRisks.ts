import type { Task } from "@/model/plan";
import type { Risk } from "@/model/risk";

/** A task with `linkedRuleId` and no `linkedRiskId` is linked to every risk of that rule. */
function isTaskLinked({ linkedRiskId, linkedRuleId }: Task, risk: Risk): boolean {
  return linkedRiskId === undefined ? linkedRuleId === risk.ruleId : linkedRiskId === risk.id;
}

export function hasRiskLink(task: Task): boolean {
  return task.linkedRiskId !== undefined || task.linkedRuleId !== undefined;
}

export function findLinkedRisk(task: Task, risks: Risk[]): Risk | undefined {
  return hasRiskLink(task) ? risks.find((risk) => isTaskLinked(task, risk)) : undefined;
}

/** Prefers an open task when several are linked to `risk`. */
export function findLinkedTask(risk: Risk, tasks: Task[]): Task | undefined {
  const linkedTasks = tasks.filter((task) => isTaskLinked(task, risk));
  return linkedTasks.find((task) => task.status === "OPEN") ?? linkedTasks[0];
}

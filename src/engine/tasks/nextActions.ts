import type { CalendarDate } from "@/model/dates";
import type { Task } from "@/model/plan";
import type { Risk } from "@/model/risk";
import type { RuleSet } from "@/model/ruleSet/schema";
import { groupTasks } from "./groupTasks";
import { findLinkedTask, hasRiskLink } from "./linkedRisks";

type NextAction =
  | { kind: "TASK"; title: string; task: Task }
  | { kind: "SUGGESTION"; title: string; risk: Risk };

export interface NextActionList {
  nextActions: NextAction[];
  /** The number of actions beyond `thresholds.nextActionCount`. */
  hiddenActionCount: number;
  /** How many of the hidden actions are tasks; the rest are suggestions. */
  hiddenTaskCount: number;
}

function getSuggestions(risks: Risk[], tasks: Task[]): NextAction[] {
  const linkedTasks = tasks.filter(hasRiskLink);
  const usedTitles = new Set(
    tasks.filter((task) => task.status === "OPEN").map((task) => task.title),
  );
  const suggestions: NextAction[] = [];
  for (const risk of risks) {
    const isUrgent = risk.severity === "CRITICAL" || risk.severity === "HIGH";
    if (!isUrgent || usedTitles.has(risk.taskTitle) || findLinkedTask(risk, linkedTasks)) continue;
    usedTitles.add(risk.taskTitle);
    suggestions.push({ kind: "SUGGESTION", title: risk.taskTitle, risk });
  }
  return suggestions;
}

/** Lists overdue and upcoming tasks by due date, then remedies of urgent risks that have no task. */
export function getNextActions(
  tasks: Task[],
  risks: Risk[],
  ruleSet: RuleSet,
  today: CalendarDate,
): NextActionList {
  const { nextActionCount } = ruleSet.thresholds;
  const { overdue, upcoming } = groupTasks(tasks, ruleSet, today);
  const taskActions = [...overdue, ...upcoming].map((task): NextAction => ({
    kind: "TASK",
    title: task.title,
    task,
  }));
  const actions = [...taskActions, ...getSuggestions(risks, tasks)];
  return {
    nextActions: actions.slice(0, nextActionCount),
    hiddenActionCount: Math.max(actions.length - nextActionCount, 0),
    hiddenTaskCount: Math.max(taskActions.length - nextActionCount, 0),
  };
}

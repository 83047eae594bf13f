import { addCalendarDays, compareDates } from "@/model/dates";
import type { CalendarDate } from "@/model/dates";
import type { Task } from "@/model/plan";
import type { RuleSet } from "@/model/ruleSet/schema";

export interface TaskGroups {
  overdue: Task[];
  upcoming: Task[];
  later: Task[];
  done: Task[];
}

/** Sorts open tasks by due date, and done tasks by completion time with the latest first. */
export function groupTasks(tasks: Task[], ruleSet: RuleSet, today: CalendarDate): TaskGroups {
  const windowEnd = addCalendarDays(today, ruleSet.thresholds.nextActionDays);
  const openTasks = tasks
    .filter((task) => task.status === "OPEN")
    .sort((first, second) => compareDates(first.dueDate, second.dueDate));
  return {
    overdue: openTasks.filter((task) => task.dueDate < today),
    upcoming: openTasks.filter((task) => task.dueDate >= today && task.dueDate <= windowEnd),
    later: openTasks.filter((task) => task.dueDate > windowEnd),
    done: tasks
      .filter((task) => task.status === "DONE")
      .sort((first, second) => compareDates(second.completedAt ?? "", first.completedAt ?? "")),
  };
}

export function hasOpenTaskTitled(tasks: Task[], title: string): boolean {
  return tasks.some((task) => task.status === "OPEN" && task.title === title);
}

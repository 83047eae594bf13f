import type { TaskGroups } from "@/engine/tasks/groupTasks";
import type { Task } from "@/model/plan";

export type TaskGroupName = keyof TaskGroups;

type TaskListItem =
  | { kind: "HEADER"; id: string; group: TaskGroupName; taskCount: number; isLast: boolean }
  | { kind: "TASK"; id: string; task: Task; hasDivider: boolean; isLast: boolean };

const GROUP_ORDER: TaskGroupName[] = ["overdue", "upcoming", "later", "done"];

/** Flattens the non-empty groups into list items. A collapsed Done group has only its header. */
export function getTaskListItems(groups: TaskGroups, isDoneExpanded: boolean): TaskListItem[] {
  return GROUP_ORDER.filter((group) => groups[group].length > 0).flatMap(
    (group): TaskListItem[] => {
      const tasks = group === "done" && !isDoneExpanded ? [] : groups[group];
      return [
        {
          kind: "HEADER",
          id: group,
          group,
          taskCount: groups[group].length,
          isLast: tasks.length === 0,
        },
        ...tasks.map((task, index): TaskListItem => ({
          kind: "TASK",
          id: `${group}/${task.id}`,
          task,
          hasDivider: index > 0,
          isLast: index === tasks.length - 1,
        })),
      ];
    },
  );
}

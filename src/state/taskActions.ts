import { ruleSet } from "@/data/ruleSet";
import { hasOpenTaskTitled } from "@/engine/tasks/groupTasks";
import { findLinkedTask } from "@/engine/tasks/linkedRisks";
import { addCalendarDays } from "@/model/dates";
import type { Task } from "@/model/plan";
import type { Risk } from "@/model/risk";
import type { ActionContext } from "./appState";
import { updateRecords } from "./recordActions";

export interface TaskActions {
  setTaskStatus: (task: Task, status: Task["status"]) => Promise<void>;
  /** Adds nothing when a task is already linked to `risk`. */
  addRemedyTask: (profileId: string, risk: Risk) => Promise<void>;
  /** Adds nothing when an open task already has `title`. */
  addGuidanceTask: (profileId: string, title: string) => Promise<void>;
}

export function createTaskActions(context: ActionContext): TaskActions {
  const { services, getState } = context;

  function createTask(profileId: string, title: string): Task {
    const dueDate = addCalendarDays(getState().today, ruleSet.thresholds.remedyDueDays);
    return {
      id: services.generateId(),
      profileId,
      title,
      dueDate,
      assignee: "STUDENT",
      status: "OPEN",
    };
  }

  return {
    setTaskStatus: ({ id, profileId }, status) =>
      updateRecords(context, profileId, "tasks", (tasks) => {
        const completedAt = status === "DONE" ? services.getCurrentTime().toISOString() : undefined;
        return tasks.map((task) => (task.id === id ? { ...task, status, completedAt } : task));
      }),

    addRemedyTask: (profileId, risk) =>
      updateRecords(context, profileId, "tasks", (tasks) => {
        if (findLinkedTask(risk, tasks)) return tasks;
        return [
          ...tasks,
          {
            ...createTask(profileId, risk.taskTitle),
            linkedRuleId: risk.ruleId,
            linkedRiskId: risk.id,
          },
        ];
      }),

    addGuidanceTask: (profileId, title) =>
      updateRecords(context, profileId, "tasks", (tasks) =>
        hasOpenTaskTitled(tasks, title) ? tasks : [...tasks, createTask(profileId, title)],
      ),
  };
}

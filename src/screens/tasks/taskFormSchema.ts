import * as v from "valibot";
import { addCalendarYears } from "@/model/dates";
import type { CalendarDate } from "@/model/dates";
import { createTrimmedSchema } from "@/model/fieldSchemas";
import { taskSchema } from "@/model/plan";
import type { Task } from "@/model/plan";

interface TaskFormValues extends Pick<Task, "title" | "dueDate" | "assignee"> {
  riskSelection: string;
}

/** The due-date limit does not apply to `savedDueDate`, so an old task stays editable. */
export function createTaskFormSchema(
  today: CalendarDate,
  savedDueDate?: CalendarDate,
): v.GenericSchema<TaskFormValues> {
  const earliestDueDate = addCalendarYears(today, -1);
  return v.object({
    assignee: taskSchema.entries.assignee,
    title: createTrimmedSchema(taskSchema.entries.title),
    dueDate: v.pipe(
      taskSchema.entries.dueDate,
      v.check(
        (date) => date >= earliestDueDate || date === savedDueDate,
        "The due date can’t be more than a year ago.",
      ),
    ),
    riskSelection: v.string(),
  });
}

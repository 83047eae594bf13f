import type { ReactNode } from "react";
import { findLinkedTask } from "@/engine/tasks/linkedRisks";
import { formatDueDate } from "@/model/dates";
import type { Risk } from "@/model/risk";
import { usePlanProperty, useToday } from "@/state/hooks";
import { Button } from "@/ui/Button";
import { RowContent } from "@/ui/ListRow";
import { Tile } from "@/ui/Tile";
import { useIsCompact } from "@/ui/useIsCompact";
import { openRecordForm } from "../navigation";
import { useToggleTask } from "../tasks/useToggleTask";
import { useAddRemedy } from "./useAddRemedy";

/** Offers to add the remedy as a task, or reports the state of the task that is linked to `risk`. */
export function RemedyAction({ risk }: { risk: Risk }): ReactNode {
  const task = findLinkedTask(risk, usePlanProperty("tasks"));
  const today = useToday();
  const isCompact = useIsCompact();
  const addRemedy = useAddRemedy();
  const toggleTask = useToggleTask();

  if (!task) {
    return (
      <Button
        label="Add remedy as task"
        icon="plus"
        variant="primary"
        onPress={() => addRemedy(risk)}
      />
    );
  }

  const isDone = task.status === "DONE";
  const summary = isDone
    ? {
        title: "Task done, but the risk remains",
        subtitle: "If something changed, update your plan.",
      }
    : {
        title: "In your tasks",
        subtitle: `Due ${formatDueDate(task.dueDate, today)}`,
        leading: <Tile icon="check" tone="green" />,
      };
  const button = isDone ? (
    <Button label="Reopen" variant="tonal" onPress={() => toggleTask(task)} />
  ) : (
    <Button label="Edit task" variant="tonal" onPress={() => openRecordForm("tasks", task.id)} />
  );
  return (
    <>
      <RowContent {...summary} trailing={!isCompact && button} />
      {isCompact && button}
    </>
  );
}

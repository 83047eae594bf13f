import type { Task } from "@/model/plan";
import { useServices } from "@/services/ServicesContext";
import { useActions } from "@/state/hooks";
import { useUndoToast } from "../feedback/useUndoToast";
import { useWrite } from "../feedback/useWrite";

/** Returns a function that completes an open task or reopens a done one, and offers Undo. */
export function useToggleTask(): (task: Task) => Promise<void> {
  const { playCompletionHaptic } = useServices();
  const { setTaskStatus } = useActions();
  const runWrite = useWrite();
  const showUndoToast = useUndoToast();

  return async (task) => {
    const isCompleting = task.status === "OPEN";
    const isWritten = await runWrite(() => setTaskStatus(task, isCompleting ? "DONE" : "OPEN"));
    if (!isWritten) return;

    showUndoToast(isCompleting ? "Task done" : "Task reopened", () =>
      setTaskStatus(task, task.status),
    );
    if (isCompleting) await playCompletionHaptic();
  };
}

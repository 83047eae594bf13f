import { useShowToast } from "@/ui/toast/OverlayContext";
import { useWrite } from "./useWrite";

/** Returns a function that shows `message` with Undo. Undo stays available if its write fails. */
export function useUndoToast(): (message: string, undoWrite: () => Promise<void>) => void {
  const runWrite = useWrite();
  const showToast = useShowToast();

  return (message, undoWrite) => {
    function handleUndo(): void {
      void runWrite(undoWrite, handleUndo);
    }
    showToast(message, handleUndo);
  };
}

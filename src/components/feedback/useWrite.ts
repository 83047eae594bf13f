import { InputError } from "@/model/InputError";
import { useServices } from "@/services/ServicesContext";
import { useShowToast } from "@/ui/toast/OverlayContext";

/** Runs `operation` and resolves to its success. A failure shows a toast, with `onUndo` if given. */
type RunWrite = (operation: () => Promise<unknown>, onUndo?: () => void) => Promise<boolean>;

function getFailureMessage(error: unknown): string {
  return error instanceof InputError ? error.message : "Not saved — try again";
}

export function useWrite(): RunWrite {
  const { logWarning } = useServices();
  const showToast = useShowToast();

  return async (operation, onUndo) => {
    try {
      await operation();
      return true;
    } catch (error) {
      logWarning("Write operation failed", error);
      showToast(getFailureMessage(error), onUndo);
      return false;
    }
  };
}

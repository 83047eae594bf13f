import { InputError } from "@/model/InputError";
import { useServices } from "@/services/ServicesContext";
import { useShowToast } from "@/ui/toast/OverlayContext";

/** Returns a function that runs `operation`, shows a toast if it fails, and resolves to its success. */
export function useWrite(): (operation: () => Promise<unknown>) => Promise<boolean> {
  const { logWarning } = useServices();
  const showToast = useShowToast();

  function reportError(error: unknown): void {
    if (error instanceof InputError) {
      showToast(error.message);
    } else {
      logWarning("Write operation failed", error);
      showToast("Not saved — try again");
    }
  }

  return async (operation) => {
    try {
      await operation();
      return true;
    } catch (error) {
      reportError(error);
      return false;
    }
  };
}

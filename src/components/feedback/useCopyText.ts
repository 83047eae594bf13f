import { useServices } from "@/services/ServicesContext";
import { useShowToast } from "@/ui/toast/OverlayContext";

/** Returns a function that copies `text` to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string, successMessage: string) => Promise<void> {
  const { copyToClipboard, logWarning } = useServices();
  const showToast = useShowToast();

  return async (text, successMessage) => {
    try {
      await copyToClipboard(text);
      showToast(successMessage);
    } catch (error) {
      logWarning("copyToClipboard failed", error);
      showToast("Not copied — try again");
    }
  };
}

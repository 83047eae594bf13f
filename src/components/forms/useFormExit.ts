import { useNavigation, useRoute } from "expo-router";
import { StackActions, usePreventRemove } from "expo-router/react-navigation";
import type { NavigationAction } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { useOverlay } from "@/ui/toast/OverlayContext";
import { useWrite } from "../feedback/useWrite";

interface FormExit {
  /** Runs `operation` and calls `onExit` on success. Ignored while or after another one runs. */
  writeAndExit: (operation: () => Promise<unknown>) => Promise<void>;
  isDiscardPending: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** Controls both ways out of a form: a successful write, and leaving with unsaved changes. */
export function useFormExit(hasUnsavedChanges: boolean, onExit: () => void): FormExit {
  const navigation = useNavigation();
  const route = useRoute();
  const runWrite = useWrite();
  const hideToast = useOverlay((state) => state.hideToast);
  const phaseRef = useRef<"EDITING" | "WRITING" | "WRITTEN">("EDITING");
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (phaseRef.current === "WRITTEN") {
      navigation.dispatch(action);
    } else if (!navigation.isFocused()) {
      // A screen above is dismissing the whole stack, and a covered screen cannot show a sheet.
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    } else if (phaseRef.current === "EDITING") {
      setPendingAction(action);
    }
  });

  return {
    async writeAndExit(operation) {
      if (phaseRef.current !== "EDITING") return;
      phaseRef.current = "WRITING";
      // The failure toast of an earlier attempt must not outlast a successful retry.
      hideToast();
      const isWritten = await runWrite(operation);
      phaseRef.current = isWritten ? "WRITTEN" : "EDITING";
      if (isWritten) onExit();
    },
    isDiscardPending: pendingAction !== undefined,
    confirmDiscard() {
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelDiscard: () => setPendingAction(undefined),
  };
}

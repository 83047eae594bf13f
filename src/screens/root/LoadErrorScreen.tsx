import type { ReactNode } from "react";
import { MessageScreen } from "@/components/layout/MessageScreen";
import { useActions } from "@/state/hooks";

const LOAD_ERRORS = {
  READ_FAILED: {
    title: "Your plans couldn’t be opened",
    message: "Nothing has been deleted. Check that the phone has free storage, then try again.",
  },
  NEWER_VERSION: {
    title: "Waypost needs updating",
    message:
      "Your plans were saved by a newer version. They are safe, and will open once you update the app.",
  },
};

export function LoadErrorScreen({
  loadStatus,
}: {
  loadStatus: keyof typeof LOAD_ERRORS;
}): ReactNode {
  const { loadData } = useActions();
  return (
    <MessageScreen
      {...LOAD_ERRORS[loadStatus]}
      illustration="signpost"
      canGoBack={false}
      action={{ label: "Retry", icon: "rotate-ccw", onPress: loadData }}
    />
  );
}

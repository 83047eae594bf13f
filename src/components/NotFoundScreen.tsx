import type { ReactNode } from "react";
import { MessageScreen } from "./layout/MessageScreen";
import { openDashboard } from "./navigation";

export function NotFoundScreen({ noun = "page" }: { noun?: string }): ReactNode {
  return (
    <MessageScreen
      illustration="signpost"
      title={`This ${noun} isn’t here`}
      message="It may have been deleted, or the link may be for another profile."
      action={{ label: "Go to the Dashboard", onPress: openDashboard }}
    />
  );
}

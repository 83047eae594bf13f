import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { MessageScreen } from "@/components/layout/MessageScreen";
import { ThemedWindow } from "./ThemedWindow";

export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemedWindow appearance="AUTO">
      <MessageScreen
        illustration="signpost"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        canGoBack={false}
        action={{ label: "Try again", icon: "rotate-ccw", onPress: retry }}
      />
    </ThemedWindow>
  );
}

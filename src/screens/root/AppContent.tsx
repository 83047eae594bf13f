import type { ReactNode } from "react";
import { useAppState } from "@/state/hooks";
import { ToastHost } from "@/ui/toast/ToastHost";
import { LoadErrorScreen } from "./LoadErrorScreen";
import { RootStack } from "./RootStack";
import { ThemedWindow } from "./ThemedWindow";

/** Renders nothing, which keeps the splash screen visible, until fonts and stored data settle. */
export function AppContent({ isFontLoading }: { isFontLoading: boolean }): ReactNode {
  const loadStatus = useAppState((state) => state.loadStatus);
  const appearance = useAppState((state) => state.preferences.appearance);
  if (loadStatus === "LOADING" || isFontLoading) return null;

  return (
    <ThemedWindow appearance={appearance}>
      {loadStatus === "READY" ? <RootStack /> : <LoadErrorScreen loadStatus={loadStatus} />}
      <ToastHost />
    </ThemedWindow>
  );
}

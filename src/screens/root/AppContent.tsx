import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { useAppState } from "@/state/hooks";
import { ToastHost } from "@/ui/toast/ToastHost";
import { LoadErrorScreen } from "./LoadErrorScreen";
import { RootStack } from "./RootStack";
import { ThemedWindow } from "./ThemedWindow";

/** Renders nothing, which keeps the splash screen visible, until fonts and stored data settle. */
export function AppContent(): ReactNode {
  const [hasFonts, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
  });
  const loadStatus = useAppState((state) => state.loadStatus);
  const appearance = useAppState((state) => state.preferences.appearance);
  if (loadStatus === "LOADING" || (!hasFonts && !fontError)) return null;

  return (
    <ThemedWindow appearance={appearance}>
      {loadStatus === "READY" ? <RootStack /> : <LoadErrorScreen loadStatus={loadStatus} />}
      <ToastHost />
    </ThemedWindow>
  );
}

import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AppStoreProvider } from "@/state/AppStoreProvider";
import { OverlayProvider } from "@/ui/toast/OverlayContext";
import { AppContent } from "./AppContent";

void preventAutoHideAsync();

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <OverlayProvider>
          <AppStoreProvider>
            <AppContent />
          </AppStoreProvider>
        </OverlayProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { loadAsync as loadFonts, useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AppStoreProvider } from "@/state/AppStoreProvider";
import { OverlayProvider } from "@/ui/toast/OverlayContext";
import { AppContent } from "./AppContent";

const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold };

// The fonts load while the other modules are evaluated. useFonts reports the result.
void Promise.allSettled([preventAutoHideAsync(), loadFonts(FONTS)]);

export function RootLayout(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <OverlayProvider>
          <AppStoreProvider>
            <AppContent isFontLoading={!hasFonts && !fontError} />
          </AppStoreProvider>
        </OverlayProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

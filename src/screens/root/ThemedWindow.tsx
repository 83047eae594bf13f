import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import type { Appearance } from "@/model/preferences";
import { ThemeContext } from "@/ui/theme/ThemeContext";
import { DARK_THEME, LIGHT_THEME } from "@/ui/theme/themes";

/** Applies the theme to `children`, the status bar and the root view, and hides the splash screen. */
export function ThemedWindow({
  appearance,
  children,
}: {
  appearance: Appearance;
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = appearance === "AUTO" ? systemScheme === "dark" : appearance === "DARK";
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

  useEffect(() => hideSplashScreen(), []);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}

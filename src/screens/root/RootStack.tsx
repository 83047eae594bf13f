import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useAppState } from "@/state/hooks";
import { useTheme } from "@/ui/theme/ThemeContext";

/** The routes that read the active plan. The first is the fallback for an unavailable route. */
const PLAN_ROUTES = [
  "(tabs)",
  "risk",
  "course",
  "task",
  "milestone",
  "evidence-item",
  "budget",
  "subjects/index",
  "subjects/[subject]",
  "subjects/what-if",
  "profile/new",
  "profile/edit",
  "settings",
  "disclaimer",
  "+not-found",
];

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  const hasAccepted = useAppState((state) => state.preferences.hasAcceptedDisclaimer);
  const hasProfile = useAppState((state) => state.active !== undefined);

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Protected guard={!hasAccepted}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={hasAccepted}>
        <Stack.Protected guard={hasProfile}>
          {PLAN_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="start" />
        </Stack.Protected>
        <Stack.Screen name="import" />
      </Stack.Protected>
    </Stack>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "@/ui/EmptyState";

export function NoRiskState(): ReactNode {
  return (
    <EmptyState
      illustration="summit"
      title="No risks found"
      message="No rule flags for current inputs — still verify officially."
      action={{ label: "See what’s coming up", onPress: () => router.navigate("/timeline") }}
    />
  );
}

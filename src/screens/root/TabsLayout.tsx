import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { SafeArea } from "@/components/layout/SafeArea";
import { useTheme } from "@/ui/theme/ThemeContext";
import { TABS, TabBar } from "./TabBar";
import { TabHeader } from "./TabHeader";

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeArea hasBottomInset={false}>
      <TabHeader />
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </SafeArea>
  );
}

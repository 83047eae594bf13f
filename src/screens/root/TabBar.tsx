import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { useTheme } from "@/ui/theme/ThemeContext";
import { RADIUS, SIZE, SPACING } from "@/ui/theme/tokens";
import { usePreloadTabs } from "./usePreloadTabs";

export const TABS = [
  { name: "index", label: "Dashboard", icon: "house" },
  { name: "risks", label: "Risks", icon: "triangle-alert" },
  { name: "courses", label: "Courses", icon: "graduation-cap" },
  { name: "timeline", label: "Timeline", icon: "calendar-days" },
  { name: "tasks", label: "Tasks", icon: "list-checks" },
  { name: "evidence", label: "Evidence", icon: "notebook-pen" },
] as const;

/** The largest scale at which six labels fit a 320 pt screen. */
const MAX_LABEL_SCALE = 1.1;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  routeKey: string | undefined;
  isSelected: boolean;
  navigation: BottomTabBarProps["navigation"];
}

function TabButton({
  tab: { name, label, icon },
  routeKey,
  isSelected,
  navigation,
}: TabButtonProps): ReactNode {
  const { colors, tones } = useTheme();
  const color = isSelected ? colors.primary : colors.textMuted;

  function handlePress(): void {
    // useScrollToTop listens for this event on the selected tab.
    navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  }

  return (
    <AppPressable
      role="tab"
      aria-selected={isSelected}
      label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={handlePress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isSelected ? tones.primary.background : colors.surface },
        ]}
      >
        <Icon name={icon} color={color} size="lg" />
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  usePreloadTabs({ state, navigation });
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabList}>
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            routeKey={state.routes[index]?.key}
            isSelected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabList: {
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZE.maxContentWidth,
    paddingHorizontal: SPACING.xs,
  },
  tab: { flexGrow: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    alignItems: "center",
    width: SIZE.control,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});

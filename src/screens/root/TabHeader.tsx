import { router } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { layoutStyles } from "@/components/layout/layoutStyles";
import { ProfileList } from "@/components/ProfileList";
import { usePlanProperty } from "@/state/hooks";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Logo } from "@/ui/illustrations/Signpost";
import { Sheet } from "@/ui/sheets/Sheet";
import { useTheme } from "@/ui/theme/ThemeContext";
import { RADIUS, SPACING } from "@/ui/theme/tokens";

export function TabHeader(): ReactNode {
  const { colors } = useTheme();
  const { label } = usePlanProperty("profile");
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <Row style={[layoutStyles.column, layoutStyles.bar]}>
      <Logo />
      <AppPressable
        label={`Switch profile: ${label}`}
        onPress={() => setIsSwitcherOpen(true)}
        style={[
          styles.profileButton,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <AppText variant="bodyStrong" numberOfLines={1}>
          {label}
        </AppText>
        <Icon name="chevron-down" color={colors.textMuted} />
      </AppPressable>
      <IconButton
        icon="settings"
        label="Settings"
        isOutlined
        onPress={() => router.navigate("/settings")}
      />
      <Sheet isOpen={isSwitcherOpen} title="Profiles" onClose={() => setIsSwitcherOpen(false)}>
        <ProfileList onDone={() => setIsSwitcherOpen(false)} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  profileButton: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: SPACING.sm,
    marginLeft: "auto",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});

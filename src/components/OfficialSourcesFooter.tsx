import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/ui/AppText";
import { SPACING } from "@/ui/theme/tokens";

export function OfficialSourcesFooter(): ReactNode {
  return (
    <AppText variant="caption" isCentered style={styles.footer}>
      Confirm everything with UCAS, each university, your exam board and your exam centre.
    </AppText>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: SPACING.lg } });

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ViewProps } from "react-native";
import { SPACING } from "./theme/tokens";
import type { SpacingName } from "./theme/tokens";

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  align?: "center" | "flex-start" | "stretch";
  canWrap?: boolean;
  isSpaceBetween?: boolean;
}

export function Column({ gap = "none", isFlexible, style, ...viewProps }: ColumnProps): ReactNode {
  return (
    <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

export function Row({
  gap = "sm",
  align = "center",
  canWrap,
  isSpaceBetween,
  isFlexible,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACING[gap], alignItems: align },
        canWrap && styles.wrapping,
        isSpaceBetween && styles.spaceBetween,
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
  spaceBetween: { justifyContent: "space-between" },
  flexible: { flex: 1 },
});

import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import type { TextProps } from "react-native";
import { useTheme } from "./theme/ThemeContext";
import { MAX_FONT_SCALE, MAX_HEADING_FONT_SCALE, TYPOGRAPHY } from "./theme/tokens";
import type { TextVariant } from "./theme/tokens";

const HEADING_VARIANTS: TextVariant[] = ["title", "headline", "heading"];
const MUTED_VARIANTS: TextVariant[] = ["secondary", "caption"];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);
  const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.textMuted : colors.text;
  return (
    <Text
      role={isHeading ? "heading" : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
        isCentered && styles.centered,
        { color: color ?? defaultColor },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
});

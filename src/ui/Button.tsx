import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppPressable } from "./AppPressable";
import type { AppPressableProps } from "./AppPressable";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { useTheme } from "./theme/ThemeContext";
import type { Theme } from "./theme/themes";
import { RADIUS, SIZE, SPACING } from "./theme/tokens";

type ButtonVariant =
  | "primary"
  | "tonal"
  | "outline"
  | "dashed"
  | "link"
  | "danger"
  | "dangerOutline";

interface ButtonProps extends Omit<AppPressableProps, "children"> {
  variant?: ButtonVariant;
  icon?: IconName;
}

interface ButtonColors {
  color: string;
  backgroundColor?: string;
  borderColor?: string;
}

function getButtonColors({ colors, tones }: Theme): Record<ButtonVariant, ButtonColors> {
  return {
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
    tonal: { color: colors.primary, backgroundColor: tones.primary.background },
    outline: { color: colors.text, backgroundColor: colors.surface, borderColor: colors.border },
    dashed: { color: colors.primary, borderColor: colors.inputBorder },
    link: { color: colors.primary },
    danger: { color: colors.surface, backgroundColor: tones.red.foreground },
    dangerOutline: {
      color: tones.red.foreground,
      backgroundColor: colors.surface,
      borderColor: colors.border,
    },
  };
}

export function Button({
  variant = "outline",
  icon,
  label,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const {
    color,
    backgroundColor,
    borderColor = "transparent",
  } = getButtonColors(useTheme())[variant];
  return (
    <AppPressable
      label={label}
      style={[
        styles.content,
        variant !== "link" && styles.box,
        variant === "dashed" && styles.dashed,
        { backgroundColor, borderColor },
        style,
      ]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} isCentered>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  box: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  dashed: { borderStyle: "dashed", minHeight: SIZE.touchTarget },
});

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppPressable } from "./AppPressable";
import type { AppPressableProps } from "./AppPressable";
import { AppText } from "./AppText";
import { useTheme } from "./theme/ThemeContext";
import { RADIUS, SPACING } from "./theme/tokens";

interface ChipProps extends Pick<AppPressableProps, "label" | "onPress" | "style"> {
  isSelected: boolean;
}

/** One option of a single-choice group. */
export function Chip({ label, isSelected, onPress, style }: ChipProps): ReactNode {
  const { colors, tones } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: tones.primary.background, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={[styles.chip, colorStyle, style]}
    >
      <AppText
        variant="secondaryStrong"
        color={isSelected ? colors.primary : colors.text}
        isCentered
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
});
